import { createSimulatedQrScanner } from '@armrest/dev/phone/simulatedQrScanner';
import type { SimulatedHome } from '@armrest/dev/simulatedHome';
import { App } from '@armrest/mobile/src/App';
import * as appRuntime from '@armrest/mobile/src/runtime/appRuntime';
import type { BoxTabRoutes, RootRoutes } from '@armrest/mobile/src/types/navigation.types';
import { render, userEvent, waitFor } from '@testing-library/react-native';
import { registerCleanup } from '../cleanup';
import { createTestHome } from '../createTestHome';
import { createTestPhone, seedPairedBox, type TestPhone } from '../phone/seedPhone';
import { installVirtualClock } from '../virtualClock';
import { stubInitialRoute, type InitialRoute } from './initialRoute';

const FINAL_FRAMES_MS = 100;
const STACK_FRAME_COUNT = 3;

interface RenderOptions {
  /** Runs before the app starts. Only the Bazzite PC, `home.pc`, is running. */
  prepareHome?: (home: SimulatedHome, phone: TestPhone) => unknown;
  /** The app starts on this tab, and mounts the Dashboard only when the test opens it. */
  initialTab?: keyof BoxTabRoutes;
  /** The app starts on this screen, and has none to go back to. */
  initialScreen?: keyof RootRoutes;
}

function getInitialRoute({ initialTab, initialScreen }: RenderOptions): InitialRoute | undefined {
  if (initialScreen) return { name: initialScreen };
  return initialTab && { name: 'BoxTabs', params: { screen: initialTab } };
}

/** React captures a stack for each element. At Jest's limit of 100 frames, that dominates a render. */
function shortenStackTraces(): void {
  jest.replaceProperty(Error, 'stackTraceLimit', STACK_FRAME_COUNT);
}

/** Renders the real app on a phone with no data, beside a simulated box with an open PIN. */
export async function renderApp({ prepareHome, ...routeOptions }: RenderOptions = {}) {
  shortenStackTraces();
  installVirtualClock();
  // Reanimated's queues would stay blocked in later tests if their scheduled frame never ran.
  registerCleanup(() => jest.advanceTimersByTimeAsync(FINAL_FRAMES_MS));
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home, createSimulatedQrScanner(home.conditions));
  await prepareHome?.(home, phone);

  const initialRoute = getInitialRoute(routeOptions);
  const removeRouteStub = initialRoute && stubInitialRoute(initialRoute);
  const createAppRuntime = jest.spyOn(appRuntime, 'createAppRuntime');
  let renderedApp = render(<App platform={phone.platform} />);
  registerCleanup(() => renderedApp.unmount());

  /** Keeps the database, the keychain and the file cache, and starts on the app's own first screen. */
  function restartApp() {
    renderedApp.unmount();
    removeRouteStub?.();
    renderedApp = render(<App platform={phone.platform} />);
  }

  function getRuntime() {
    return createAppRuntime.mock.results.at(-1)?.value as Promise<appRuntime.AppRuntime>;
  }

  return { home, phone, simulatedBox: home.pc, user: userEvent.setup(), restartApp, getRuntime };
}

/** Renders the app with the PC paired as "Living room", and waits until the active box is online. */
export async function renderPairedApp({ prepareHome, ...routeOptions }: RenderOptions = {}) {
  const app = await renderApp({
    ...routeOptions,
    async prepareHome(home, phone) {
      await seedPairedBox(phone, home.pc, 'Living room');
      await prepareHome?.(home, phone);
    },
  });
  const { boxesStore, telemetryStore } = await app.getRuntime();
  const activeBoxId = String(boxesStore.getState().activeBoxId);
  await waitFor(() =>
    expect(telemetryStore.getState().liveStates[activeBoxId]?.status).toBe('online'),
  );
  return app;
}
