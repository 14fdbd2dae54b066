import { t } from 'i18next';
import type { StoreApi } from 'zustand';
import { hasAgentResponded } from '../services/polling/liveState';
import { describeTvError } from '../services/tv/describeTvError';
import type { Tv, TvClient } from '../services/tv/tv.types';
import { isShowingPicture } from '../services/tv/tvStatus';
import { describeWakeError } from '../services/wake/wake.service';
import type { WakeState } from '../store/wakeStore';
import type { Box } from '../types/box.types';
import type { DeviceRuntime } from './deviceRuntime';
import { runWhileConnected, waitForConnectivity } from './phoneConnectivity';
import { probeBox, wakeBox } from './wakeBox';

// An older attempt is not resumed, so that no device turns on when the app is opened hours later.
const MAX_RESUME_AGE_MS = 60_000;

interface WakeOperation {
  deviceId: string;
  wakeDevice: (signal: AbortSignal) => Promise<unknown>;
  /** Resolves to whether the device is on, without waking it. */
  probeDevice: () => Promise<boolean>;
  successMessage: string;
  describeFailure: (error: unknown) => string;
}

/** Neither function rejects, and a call during an attempt for the same device does nothing. */
interface WakeController {
  startBoxWake: (box: Box) => Promise<void>;
  startTvWake: (tv: Tv, client: TvClient) => Promise<void>;
}

/** Runs Wake and a TV's Turn on. An attempt outlasts its screen and always ends with a result. */
export function createWakeController(
  runtime: DeviceRuntime,
  wakeStore: StoreApi<WakeState>,
): WakeController {
  const { platform, phoneStore, telemetryStore, toastStore, tvsStore } = runtime;
  const { setAttempt, removeAttempt, clearFailure } = wakeStore.getState();

  /** Resolves to false when the device is still off after a long interruption. */
  async function wakeAcrossInterruptions(operation: WakeOperation): Promise<boolean> {
    const startedAtMs = platform.getTimeMs();
    setAttempt(operation.deviceId, { status: 'waking', startedAtMs });
    if ((await runWhileConnected(phoneStore, operation.wakeDevice)) === 'completed') return true;

    await waitForConnectivity(phoneStore);
    const canResume = Math.abs(platform.getTimeMs() - startedAtMs) < MAX_RESUME_AGE_MS;
    return canResume ? wakeAcrossInterruptions(operation) : operation.probeDevice();
  }

  async function runAttempt(operation: WakeOperation): Promise<void> {
    const { deviceId, successMessage, describeFailure } = operation;
    if (wakeStore.getState().attempts[deviceId]?.status === 'waking') return;
    try {
      if (await wakeAcrossInterruptions(operation)) {
        removeAttempt(deviceId);
        toastStore.getState().showToast('success', successMessage);
      } else {
        setAttempt(deviceId, { status: 'failed', errorMessage: t('wake.errors.interrupted') });
      }
    } catch (error) {
      setAttempt(deviceId, { status: 'failed', errorMessage: describeFailure(error) });
    }
  }

  function runWithTvLease<T>(client: TvClient, runOperation: () => Promise<T>): Promise<T> {
    const releaseClient = tvsStore.getState().retainClient(client);
    return runOperation().finally(releaseClient);
  }

  telemetryStore.subscribe(({ liveStates }) => {
    for (const deviceId of Object.keys(wakeStore.getState().attempts)) {
      if (hasAgentResponded(liveStates[deviceId])) clearFailure(deviceId);
    }
  });

  return {
    startBoxWake: ({ id, name }) =>
      runAttempt({
        deviceId: id,
        wakeDevice: (signal) => wakeBox(runtime, id, signal),
        probeDevice: () => probeBox(runtime, id),
        successMessage: t('wake.awake', { name }),
        describeFailure: describeWakeError,
      }),

    startTvWake: ({ id, name, kind }, client) =>
      runAttempt({
        deviceId: id,
        wakeDevice: (signal) => runWithTvLease(client, () => client.setPower(true, signal)),
        probeDevice: () => runWithTvLease(client, client.connect).then(isShowingPicture),
        successMessage: t('wake.tvOn', { name }),
        describeFailure: (error) => describeTvError(error, kind),
      }),
  };
}
