import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { fontFamilies, maxFontScales } from '@/theme/typography';

/** True when the columns are too narrow for a long word at the usual size. */
export const IsNarrowContext = createContext(false);

/** Centered text whose size follows the width of the table's columns. */
export function CellText({ isStrong = false, ...props }: TextProps & { isStrong?: boolean }) {
  const isNarrow = use(IsNarrowContext);
  return (
    <Text
      {...props}
      variant={isNarrow ? 'micro' : 'captionStrong'}
      align="center"
      maxFontSizeMultiplier={maxFontScales.fixedLayout}
      android_hyphenationFrequency="normal"
      style={[styles.text, !isStrong && styles.regular]}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  regular: { fontFamily: fontFamilies.regular },
});
