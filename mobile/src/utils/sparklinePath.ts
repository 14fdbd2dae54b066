export const SPARKLINE_WIDTH = 120;
export const SPARKLINE_HEIGHT = 30;

const TOP_MARGIN = 2;
const BOTTOM_MARGIN = 5;

/** An SVG path through `values`, centred vertically. A single value gives a flat line. */
export function buildSparklinePath(values: readonly number[], minRange: number): string {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const range = Math.max(maximum - minimum, minRange);
  const topValue = (minimum + maximum + range) / 2;
  const plotHeight = SPARKLINE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN;
  const stepWidth = SPARKLINE_WIDTH / Math.max(values.length - 1, 1);

  const points = values.map((value, index) => {
    const y = TOP_MARGIN + ((topValue - value) / range) * plotHeight;
    return `${(index * stepWidth).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join(' L')} H${SPARKLINE_WIDTH}`;
}
