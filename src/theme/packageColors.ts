/** The colours of one brand's drawn packages. */
export interface BrandColors {
  ink: string;
  pastel: string;
}

/** The colours that stand for a product's main active, on every brand's package and behind it. */
export interface ActiveColors {
  background: string;
  light: string;
  strong: string;
}

export const brandColors = [
  { ink: '#2B2D6B', pastel: '#DAD8F3' },
  { ink: '#17493B', pastel: '#CFE6D8' },
  { ink: '#7A2F3F', pastel: '#F5D5D8' },
  { ink: '#12395E', pastel: '#CFE0F2' },
  { ink: '#8A4226', pastel: '#F4DAC6' },
  { ink: '#1D1F26', pastel: '#E2E3E6' },
  { ink: '#0F5460', pastel: '#C9E6E8' },
  { ink: '#55552A', pastel: '#E7E4C6' },
  { ink: '#57305F', pastel: '#E9D5EC' },
] as const satisfies BrandColors[];

export const activeColors = {
  orange: { background: '#FFEBD9', light: '#FFC999', strong: '#D9660F' },
  yellow: { background: '#FDF2D0', light: '#FADC85', strong: '#B57F05' },
  green: { background: '#E1F2E2', light: '#B2DDB6', strong: '#2F8445' },
  teal: { background: '#DBF1F0', light: '#A0DBD7', strong: '#10837F' },
  blue: { background: '#DFECFD', light: '#ABCDF8', strong: '#2569C8' },
  violet: { background: '#EAE4F9', light: '#C9BAF0', strong: '#6546BD' },
  pink: { background: '#FCE5EC', light: '#F7BACD', strong: '#C83E6D' },
  sand: { background: '#F4EADF', light: '#E2C7A6', strong: '#96642F' },
  slate: { background: '#E7ECF3', light: '#C3CEDE', strong: '#4D617F' },
} as const satisfies Record<string, ActiveColors>;

export const packageColors = {
  white: '#FFFFFF',
  porcelain: '#F8F8F6',
  paper: '#FBF5E9',
  amber: '#8F4E1C',
  charcoal: '#22232A',
  gold: '#D2B173',
  silver: '#CDD3DC',
  shadow: '#141A2E',
} as const;
