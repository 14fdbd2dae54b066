import { createTapFilter } from './doubleTap';

function createTap(startedAtMs: number, fields = {}) {
  return { x: 100, y: 100, startedAtMs, isRepeatable: false, ...fields };
}

const ON_KEY = { isRepeatable: true };

test.each([
  ['rejects the second tap of a double tap', createTap(0), createTap(200, { x: 110 }), false],
  ['accepts a later tap at the same position', createTap(0), createTap(600), true],
  ['accepts a quick tap at another position', createTap(0), createTap(200, { y: 160 }), true],
  ['accepts a double tap on a repeatable key', createTap(0, ON_KEY), createTap(100, ON_KEY), true],
  ['rejects a key that replaced a button', createTap(0), createTap(200, ON_KEY), false],
  ['rejects a button that replaced a key', createTap(0, ON_KEY), createTap(200), false],
])('%s', (_title, firstTap, secondTap, isAccepted) => {
  expect([firstTap, secondTap].map(createTapFilter())).toEqual([true, isAccepted]);
});

test('a rejected tap does not extend the interval', () => {
  const taps = [createTap(0), createTap(300), createTap(600)];

  expect(taps.map(createTapFilter())).toEqual([true, false, true]);
});
