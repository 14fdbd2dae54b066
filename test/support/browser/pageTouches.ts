import type { Point } from '@armrest/mobile/src/services/input/gestures/touchTracking';
import { expect, type Page } from '@playwright/test';
import { openTab } from './pageActions';

export async function openController(page: Page): Promise<void> {
  await openTab(page, 'Controller');
  await expect(page.getByText(/^(Player |P)1/)).toBeVisible();
}

/** Playwright's own touchscreen has one finger, so this uses the DevTools protocol. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const touchPoints = new Set<Point & { id: number }>();
  let nextId = 0;

  async function sendTouches(type: 'touchStart' | 'touchMove') {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...touchPoints] });
  }

  async function touchControl(label: string) {
    const control = page.getByLabel(label, { exact: true }).filter({ visible: true });
    // Waits until the control has its final position and takes touches.
    await control.hover({ trial: true });
    const bounds = await control.boundingBox();
    if (!bounds) throw new Error(`Control is not visible: label=${label}`);
    const point = { id: nextId++, x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
    touchPoints.add(point);
    await sendTouches('touchStart');
    return {
      async moveBy(deltaX: number, deltaY: number) {
        point.x += deltaX;
        point.y += deltaY;
        await sendTouches('touchMove');
      },
      async liftFinger() {
        touchPoints.delete(point);
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [point] });
      },
    };
  }

  async function cancelTouches() {
    touchPoints.clear();
    await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  }

  return { touchControl, cancelTouches };
}
