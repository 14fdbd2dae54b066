import fc from 'fast-check';
import { createUpdate } from '../testing/touchUpdates';
import { buildGamepadLayout } from './gamepadLayout';
import {
  advanceGamepadTouches,
  getGamepadInput,
  getStickClick,
  getStickOffset,
  NEUTRAL_INPUT,
} from './gamepadRules';

const CONTROLS = buildGamepadLayout({ width: 360, height: 540 }, 'standard');

/** `x` and `y` are relative to the centre of the control `controlId`. */
function createControlUpdate(phase, controlId, { x = 0, y = 0, ...options } = {}) {
  const { center } = CONTROLS.find(({ id }) => id === controlId);
  return createUpdate(phase, { ...options, x: center.x + x, y: center.y + y });
}

function trackTouches(updates) {
  return updates.reduce((touches, update) => advanceGamepadTouches(touches, update, CONTROLS), []);
}

function getInputAfter(...updates) {
  return getGamepadInput(trackTouches(updates));
}

test.each([
  { x: 5, y: 0, expectedX: 0, expectedY: 0 },
  { x: 28, y: 0, expectedX: 0.53, expectedY: 0 },
  { x: 0, y: -50, expectedX: 0, expectedY: -1 },
  { x: -300, y: 300, expectedX: -0.71, expectedY: 0.71 },
])(
  'a stick dragged by ($x, $y) reads ($expectedX, $expectedY)',
  ({ x, y, expectedX, expectedY }) => {
    const { axes } = getInputAfter(
      createControlUpdate('down', 'leftStick'),
      createControlUpdate('move', 'leftStick', { x, y }),
    );

    expect(axes).toMatchObject({ LX: expect.closeTo(expectedX), LY: expect.closeTo(expectedY) });
  },
);

test('a thumb that lands off centre does not deflect the stick', () => {
  expect(getInputAfter(createControlUpdate('down', 'leftStick', { x: 60 }))).toEqual(NEUTRAL_INPUT);
});

test.each([
  { controlId: 'leftStick', phase: 'up', timeMs: 100, expected: 'L3' },
  { controlId: 'rightStick', phase: 'up', timeMs: 100, expected: 'R3' },
  { controlId: 'leftStick', phase: 'up', timeMs: 200, expected: null },
  { controlId: 'leftStick', phase: 'cancel', timeMs: 100, expected: null },
  { controlId: 'dpad', phase: 'up', timeMs: 100, expected: null },
])(
  '$phase after $timeMs ms on $controlId clicks $expected',
  ({ controlId, phase, timeMs, expected }) => {
    const touches = trackTouches([createControlUpdate('down', controlId)]);

    expect(getStickClick(touches, createControlUpdate(phase, controlId, { timeMs }))).toBe(
      expected,
    );
  },
);

describe('a thumb that lands 25 pt beside a stick', () => {
  const landing = createControlUpdate('down', 'leftStick', { x: -70, y: 70 });

  test('centres the stick under itself', () => {
    expect(getStickOffset(trackTouches([landing]), 'leftStick')).toEqual({ x: -70, y: 70 });
  });

  test('steers from there', () => {
    const { axes } = getInputAfter(landing, createControlUpdate('move', 'leftStick', { y: 70 }));

    expect(axes).toMatchObject({ LX: 1, LY: 0 });
  });

  test('does not click it with a tap', () => {
    expect(getStickClick(trackTouches([landing]), { ...landing, phase: 'up' })).toBeNull();
  });
});

test.each([
  ['L3', 'LY'],
  ['R3', 'RY'],
])('one thumb holds %s and slides to move %s', (button, axis) => {
  const input = getInputAfter(
    createControlUpdate('down', button),
    createControlUpdate('move', button, { y: -60 }),
  );

  expect(input).toEqual({ pressedButtons: [button], axes: { ...NEUTRAL_INPUT.axes, [axis]: -1 } });
});

test('a quick flick does not click the stick', () => {
  const touches = trackTouches([createControlUpdate('down', 'rightStick')]);

  expect(getStickClick(touches, createControlUpdate('up', 'rightStick', { x: 30 }))).toBeNull();
});

test('a second finger holds the click of a deflected stick', () => {
  const input = getInputAfter(
    createControlUpdate('down', 'leftStick'),
    createControlUpdate('move', 'leftStick', { y: -60 }),
    createControlUpdate('down', 'leftStick', { id: 1 }),
  );

  expect(input).toMatchObject({ pressedButtons: ['L3'], axes: { LY: -1 } });
});

test.each([-43, 0, 43])("a press %d pt below a trigger's centre is a full pull", (y) => {
  expect(getInputAfter(createControlUpdate('down', 'RT', { y })).axes.RT).toBe(1);
});

test.each([
  { y: 14, expected: 1 },
  { y: 44, expected: 0.5 },
  { y: -44, expected: 0.5 },
  { y: 200, expected: 0 },
])('a trigger after a slide of $y pt reads $expected', ({ y, expected }) => {
  const { axes } = getInputAfter(
    createControlUpdate('down', 'RT'),
    createControlUpdate('move', 'RT', { y }),
  );

  expect(axes.RT).toBeCloseTo(expected);
});

test.each([
  { x: 3, y: 3, expected: [] },
  { x: 20, y: -50, expected: ['UP'] },
  { x: -50, y: 20, expected: ['LEFT'] },
  { x: 40, y: 40, expected: ['DOWN', 'RIGHT'] },
  { x: -40, y: -40, expected: ['UP', 'LEFT'] },
])('the D-pad at ($x, $y) presses $expected', ({ x, y, expected }) => {
  const { pressedButtons } = getInputAfter(createControlUpdate('down', 'dpad', { x, y }));

  expect(pressedButtons).toEqual(expected);
});

test.each([
  { origin: 'A', target: 'X', expected: ['X'] },
  { origin: 'A', target: 'START', expected: ['A'] },
  { origin: 'leftStick', target: 'X', expected: [] },
])('a slide from $origin to $target presses $expected', ({ origin, target, expected }) => {
  const { pressedButtons } = getInputAfter(
    createControlUpdate('down', origin),
    createControlUpdate('move', target),
  );

  expect(pressedButtons).toEqual(expected);
});

test.each([
  { offsetPt: 10, expected: ['A'] },
  { offsetPt: 24, expected: ['A', 'B'] },
  { offsetPt: 42, expected: ['B'] },
])(
  'a thumb that rolls $offsetPt pt right and up from A presses $expected',
  ({ offsetPt, expected }) => {
    const { pressedButtons } = getInputAfter(
      createControlUpdate('down', 'A'),
      createControlUpdate('move', 'A', { x: offsetPt, y: -offsetPt }),
    );

    expect(pressedButtons).toEqual(expected);
  },
);

test('a tap between A and B presses only the nearer one', () => {
  const { pressedButtons } = getInputAfter(
    createControlUpdate('down', 'A', { x: 24, y: -24 }),
    createControlUpdate('move', 'A', { x: 27, y: -27 }),
  );

  expect(pressedButtons).toEqual(['A']);
});

test('a button under two fingers stays pressed when one lifts', () => {
  const { pressedButtons } = getInputAfter(
    createControlUpdate('down', 'A'),
    createControlUpdate('down', 'A', { id: 1 }),
    createControlUpdate('up', 'A'),
  );

  expect(pressedButtons).toEqual(['A']);
});

test('a finger whose landing was not seen has no effect', () => {
  expect(getInputAfter(createControlUpdate('move', 'A'))).toEqual(NEUTRAL_INPUT);
});

test('every axis stays within its range after any sequence of touches', () => {
  const coordinate = fc.integer({ min: -50, max: 600 });
  const update = fc.record({
    phase: fc.constantFrom('down', 'move', 'up', 'cancel'),
    id: fc.nat(3),
    position: fc.record({ x: coordinate, y: coordinate }),
    timeMs: fc.constant(0),
  });

  fc.assert(
    fc.property(fc.array(update, { minLength: 10, maxLength: 40 }), (updates) => {
      const { axes } = getInputAfter(...updates);

      expect(Math.max(...Object.values(axes).map(Math.abs))).toBeLessThanOrEqual(1);
      expect(Math.min(axes.LT, axes.RT)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 4, numRuns: 500 },
  );
});
