import { fitRingDiameter, planRemoteLayout } from './layoutRules';

jest.mock('../../theme', () => ({ sizes: { twoColumnMinWidth: 700 } }));

test.each([
  ['a 320x568 phone', 320, 400, 1, { hasInlineExtras: false, hasKeyLabels: false }],
  ['a 375x667 phone', 375, 499, 1, { hasInlineExtras: false, hasKeyLabels: true }],
  ['a 390x844 phone', 390, 628, 1, { hasInlineExtras: true, hasKeyLabels: true }],
  ['a 360x740 phone with large text', 360, 540, 1.6, { hasInlineExtras: false }],
  ['a tablet in portrait', 834, 932, 1, { isTablet: true, isSideBySide: false }],
  ['a tablet in landscape', 900, 654, 1, { hasChannelPad: true, isSideBySide: true }],
  ['a 960x600 tablet in landscape', 900, 400, 1, { hasInlineExtras: true, hasChannelPad: false }],
])('plans the layout of %s', (_, width, height, fontScale, expectedPlan) => {
  const plan = planRemoteLayout({ width, height }, { hasSelector: true, fontScale });

  expect(plan).toMatchObject(expectedPlan);
});

test.each([
  [{ width: 288, height: 400 }, 210],
  [{ width: 288, height: 170 }, 170],
  [{ width: 1000, height: 900 }, 560],
])('fits the ring into %j', (size, expectedDiameter) => {
  expect(fitRingDiameter(size)).toBe(expectedDiameter);
});
