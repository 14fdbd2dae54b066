import { buildGamepadLayout, findControlAt } from './gamepadLayout';

const TABLETS = [
  { device: 'a tablet', width: 802, height: 870 },
  { device: 'a tablet in landscape', width: 1048, height: 800 },
  { device: 'a small tablet in landscape', width: 1100, height: 490 },
];
const SURFACES = [
  ...TABLETS,
  { device: 'a 320×568 phone', width: 288, height: 340 },
  { device: 'a 375×667 phone', width: 343, height: 440 },
  { device: 'a 360×800 phone', width: 328, height: 540 },
  { device: 'a 393×852 phone', width: 361, height: 578 },
  { device: 'a 320×568 phone in landscape', width: 504, height: 296 },
  { device: 'a 393×852 phone in landscape', width: 734, height: 360 },
];
const RETRO_IDS = ['A', 'B', 'X', 'Y', 'LB', 'RB', 'BACK', 'GUIDE', 'START', 'dpad'];
const LAYOUTS = [
  { layout: 'retro', expectedIds: RETRO_IDS },
  {
    layout: 'standard',
    expectedIds: [...RETRO_IDS, 'LT', 'RT', 'leftStick', 'rightStick', 'L3', 'R3'],
  },
];

const combineWithLayouts = (surfaces) =>
  surfaces.flatMap((surface) => LAYOUTS.map((layout) => ({ ...surface, ...layout })));

describe.each(combineWithLayouts(SURFACES))(
  '$layout on $device',
  ({ layout, expectedIds, ...surface }) => {
    const controls = buildGamepadLayout(surface, layout);

    test('each control of the pad appears once', () => {
      const ids = controls.map(({ id }) => id).filter((id) => id !== 'quickMenu');

      expect(ids.sort()).toEqual([...expectedIds].sort());
    });

    test('no control is smaller than 44 pt', () => {
      expect(controls.filter(({ width, height }) => Math.min(width, height) < 44)).toEqual([]);
    });

    test('no control extends beyond the surface', () => {
      const clippedControls = controls.filter(
        ({ center, width, height }) =>
          Math.round(Math.abs(2 * center.x - surface.width) + width) > surface.width ||
          Math.round(Math.abs(2 * center.y - surface.height) + height) > surface.height,
      );

      expect(clippedControls).toEqual([]);
    });

    test('a touch just inside any edge of a control hits that control', () => {
      const overlappedControls = controls.filter(({ id, center: { x, y }, width, height }) =>
        [
          { x: x - width / 2 + 1, y },
          { x: x + width / 2 - 1, y },
          { x, y: y - height / 2 + 1 },
          { x, y: y + height / 2 - 1 },
        ].some((position) => findControlAt(controls, position).id !== id),
      );

      expect(overlappedControls).toEqual([]);
    });
  },
);

test.each(combineWithLayouts(TABLETS))(
  '$layout on $device stays within 240 pt of the side edges',
  ({ layout, ...surface }) => {
    const distantControls = buildGamepadLayout(surface, layout).filter(
      ({ center, width }) => Math.min(center.x, surface.width - center.x) + width / 2 > 240,
    );

    expect(distantControls).toEqual([]);
  },
);

test('a tablet has as much free height above the pad as below it', () => {
  const controls = buildGamepadLayout({ width: 802, height: 870 }, 'standard');

  const topGap = Math.min(...controls.map(({ center, height }) => center.y - height / 2));
  const bottomGap = 870 - Math.max(...controls.map(({ center, height }) => center.y + height / 2));

  expect(Math.abs(topGap - bottomGap)).toBeLessThan(10);
});

test.each(combineWithLayouts(SURFACES.filter(({ width, height }) => width > height)))(
  '$layout on $device has Quick menu',
  ({ layout, ...surface }) => {
    expect(buildGamepadLayout(surface, layout).map(({ id }) => id)).toContain('quickMenu');
  },
);

test.each([
  { distancePt: 15, expectedId: 'LT' },
  { distancePt: 17, expectedId: undefined },
])('a touch $distancePt pt beside LT hits $expectedId', ({ distancePt, expectedId }) => {
  const trigger = { id: 'LT', center: { x: 0, y: 0 }, width: 60, height: 80 };

  expect(findControlAt([trigger], { x: 30 + distancePt, y: 0 })?.id).toBe(expectedId);
});
