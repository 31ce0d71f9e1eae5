import { colors, heroGradient } from './colors';

/** The sky behind a period's summary and its guided mode, and the progress bars on it. */
export const periodColors = {
  am: {
    gradient: ['#FFDDA8', '#FFEFD9', '#FFF8EF'],
    glow: 'rgba(255, 196, 104, 0.2)',
    track: 'rgba(122, 84, 14, 0.16)',
    fill: colors.star,
  },
  pm: {
    gradient: heroGradient,
    glow: 'rgba(255, 255, 255, 0.6)',
    track: colors.onDarkBorder,
    fill: colors.onDarkAccent,
  },
} as const;
