import { buildSparklinePath } from './sparklinePath';

test('spans the plot from the lowest value to the highest', () => {
  expect(buildSparklinePath([40, 80], 8)).toBe('M0.0 25.0 L120.0 2.0 H120');
});

test('keeps a change smaller than minRange small', () => {
  expect(buildSparklinePath([40, 41], 23)).toBe('M0.0 14.0 L120.0 13.0 H120');
});

test('draws a single value as a centred line', () => {
  expect(buildSparklinePath([64], 8)).toBe('M0.0 13.5 H120');
});
