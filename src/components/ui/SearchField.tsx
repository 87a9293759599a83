import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';
import { commonCopy } from '@/copy/common';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

interface SearchFieldProps extends Omit<InputBoxProps, 'leading' | 'trailing' | 'invalid'> {
  'aria-label': string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ style, ...props }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      style={[styles.box, style]}
      leading={<MagnifyingGlassIcon size={20} color={colors.textSecondary} />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            filled
            icon={XCircleIcon}
            iconColor={colors.controlBorder}
            aria-label={commonCopy.clearSearch}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.lg, borderRadius: radii.capsule },
});
