import { test, type Page } from '@playwright/test';

/** A desktop browser ignores the orientation lock. */
export async function rotateToLandscape(page: Page) {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('Page has no fixed viewport: viewportSize=null');
  const hasNotch = ['phone', 'large-text'].includes(test.info().project.name);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 0, left: 59, right: 59, bottom: 21 } : { top: 0, bottom: 0 },
  });
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
}
