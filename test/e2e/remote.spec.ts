import { expect } from '@playwright/test';
import { openTab } from '../support/browser/pageActions';
import { createTouchscreen } from '../support/browser/pageTouches';
import { test } from '../support/browser/previewFixture';

test.beforeEach(async ({ page, openPairedApp }) => {
  await openPairedApp();
  await openTab(page, 'Remote');
  await expect(page.getByRole('button', { name: 'Guide' })).toBeEnabled();
});

test('a swipe sends its direction and not the key that it starts on', async ({ page, home }) => {
  const { touchControl } = await createTouchscreen(page);

  const swipe = await touchControl('Up');
  await swipe.moveBy(20, 0);
  await swipe.moveBy(40, 0);
  await swipe.liftFinger();
  await (await touchControl('Down')).liftFinger();

  await expect.poll(() => home.pc.input.getSpecialKeys()).toEqual(['ArrowRight', 'ArrowDown']);
});

test('a drag past the end of the slider sets the volume to 0', async ({ page, home }) => {
  const { touchControl } = await createTouchscreen(page);

  const drag = await touchControl('Box volume');
  await drag.moveBy(-30, 0);
  await drag.moveBy(-120, 0);
  await drag.liftFinger();

  await expect(page.getByLabel('Box volume 0')).toBeVisible();
  expect(home.pc.audio.getVolume().volumePct).toBe(0);
});
