import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@armrest/mobile/src/utils/doubleTap';
import { waitForDelay } from '@armrest/shared';
import type { Locator, Page } from '@playwright/test';

const DOUBLE_TAP_EVENT_TYPES = [
  'mousePressed',
  'mouseReleased',
  'mousePressed',
  'mouseReleased',
] as const;
const EVENT_INTERVAL_MS = 75;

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

/**
 * Lets both clicks reach the app, with timestamps 150 ms apart. `dblclick` waits for the page between
 * its clicks, so on a loaded machine they are two separate taps.
 */
export async function doubleTapControl(control: Locator): Promise<void> {
  await control.click({ trial: true });
  const page = control.page();
  const style = await page.addStyleTag({ content: 'double-tap-cover { display: none }' });
  const center = await control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await page.context().newCDPSession(page);
  const startedAtMs = Date.now();
  for (const [eventIndex, type] of DOUBLE_TAP_EVENT_TYPES.entries()) {
    const timestamp = (startedAtMs + eventIndex * EVENT_INTERVAL_MS) / 1000;
    const event = { type, timestamp, ...center, button: 'left', clickCount: 1 } as const;
    await session.send('Input.dispatchMouseEvent', event);
    await waitForDelay(EVENT_INTERVAL_MS);
    // Until its effects have run, a new react-native-web control gets `onPress` without `onPressIn`.
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
    );
  }
  await session.detach();
  // The caller's next click must not count as part of this double tap.
  await waitForDelay(DOUBLE_TAP_INTERVAL_MS);
  await style.evaluate((element: Element) => element.remove());
}
