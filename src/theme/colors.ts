export const colors = {
  page: '#FCFDFF',
  card: '#FFFFFF',
  recessed: '#EEF4FB',
  tint: '#EAF4FF',

  text: '#080A0F',
  textSecondary: '#5D6673',
  /** For graphics only: its contrast as text is below 4.5:1. */
  accentGraphic: '#147CFF',
  accent: '#075FD1',
  accentDeep: '#0A4DA1',
  accentSoft: '#D5E6FF',

  border: '#E5EAF1',
  borderStrong: '#D4DCE8',
  outline: '#7C8696',

  success: '#0F6B4D',
  successTint: '#E9F8F2',
  warning: '#7A540E',
  warningTint: '#FFF7E6',
  danger: '#C23636',
  dangerTint: '#FFF0F0',
  star: '#A6761B',

  dark: '#0A0B12',
  onDark: '#FFFFFF',
  onDarkSecondary: '#C9D2E0',
  onDarkAccent: '#A8C8FF',
  onDarkSuccess: '#8FE8C4',
  onDarkWarning: '#FFD98A',
  onDarkSurface: 'rgba(255, 255, 255, 0.12)',
  onDarkBorder: 'rgba(255, 255, 255, 0.18)',
  backdrop: 'rgba(8, 10, 15, 0.45)',
} as const;

export type ColorName = keyof typeof colors;

/** The text and background colours of badges, notices and icon tiles. */
export const tones = {
  neutral: { color: 'textSecondary', background: 'recessed' },
  accent: { color: 'accent', background: 'tint' },
  onTint: { color: 'accent', background: 'card' },
  success: { color: 'success', background: 'successTint' },
  warning: { color: 'warning', background: 'warningTint' },
  danger: { color: 'danger', background: 'dangerTint' },
  onDark: { color: 'onDark', background: 'onDarkSurface' },
  onDarkSuccess: { color: 'onDarkSuccess', background: 'onDarkSurface' },
  onDarkWarning: { color: 'onDarkWarning', background: 'onDarkSurface' },
} as const satisfies Record<string, { color: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** The colour that fades from the top of a screen into the page. */
export const headerTints = { default: '#EAF2FD', am: '#FFF4E6', pm: '#DDE4EF' } as const;

/** Hides content that scrolls under the tab bar or a footer. */
export const pageFade = ['rgba(252, 253, 255, 0)', colors.page, colors.page] as const;

export const heroGradient = ['#0A4DA1', '#04275C', '#0A0B12'] as const;

export const concernColors = {
  acne: '#FF8FA0',
  redness: '#FF6B5E',
  spots: '#C7A2C8',
  pores: '#FFCB57',
  dehydration: '#8AD8D0',
  wrinkles: '#A8C8FF',
  dark_circles: '#9AA3D9',
} as const;
