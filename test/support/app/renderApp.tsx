import { createSimulatedQrScanner } from '@armrest/dev/phone/simulatedQrScanner';
import type { SimulatedHome } from '@armrest/dev/simulatedHome';
import { App } from '@armrest/mobile/src/App';
import type { BoxTabRoutes } from '@armrest/mobile/src/types/navigation.types';
import { render, screen, userEvent } from '@testing-library/react-native';
import { registerCleanup } from '../cleanup';
import { createTestHome } from '../createTestHome';
import { createTestPhone, seedPairedBox, type TestPhone } from '../phone/seedPhone';
import { installVirtualClock } from '../virtualClock';
import { openTab } from './userActions';

const FINAL_FRAMES_MS = 100;
const STACK_FRAME_COUNT = 3;

interface RenderOptions {
  /** Runs before the app starts. Only the Bazzite PC, `home.pc`, is running. */
  prepareHome?: (home: SimulatedHome, phone: TestPhone) => unknown;
}

interface PairedRenderOptions extends RenderOptions {
  initialTab?: keyof BoxTabRoutes;
}

/** React captures a stack for each element. At Jest's limit of 100 frames, that dominates a render. */
function shortenStackTraces(): void {
  jest.replaceProperty(Error, 'stackTraceLimit', STACK_FRAME_COUNT);
}

/** Renders the real app on a phone with no data, beside a simulated box with an open PIN. */
export async function renderApp({ prepareHome }: RenderOptions = {}) {
  shortenStackTraces();
  installVirtualClock();
  // Reanimated's queues would stay blocked in later tests if their scheduled frame never ran.
  registerCleanup(() => jest.advanceTimersByTimeAsync(FINAL_FRAMES_MS));
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home, createSimulatedQrScanner(home.conditions));
  await prepareHome?.(home, phone);

  let renderedApp = render(<App platform={phone.platform} />);
  registerCleanup(() => renderedApp.unmount());

  /** Keeps the database, the keychain and the file cache. */
  function restartApp() {
    renderedApp.unmount();
    renderedApp = render(<App platform={phone.platform} />);
  }

  return { home, phone, simulatedBox: home.pc, user: userEvent.setup(), restartApp };
}

/** Renders the app with the PC paired as "Living room", and waits until the active box is online. */
export async function renderPairedApp({ initialTab, prepareHome }: PairedRenderOptions = {}) {
  const app = await renderApp({
    async prepareHome(home, phone) {
      await seedPairedBox(phone, home.pc, 'Living room');
      await prepareHome?.(home, phone);
    },
  });
  await screen.findByText(/^(Online|Needs attention)/);
  if (initialTab) await openTab(initialTab);
  return app;
}
