import { NEUTRAL_PAD_STATE } from '@armrest/dev/simulatedBox/input/deviceState';
import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { createTouchscreen, openController } from '../support/browser/pageTouches';
import { test } from '../support/browser/previewFixture';

test.beforeEach(async ({ page, openPairedApp }) => {
  await openPairedApp();
  await openController(page);
});

test('three fingers hold a stick, a trigger and A, and lift separately', async ({ page, home }) => {
  const getPadState = () => home.pc.input.getPadState();
  const { touchControl } = await createTouchscreen(page);

  const stick = await touchControl('Left stick');
  const trigger = await touchControl('RT');
  const button = await touchControl('A');
  await stick.moveBy(60, 0);
  await expect
    .poll(getPadState)
    .toEqual({ pressedButtons: ['A'], axes: { ...NEUTRAL_PAD_STATE.axes, LX: 1, RT: 1 } });

  await stick.liftFinger();
  await expect
    .poll(getPadState)
    .toEqual({ pressedButtons: ['A'], axes: { ...NEUTRAL_PAD_STATE.axes, RT: 1 } });

  await trigger.liftFinger();
  await button.liftFinger();
  await expect.poll(getPadState).toEqual(NEUTRAL_PAD_STATE);
});

test('the pad takes new touches after a lift and after a cancellation', async ({ page, home }) => {
  const { touchControl, cancelTouches } = await createTouchscreen(page);

  await (await touchControl('A')).liftFinger();
  await touchControl('B');
  await cancelTouches();
  await touchControl('X');

  await expect
    .poll(() => home.pc.input.getButtonEdges())
    .toEqual([
      { button: 'A', isPressed: true },
      { button: 'A', isPressed: false },
      { button: 'B', isPressed: true },
      { button: 'B', isPressed: false },
      { button: 'X', isPressed: true },
    ]);
});

test('the left mouse button stays held across two trackpad strokes', async ({ page, home }) => {
  const { touchControl } = await createTouchscreen(page);
  await openTab(page, 'Trackpad');

  await touchControl('Left click');
  const firstStroke = await touchControl('Slide to move the pointer');
  await firstStroke.moveBy(40, 0);
  await firstStroke.liftFinger();
  const secondStroke = await touchControl('Slide to move the pointer');
  await secondStroke.moveBy(0, 40);

  await expect
    .poll(() => home.pc.input.getMouseState())
    .toMatchObject({ pressedButtons: ['left'], x: 60, y: 60 });
});

test('unsent text is still there when the keyboard opens again', async ({ page }) => {
  const field = page.getByLabel('Text to type on the box');
  await pressButton(page, 'Keyboard');
  await field.fill('ember');

  await pressButton(page, 'Close keyboard');
  await expect(field).toHaveCount(0);
  await pressButton(page, 'Keyboard');

  await expect(field).toHaveValue('ember');
});
