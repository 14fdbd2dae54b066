import { buildGamepadLayout, findControlAt } from './gamepadLayout';

describe.each([
  { device: 'a 320×568 phone', width: 288, height: 340 },
  { device: 'a 375×667 phone', width: 343, height: 440 },
  { device: 'a 360×800 phone', width: 328, height: 540 },
  { device: 'a 393×852 phone', width: 361, height: 578 },
  { device: 'a tablet', width: 802, height: 870 },
  { device: 'a 320×568 phone in landscape', width: 504, height: 296 },
  { device: 'a 393×852 phone in landscape', width: 734, height: 360 },
  { device: 'a tablet in landscape', width: 1048, height: 800 },
])('on $device', (surface) => {
  const controls = buildGamepadLayout(surface);

  test('each of the 14 controls appears once', () => {
    expect(new Set(controls.map(({ id }) => id)).size).toBe(14);
    expect(controls).toHaveLength(14);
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
});

test.each([
  { distancePt: 15, expectedId: 'LT' },
  { distancePt: 17, expectedId: undefined },
])('a touch $distancePt pt beside LT hits $expectedId', ({ distancePt, expectedId }) => {
  const trigger = { id: 'LT', center: { x: 0, y: 0 }, width: 60, height: 80 };

  expect(findControlAt([trigger], { x: 30 + distancePt, y: 0 })?.id).toBe(expectedId);
});
