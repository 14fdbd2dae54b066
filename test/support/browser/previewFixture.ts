import { startControlServer } from '@armrest/dev/control/controlServer';
import { SimulatedHome } from '@armrest/dev/simulatedHome';
import { expect, test as baseTest } from '@playwright/test';
import { createTestPhone, seedPairedBox, type TestPhone } from '../phone/seedPhone';
import { PREVIEW_PORT } from './browserConfig';
import { installDoubleTapCover } from './doubleTapCover';

// The WebSocket that `routeWebSocket` installs reads as open until its close event, so the bridge
// cannot avoid a write while a device drops the connection. A write after the event still throws.
const CLOSING_SOCKET_WARNING = 'WebSocket is already in CLOSING or CLOSED state.';

interface PreviewFixtures {
  /** This test's own simulated home, with every device running. */
  home: SimulatedHome;
  /** What is stored on `phone` before `openApp` is the app's initial data. */
  phone: TestPhone;
  openApp: () => Promise<void>;
  /** Pairs the PC as "Living room", opens the app and waits until the box is online. */
  openPairedApp: () => Promise<void>;
}

/** A test fails when the page logs a warning or an error. */
export const test = baseTest.extend<PreviewFixtures>({
  async home({ page }, provideFixture) {
    const home = new SimulatedHome();
    await Promise.all(home.boxes.map((box) => box.steam.writeCovers()));
    await home.startDevices();
    await provideFixture(home);
    await page.close();
    await home.destroyDevices();
  },

  phone: ({ home }, provideFixture) => provideFixture(createTestPhone(home)),

  async openApp({ page, home, phone }, provideFixture) {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (message.text() === CLOSING_SOCKET_WARNING) return;
      if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
    });
    // Metro's live reload would restart the app when a file changes during the test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await installDoubleTapCover(page);
    const controlServer = await startControlServer(home, {
      controlPort: 0,
      previewPort: PREVIEW_PORT,
    });

    await provideFixture(async () => {
      await page.addInitScript(
        (entries) => {
          if (localStorage.length > 0) return;
          for (const [key, value] of entries) localStorage.setItem(key, value);
        },
        [...phone.storageEntries],
      );
      await page.goto(`/?controlPort=${controlServer.port}`);
    });

    expect.soft(consoleProblems).toEqual([]);
    controlServer.stopServer();
  },

  openPairedApp: ({ page, home, phone, openApp }, provideFixture) =>
    provideFixture(async () => {
      await seedPairedBox(phone, home.pc, 'Living room');
      await openApp();
      await expect(page.getByText(/^(Online|Needs attention)/)).toBeVisible();
    }),
});
