/** Fills the range around a chart's line. */
export const chartBandColor = 'rgba(20, 124, 255, 0.18)';
