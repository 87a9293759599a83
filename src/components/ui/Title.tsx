import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

interface TitleProps extends TextProps {
  children: string;
  variant?: 'display' | 'title' | 'headline' | 'section';
  /** A substring of `children` whose first occurrence is set in blue italics. */
  emphasis?: string;
}

export function Title({ children, emphasis, variant = 'title', ...props }: TitleProps) {
  if (!emphasis || !children.includes(emphasis)) {
    return (
      <Text role="heading" variant={variant} {...props}>
        {children}
      </Text>
    );
  }

  const startIndex = children.indexOf(emphasis);
  const emphasisColor = props.color === 'onDark' ? colors.onDarkAccent : colors.accentFill;
  return (
    <Text role="heading" variant={variant} {...props}>
      {children.slice(0, startIndex)}
      <Text variant={variant} style={[styles.emphasis, { color: emphasisColor }]}>
        {emphasis}
      </Text>
      {children.slice(startIndex + emphasis.length)}
    </Text>
  );
}

const styles = StyleSheet.create({
  emphasis: { fontFamily: fontFamilies.serifItalic },
});
