import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@armrest/mobile/src/utils/doubleTap';
import type { Locator, Page } from '@playwright/test';

/**
 * Playwright clicks so quickly that the app takes two clicks at one position for a double tap. This
 * covers each clicked position for that interval, and Playwright waits for a covered target.
 */
export async function installDoubleTapCover(page: Page): Promise<void> {
  await page.addInitScript(
    ({ intervalMs, radius }) => {
      window.addEventListener(
        'click',
        ({ clientX, clientY }) => {
          const cover = document.createElement('double-tap-cover');
          cover.style.cssText = `position: fixed; z-index: 1; padding: ${radius}px;
            left: ${clientX - radius}px; top: ${clientY - radius}px`;
          document.documentElement.append(cover);
          setTimeout(() => cover.remove(), intervalMs);
        },
        { capture: true },
      );
    },
    { intervalMs: DOUBLE_TAP_INTERVAL_MS, radius: DOUBLE_TAP_RADIUS },
  );
}

/** Lets both clicks reach the app, 150 ms apart. */
export async function doubleTapControl(control: Locator): Promise<void> {
  await control.click({ trial: true });
  const style = await control.page().addStyleTag({ content: 'double-tap-cover { display: none }' });
  await control.dblclick({ delay: 75 });
  await style.evaluate((element: Element) => element.remove());
}
