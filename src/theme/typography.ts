import type { TextStyle } from 'react-native';

export const fontFamilies = {
  serif: 'InstrumentSerif_400Regular',
  serifItalic: 'InstrumentSerif_400Regular_Italic',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

const { serif, serifItalic, regular, medium, semiBold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: serif, fontSize: 46, lineHeight: 50, letterSpacing: -0.92 },
  title: { fontFamily: serif, fontSize: 36, lineHeight: 41, letterSpacing: -0.72 },
  headline: { fontFamily: serif, fontSize: 30, lineHeight: 35, letterSpacing: -0.6 },
  section: { fontFamily: serif, fontSize: 24, lineHeight: 29, letterSpacing: -0.48 },
  quote: { fontFamily: serifItalic, fontSize: 21, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 12.5, lineHeight: 17 },
  captionStrong: { fontFamily: semiBold, fontSize: 12.5, lineHeight: 17, letterSpacing: -0.15 },
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
  overline: {
    fontFamily: semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Upper bounds on the system text size, by how much room the text has to grow. */
export const maxFontScales = { body: 2, title: 1.3, fixedLayout: 1.15 } as const;
