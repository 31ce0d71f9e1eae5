import { colors } from './colors';

/** Each hue has a base, and lighter and darker steps for backdrops and shading. */
export const illustrationColors = {
  white: colors.card,
  cream: '#FFF8EC',
  mist: '#E3EBF6',
  steel: '#B4C3D9',
  ink: '#1B1F33',

  skyLight: '#DCEAFF',
  sky: colors.onDarkAccent,
  blueLight: '#4D93F5',
  blue: colors.accent,
  blueDark: colors.accentDeep,
  night: '#0B2B5E',

  clayLight: '#FBDDCB',
  claySoft: '#EFA581',
  clay: '#D4683F',
  clayDark: '#AC4A29',
  bark: '#6E4630',

  yellowLight: '#FFEBBC',
  yellowSoft: '#FFD873',
  yellow: '#FBBC2C',
  yellowDark: '#E5921A',

  leafPale: '#D9EFDF',
  leafLight: '#8CCB8A',
  leafSoft: '#55AE72',
  leaf: '#2B8C5F',
  leafDark: '#176B4D',
} as const;

export const hairColors = {
  black: { base: '#1F1719', strand: '#4A3838' },
  brown: { base: '#43271C', strand: '#754832' },
  auburn: { base: '#8F4022', strand: '#BE6A3E' },
  grey: { base: '#C3C7D1', strand: '#F1F2F6' },
} as const;

export const featureColors = {
  iris: '#24140E',
  sclera: '#F7EEE7',
  mouth: '#5E211C',
  blush: '#F2674A',
  glow: '#FFC9A0',
} as const;

/** The portrait of a black-and-white photo. */
export const greyscaleColors = {
  face: { skin: '#BDBDBD', shade: '#A1A1A1', lips: '#8C8C8C', line: '#3D3D3D', tint: '#BDBDBD' },
  backdrop: '#E4E4E4',
  clothes: '#6F6F6F',
} as const;
