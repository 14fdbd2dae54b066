import type { InputMessage } from '@armrest/shared';
import { createDelayEstimator, isDroppedWhenLate } from './lateInput';

const HOUR_MS = 3_600_000;

test('measures the delay against the fastest message, at any clock offset', () => {
  const estimateDelayMs = createDelayEstimator();
  estimateDelayMs(9000, 200);
  estimateDelayMs(9300, 305);

  expect(estimateDelayMs(9310, 615)).toBeCloseTo(300, 0);
});

test('measures no delay after ten hours of a phone clock that is 200 ppm slow', () => {
  const estimateDelayMs = createDelayEstimator();
  estimateDelayMs(0, 0);

  expect(estimateDelayMs(10 * HOUR_MS * 0.9998, 10 * HOUR_MS)).toBe(0);
});

test.each<InputMessage>([
  { t: 'btn', b: 'A', d: 1 },
  { t: 'mouse_button', b: 'left', d: 1 },
  { t: 'axis', a: 'RT', v: 0.1 },
  { t: 'rel', dx: 1, dy: 0 },
  { t: 'scroll', dy: 1 },
  { t: 'click', b: 'left' },
  { t: 'key', k: 'Enter' },
  { t: 'shortcut', k: 'F4', m: ['Alt'] },
])('drops the late message %j', (message) => {
  expect(isDroppedWhenLate(message)).toBe(true);
});

test.each<InputMessage>([
  { t: 'btn', b: 'A', d: 0 },
  { t: 'mouse_button', b: 'left', d: 0 },
  { t: 'axis', a: 'RT', v: 0 },
  { t: 'release_inputs' },
])('applies the late message %j', (message) => {
  expect(isDroppedWhenLate(message)).toBe(false);
});
