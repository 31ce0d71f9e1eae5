/** The drawn face in each Fitzpatrick tone; index 0 is tone I. `skin` is also the tone's swatch. */
const FACE_PALETTES = [
  { skin: '#F8E1D0', shade: '#EBC7B0', lips: '#E3AE9F', line: '#7A5240', stipple: '#075FD1' },
  { skin: '#EFC9A8', shade: '#DFAF8A', lips: '#D79B85', line: '#6E452F', stipple: '#075FD1' },
  { skin: '#DBA97F', shade: '#C58F65', lips: '#BD7F65', line: '#5A351F', stipple: '#0A4DA1' },
  { skin: '#B67F55', shade: '#9C673F', lips: '#965B41', line: '#422411', stipple: '#EAF4FF' },
  { skin: '#84532F', shade: '#6B3F21', lips: '#683B27', line: '#2A1509', stipple: '#D5E6FF' },
  { skin: '#5C3823', shade: '#452817', lips: '#46261B', line: '#170B05', stipple: '#A8C8FF' },
] as const;

export function getFacePalette(tone: number) {
  return FACE_PALETTES[tone - 1] ?? FACE_PALETTES[0];
}
