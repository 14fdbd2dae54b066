import { t } from 'i18next';
import type { StoreApi } from 'zustand';
import { describeTvError } from '../services/tv/describeTvError';
import type { Tv, TvClient } from '../services/tv/tv.types';
import { isShowingPicture } from '../services/tv/tvStatus';
import { canResumeWake } from '../services/wake/wake.service';
import type { WakeState } from '../store/wakeStore';
import type { DeviceRuntime } from './deviceRuntime';
import { runWhileConnected, waitForConnectivity } from './phoneConnectivity';

/** Turns on a TV without its box. An attempt outlasts its screen and always ends with a result. */
export function createWakeController(
  { platform, phoneStore, toastStore, tvsStore }: DeviceRuntime,
  wakeStore: StoreApi<WakeState>,
) {
  const { setAttempt, removeAttempt } = wakeStore.getState();

  /** Resolves to false when the TV is still off after a long interruption. */
  async function wakeAcrossInterruptions(client: TvClient): Promise<boolean> {
    const startedAtMs = platform.getTimeMs();
    const result = await runWhileConnected(phoneStore, (signal) =>
      runWithTvLease(client, () => client.setPower(true, signal)),
    );
    if (result === 'completed') return true;

    await waitForConnectivity(phoneStore);
    if (canResumeWake(startedAtMs, platform.getTimeMs())) return wakeAcrossInterruptions(client);
    return isShowingPicture(await runWithTvLease(client, client.connect));
  }

  function runWithTvLease<T>(client: TvClient, runOperation: () => Promise<T>): Promise<T> {
    const releaseClient = tvsStore.getState().retainClient(client);
    return runOperation().finally(releaseClient);
  }

  /** Never rejects, and does nothing during an attempt for the same TV. */
  async function startTvWake({ id, name, kind }: Tv, client: TvClient): Promise<void> {
    if (wakeStore.getState().attempts[id]?.status === 'waking') return;
    setAttempt(id, { status: 'waking' });
    try {
      if (await wakeAcrossInterruptions(client)) {
        removeAttempt(id);
        toastStore.getState().showToast('success', t('power.ready', { name }));
      } else {
        setAttempt(id, { status: 'failed', errorMessage: t('wake.errors.interrupted') });
      }
    } catch (error) {
      setAttempt(id, { status: 'failed', errorMessage: describeTvError(error, kind) });
    }
  }

  return { startTvWake };
}
