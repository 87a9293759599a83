export const artColors = {
  strand: '#3A4150',
  strandBright: '#3D90FF',
  strandWarm: '#F6D9B8',
  highlight: '#FFFFFF',
  shade: '#000000',
  shadow: '#0A1A2F',
  labelText: '#1B2230',
} as const;

export const brandPalettes = [
  { body: '#C8643C', cap: '#3A2118', label: '#FFF4E6', background: '#FBEADF' },
  { body: '#1F6B5A', cap: '#D9B56A', label: '#F3F7EE', background: '#E2F1EA' },
  { body: '#6B3FA0', cap: '#24143D', label: '#F7F0FF', background: '#EEE7F9' },
  { body: '#EDB33C', cap: '#4A3210', label: '#FFFBF0', background: '#FDF3DA' },
  { body: '#E58F9C', cap: '#7A2B3B', label: '#FFF7F7', background: '#FCE9EC' },
  { body: '#24407A', cap: '#C9D3E3', label: '#F2F6FF', background: '#E3EBF9' },
  { body: '#3A9CA6', cap: '#12393F', label: '#F1FBFB', background: '#DFF2F4' },
] as const;

export type BrandPalette = (typeof brandPalettes)[number];
