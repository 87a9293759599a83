import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textColors, type TextColor } from '@/theme/colors';
import { maxFontScales, textVariants, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'primary', align, style, ...props }: TextProps) {
  const variantStyle = textVariants[variant];
  const isTitleSize = variantStyle.fontSize >= textVariants.section.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitleSize ? maxFontScales.title : maxFontScales.body}
      style={[variantStyle, { color: textColors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
