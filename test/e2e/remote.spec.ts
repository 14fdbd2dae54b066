import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/pageActions';
import { createTouchscreen } from '../support/browser/pageTouches';
import { test } from '../support/browser/previewFixture';

test.beforeEach(async ({ page, openPairedApp }) => {
  await openPairedApp();
  await openTab(page, 'Remote');
  await expect(page.getByRole('button', { name: 'Guide' })).toBeEnabled();
  await expect(page.getByLabel('Box volume 45')).toBeVisible();
});

test('a swipe sends its direction and not the key that it starts on', async ({ page, home }) => {
  const { touchControl } = await createTouchscreen(page);

  const swipe = await touchControl('Up');
  await swipe.moveBy(20, 0);
  await swipe.moveBy(40, 0);
  await swipe.liftFinger();
  await pressButton(page, 'Down');

  await expect.poll(() => home.pc.input.getSpecialKeys()).toEqual(['ArrowRight', 'ArrowDown']);
});

test('a drag past the end of the slider sets the volume to 0', async ({ page, home }) => {
  const { touchControl } = await createTouchscreen(page);

  const drag = await touchControl('Box volume');
  await drag.moveBy(-30, 0);
  // In a browser, the gesture library reports no position for the move that leaves the view.
  await drag.moveBy(-110, 0);
  await drag.moveBy(-10, 0);
  await drag.liftFinger();

  await expect.poll(() => home.pc.audio.getVolume().volumePct).toBe(0);
  await expect(page.getByLabel('Box volume 0')).toBeVisible();
});
