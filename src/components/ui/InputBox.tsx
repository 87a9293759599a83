import { use, useState, type ComponentProps, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { IsInSheetContext } from '@/components/ui/Sheet';
import { SheetTextInput } from '@/components/ui/SheetTextInput';
import { colors, tones } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { maxFontScales, textVariants } from '@/theme/typography';

export interface InputBoxProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

/** The bordered text input that TextField and SearchField share. */
export function InputBox({
  leading,
  trailing,
  invalid,
  style,
  inputStyle,
  ...props
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid, style]}>
      {leading}
      <Input
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={maxFontScales.body}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: tones.red.graphic, boxShadow: `0 0 0 3px ${tones.red.tint}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    padding: spacing.md,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
});
