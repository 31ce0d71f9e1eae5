/** Fills the range around a chart's line. */
export const chartBandColor = 'rgba(20, 124, 255, 0.18)';

/** From no intensity to a high one. Blue is distinct on every skin tone. */
export const intensityColors = ['#FFFFFF', '#BBD6FF', '#4F9BFF', '#0A4DA1'] as const;
