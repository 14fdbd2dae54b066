import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import '@armrest/mobile/src/locales/i18n';
import { createAppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { getPairedBox } from '@armrest/mobile/src/runtime/boxLookup';
import type { PlaySequence } from '@armrest/mobile/src/services/play/play.types';
import type { LaunchTarget } from '@armrest/mobile/src/types/game.types';
import { registerCleanup } from '../cleanup';
import { createTestHome } from '../createTestHome';
import { installVirtualClock } from '../virtualClock';
import { createTestPhone, seedPairedBox } from './seedPhone';
import { seedPairedTv } from './seedTv';

export const GAME = {
  kind: 'game',
  name: 'Tidewalker',
  appId: getSimulatedAppId('Tidewalker'),
  coverUrl: null,
} as const;

interface Options {
  /** The TV that is linked to the box, if any. */
  tvName?: 'webOsTv' | 'googleTv' | 'tizenTv';
  linkedInputId?: string | null;
}

/** Starts the app's runtime without screens, on a virtual clock, and polls its paired PC once. */
export async function startPlayRuntime({ tvName, linkedInputId = 'HDMI_2' }: Options = {}) {
  installVirtualClock();
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, home.pc, 'Living room');
  const tv = tvName && (await home[tvName].start());
  if (tv) await seedPairedTv(phone, tv, linkedInputId);

  const runtime = await createAppRuntime(phone.platform);
  const { tvsStore, phoneStore, playStore, playController } = runtime;
  const { client } = getPairedBox(runtime, boxId);
  const [tvClient] = Object.values(tvsStore.getState().tvClients);
  registerCleanup(client.closeConnections);
  await runtime.pollBox(boxId);

  /** Connects the TV first, as the Games screen does. */
  function playTarget(target: LaunchTarget = GAME) {
    if (tvClient) registerCleanup(tvsStore.getState().retainClient(tvClient));
    registerCleanup(() => playController.closeSequence());
    return playController.playTarget({ boxId, target });
  }

  /** A second runtime on the same stored data, after its first poll. */
  async function restartApp() {
    const nextRuntime = await createAppRuntime(phone.platform);
    registerCleanup(getPairedBox(nextRuntime, boxId).client.closeConnections);
    await nextRuntime.pollBox(boxId);
    return nextRuntime;
  }

  function backgroundApp(durationMs: number): void {
    phoneStore.setState({ isInForeground: false });
    home.conditions.setState({ clockOffsetMs: durationMs });
    phoneStore.setState({ isInForeground: true });
  }

  let lastSequence: PlaySequence | null = null;
  playStore.subscribe(({ sequence }) => (lastSequence = sequence ?? lastSequence));
  return {
    ...runtime,
    boxId,
    pc: home.pc,
    tv,
    tvClient,
    client,
    playTarget,
    restartApp,
    backgroundApp,
    pollBox: () => runtime.pollBox(boxId),
    getLastSequence: () => lastSequence,
    getToast: () => runtime.toastStore.getState().toast,
  };
}
