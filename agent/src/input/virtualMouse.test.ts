import { EV_KEY, EV_REL, REL_WHEEL, REL_WHEEL_HI_RES, REL_X, REL_Y } from '../host/evdevCodes';
import { createMockDevice } from '../testing/createMockDevice';
import { VirtualMouse } from './virtualMouse';

function createMouse() {
  const device = createMockDevice();
  return { mouse: new VirtualMouse(device), events: device.events };
}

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

  expect(events).toEqual([
    [EV_KEY, code, 1],
    [EV_KEY, code, 0],
  ]);
});

test('releases a held button', () => {
  const { mouse, events } = createMouse();
  mouse.setButton('left', true);

  mouse.releaseInputs();

  expect(events.slice(1)).toEqual([[EV_KEY, 272, 0]]);
});
