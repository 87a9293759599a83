import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';
import { Text } from '@/components/ui/Text';
import { commonCopy } from '@/copy/common';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing: validate the length. */
  characterLimit?: number;
  /** A unit after the value, such as "cm". */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  suffix,
  style,
  ...props
}: TextFieldProps) {
  const Input = props.secureTextEntry ? PasswordInput : InputBox;
  const characterCount = props.value?.length ?? 0;
  const suffixLabel = suffix !== undefined && (
    <Text color="secondary" style={styles.suffix}>
      {suffix}
    </Text>
  );

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="smallStrong" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={characterCount > characterLimit ? 'red' : 'secondary'}>
            {commonCopy.formatCharacterCount(characterCount, characterLimit)}
          </Text>
        )}
      </View>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        trailing={suffixLabel}
        {...props}
      />
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

function PasswordInput(props: InputBoxProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <InputBox
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeSlashIcon : EyeIcon}
          iconColor={colors.textSecondary}
          aria-label={isRevealed ? commonCopy.hidePassword : commonCopy.showPassword}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  suffix: { paddingRight: spacing.md },
});
