import { EV_ABS, EV_KEY } from '../host/evdevCodes';
import { createMockDevice } from '../testing/createMockDevice';
import { VirtualGamepad } from './virtualGamepad';

function createGamepad() {
  const device = createMockDevice();
  return { gamepad: new VirtualGamepad(device), events: device.events };
}

test.each([
  ['A', EV_KEY, 304, 1],
  ['B', EV_KEY, 305, 1],
  ['X', EV_KEY, 307, 1],
  ['Y', EV_KEY, 308, 1],
  ['LB', EV_KEY, 310, 1],
  ['RB', EV_KEY, 311, 1],
  ['BACK', EV_KEY, 314, 1],
  ['START', EV_KEY, 315, 1],
  ['GUIDE', EV_KEY, 316, 1],
  ['L3', EV_KEY, 317, 1],
  ['R3', EV_KEY, 318, 1],
  ['LEFT', EV_ABS, 16, -1],
  ['RIGHT', EV_ABS, 16, 1],
  ['UP', EV_ABS, 17, -1],
  ['DOWN', EV_ABS, 17, 1],
] as const)('reports %s as type %d, code %d, value %d', (button, type, code, value) => {
  const { gamepad, events } = createGamepad();

  gamepad.setButton(button, true);
  gamepad.setButton(button, false);

  expect(events).toEqual([
    [type, code, value],
    [type, code, 0],
  ]);
});

test.each([
  ['LX', -0.42, 0, -13763],
  ['LY', -1, 1, -32768],
  ['RX', 1, 3, 32767],
  ['RY', 0, 4, 0],
  ['LT', 0.5, 2, 128],
  ['RT', 1, 5, 255],
] as const)('reports %s at %d as code %d, value %d', (axis, position, code, value) => {
  const { gamepad, events } = createGamepad();

  gamepad.setAxis(axis, position);

  expect(events).toEqual([[EV_ABS, code, value]]);
});

test('keeps a direction pressed when its opposite is released', () => {
  const { gamepad, events } = createGamepad();

  gamepad.setButton('LEFT', true);
  gamepad.setButton('RIGHT', true);
  gamepad.setButton('LEFT', false);

  expect(events.at(-1)).toEqual([EV_ABS, 16, 1]);
});

test('releases every pressed button and deflected axis', () => {
  const { gamepad, events } = createGamepad();
  gamepad.setButton('A', true);
  gamepad.setButton('UP', true);
  gamepad.setAxis('RT', 0.3);

  gamepad.releaseInputs();

  expect(events.slice(3)).toEqual([
    [EV_KEY, 304, 0],
    [EV_ABS, 17, 0],
    [EV_ABS, 5, 0],
  ]);
});
