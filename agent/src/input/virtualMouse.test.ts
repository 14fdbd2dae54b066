import { EV_KEY, EV_REL, REL_WHEEL, REL_WHEEL_HI_RES, REL_X, REL_Y } from '../host/evdevCodes';
import { createMockDevice } from '../testing/createMockDevice';
import { VirtualMouse } from './virtualMouse';

const LEFT_PRESSED = [EV_KEY, 272, 1];
const LEFT_RELEASED = [EV_KEY, 272, 0];

function createMouse() {
  const device = createMockDevice();
  return { mouse: new VirtualMouse(device), events: device.events };
}

jest.useFakeTimers();

test('accumulates motion of less than one unit', () => {
  const { mouse, events } = createMouse();

  mouse.movePointer(0.6, -0.6);
  mouse.movePointer(0.6, -0.6);

  expect(events).toEqual([
    [EV_REL, REL_X, 1],
    [EV_REL, REL_Y, -1],
  ]);
});

test('scrolls in high resolution, and by a detent once a whole one has accumulated', () => {
  const { mouse, events } = createMouse();

  mouse.scrollWheel(-0.5);
  mouse.scrollWheel(-0.5);

  expect(events).toEqual([
    [EV_REL, REL_WHEEL_HI_RES, -60],
    [EV_REL, REL_WHEEL_HI_RES, -60],
    [EV_REL, REL_WHEEL, -1],
  ]);
});

test.each([
  ['left', 272],
  ['right', 273],
  ['middle', 274],
] as const)('clicks the %s button with code %d', (button, code) => {
  const { mouse, events } = createMouse();

  mouse.clickButton(button);
  jest.runAllTimers();

  expect(events).toEqual([
    [EV_KEY, code, 1],
    [EV_KEY, code, 0],
  ]);
});

test('holds a click for 60 ms, so that a game that polls sees it', () => {
  const { mouse, events } = createMouse();

  mouse.clickButton('left');
  jest.advanceTimersByTime(59);

  expect(events).toEqual([LEFT_PRESSED]);
});

test.each<[string, (mouse: VirtualMouse) => void, number[][]]>([
  ['motion', (mouse) => mouse.movePointer(5, 0), [[EV_REL, REL_X, 5]]],
  ['a second click', (mouse) => mouse.clickButton('left'), [LEFT_PRESSED]],
  ['a drag', (mouse) => mouse.setButton('left', true), [LEFT_PRESSED]],
  ['the release of all inputs', (mouse) => mouse.releaseInputs(), []],
])('ends a click early for %s', (_description, sendInput, expectedEvents) => {
  const { mouse, events } = createMouse();
  mouse.clickButton('left');
  jest.advanceTimersByTime(30);

  sendInput(mouse);

  expect(events).toEqual([LEFT_PRESSED, LEFT_RELEASED, ...expectedEvents]);
});

test('keeps a drag that began during a click', () => {
  const { mouse, events } = createMouse();
  mouse.clickButton('left');

  mouse.setButton('left', true);
  jest.runAllTimers();

  expect(events.at(-1)).toEqual(LEFT_PRESSED);
});

test('ignores a click of the button that drags', () => {
  const { mouse, events } = createMouse();
  mouse.setButton('left', true);

  mouse.clickButton('left');
  jest.runAllTimers();

  expect(events).toEqual([LEFT_PRESSED]);
});

test('releases a held button', () => {
  const { mouse, events } = createMouse();
  mouse.setButton('left', true);

  mouse.releaseInputs();

  expect(events.slice(1)).toEqual([LEFT_RELEASED]);
});
