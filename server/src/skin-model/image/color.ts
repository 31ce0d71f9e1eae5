const TABLE_STEPS_PER_LEVEL = 16;

// The transfer function of IEC 61966-2-1, tabulated finely enough for resampled values.
const LINEAR_TABLE = Float32Array.from({ length: 256 * TABLE_STEPS_PER_LEVEL }, (_, index) => {
  const encoded = index / TABLE_STEPS_PER_LEVEL / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
});

/** Converts an sRGB sample (0 to 255) to linear light (0 to 1). */
export function decodeSrgb(sample: number): number {
  return LINEAR_TABLE[(sample * TABLE_STEPS_PER_LEVEL + 0.5) | 0]!;
}
