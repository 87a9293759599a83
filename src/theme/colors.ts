export const colors = {
  page: '#FCFDFF',
  pageTop: '#EFF5FC',
  // A gradient to 'transparent' passes through grey on iOS, so fades end on this instead.
  pageTransparent: 'rgba(252, 253, 255, 0)',
  card: '#FFFFFF',
  recessed: '#F4F8FE',
  notice: '#EEF6FF',

  text: '#080A0F',
  textSecondary: '#5D6673',
  link: '#075FD1',

  accent: '#147CFF',
  accentFill: '#0B6AEB',
  accentLight: '#6FA8FF',
  accentTint: '#EAF4FF',
  accentTintStrong: '#D5E6FF',
  destructiveFill: '#C23636',

  border: '#E5EAF1',
  borderStrong: '#D4DCE8',
  cardBorder: 'rgba(10, 26, 47, 0.06)',
  controlBorder: '#7C8696',
  divider: '#EEF1F5',

  dark: '#070C16',
  darkRaised: '#0E1A30',
  darkControl: 'rgba(8, 10, 15, 0.6)',
  darkControlBorder: 'rgba(255, 255, 255, 0.2)',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D5E6FF',
  onDarkAccent: '#A8C8FF',
  viewfinder: '#5FD4FF',
} as const;

export const tones = {
  green: { tint: '#E9F8F2', graphic: '#20A67A', text: '#0F6B4D' },
  amber: { tint: '#FFF7E6', graphic: '#C58A1D', text: '#7A540E' },
  red: { tint: '#FFF0F0', graphic: '#E24D4D', text: '#9A2828' },
  grey: { tint: '#EEF4FB', graphic: '#929BA8', text: colors.textSecondary },
  accent: { tint: colors.accentTint, graphic: colors.accent, text: '#063D8F' },
} as const;

export type Tone = keyof typeof tones;

/** The colors that may carry text. Every `Tone` is also a key. */
export const textColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  link: colors.link,
  onDark: colors.onDark,
  onDarkSecondary: colors.onDarkSecondary,
  onDarkAccent: colors.onDarkAccent,
  green: tones.green.text,
  amber: tones.amber.text,
  red: tones.red.text,
  grey: tones.grey.text,
  accent: tones.accent.text,
} as const;

export type TextColor = keyof typeof textColors;

export const chartColors = {
  moisture: colors.accent,
  definition: '#6B3FA0',
  frizz: colors.textSecondary,
} as const;
