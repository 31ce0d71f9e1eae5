export type Rgb = readonly [red: number, green: number, blue: number];

const TABLE_STEPS = 32_768;

// The inverse transfer function of IEC 61966-2-1.
const SAMPLE_TABLE = Uint8Array.from({ length: TABLE_STEPS + 1 }, (_, index) => {
  const linear = index / TABLE_STEPS;
  return Math.round(
    255 * (linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055),
  );
});

/** Converts non-negative linear light to an sRGB sample; a value above 1 becomes 255. */
export function encodeSrgb(linear: number): number {
  return linear >= 1 ? 255 : SAMPLE_TABLE[(linear * TABLE_STEPS + 0.5) | 0]!;
}
