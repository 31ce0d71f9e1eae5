/** Fills the area under a chart's line, from its highest point down to the axis. */
export const chartAreaGradient = ['rgba(20, 124, 255, 0.24)', 'rgba(20, 124, 255, 0)'];
