/** The single source of design values. `tailwind.config.js` turns them into class names. */

const light = {
  background: '#FFF8EE',
  card: '#FFFFFF',
  muted: '#F7EEDF',
  border: '#ECE0CC',
  foreground: '#2A1F17',
  'muted-foreground': '#6E6052',
  primary: '#FFA51F',
  'primary-border': '#DB8200',
  'primary-foreground': '#2A1F17',
  'primary-soft': '#FFEFD1',
  'primary-text': '#9A4E00',
  info: '#0D5A80',
  'info-soft': '#DFF0FB',
  'info-border': '#B9DDF4',
  success: '#17784A',
  'success-soft': '#E2F5EA',
  danger: '#BF3030',
  'danger-soft': '#FDEAE7',
  'danger-border': '#8F2020',
  note: '#FFFDF7',
  'note-line': '#E1E9F1',
  'note-margin': '#F3BDB4',
  highlight: '#FFE680',
  'chart-bar': '#6FC0EE',
  white: '#FFFFFF',
  scrim: '#1A120C99',
};

export type ColorToken = keyof typeof light;

export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  background: '#191512',
  card: '#26201B',
  muted: '#312922',
  border: '#40362C',
  foreground: '#F8F0E5',
  'muted-foreground': '#B8AA99',
  primary: '#FFAE33',
  'primary-border': '#C67800',
  'primary-foreground': '#2A1F17',
  'primary-soft': '#40301A',
  'primary-text': '#FFC46B',
  info: '#9AD5F7',
  'info-soft': '#16303F',
  'info-border': '#23506A',
  success: '#6FD6A0',
  'success-soft': '#183226',
  danger: '#FF978C',
  'danger-soft': '#41211F',
  'danger-border': '#C9655B',
  note: '#2C251E',
  'note-line': '#3B342C',
  'note-margin': '#70423C',
  highlight: '#6B5610',
  'chart-bar': '#6FC0EE',
  white: '#FFFFFF',
  scrim: '#000000A6',
};

export const palettes = { light, dark };

export const subjectColors = {
  Green: '#1F8F5F',
  Blue: '#2B7FD0',
  Purple: '#7B5CD6',
  Pink: '#D1477F',
  Orange: '#D45A1E',
  Teal: '#0E8A94',
  Gold: '#9A7400',
  Slate: '#5E6B80',
};

/** Android selects a weight by font family, not by `fontWeight`. */
export const fontFamilies = {
  body: 'Nunito_600SemiBold',
  strong: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
  notes: 'Literata_400Regular',
};

export const typeScale = {
  display: { fontSize: 30, lineHeight: 38 },
  title: { fontSize: 24, lineHeight: 32 },
  question: { fontSize: 20, lineHeight: 30 },
  heading: { fontSize: 18, lineHeight: 26 },
  control: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  passage: { fontSize: 16, lineHeight: 28 },
  caption: { fontSize: 14, lineHeight: 20 },
  micro: { fontSize: 12, lineHeight: 16 },
};

export const spacing = { screen: 20, card: 16, element: 12, section: 24 };

export const radii = { chip: 8, tile: 14, control: 16, card: 24 };

export const sizes = { target: 44, control: 54, column: 600 };

export const iconSizes = { xs: 12, sm: 16, md: 20, lg: 24 };

export const durationsMs = { fast: 130, base: 250 };

export const shadows = { card: '0 2px 6px rgba(74, 44, 23, 0.05)' };
