import { t } from 'i18next';
import type { PlayTv } from '../services/play/play.types';
import { raceWithAbort } from '../services/tv/cancellation';
import { describeTvError } from '../services/tv/describeTvError';
import { checkLinkedInput } from '../services/tv/linkedInput';
import type { Tv, TvState } from '../services/tv/tv.types';
import { canControlTv, isShowingPicture } from '../services/tv/tvStatus';
import type { DeviceRuntime } from './deviceRuntime';
import { runWhileConnected } from './phoneConnectivity';

export interface PowerRequest {
  sendRequest: () => Promise<unknown>;
  /** True for a sleep timer, after whose request the box is still on. */
  isDeferred?: boolean;
}

/**
 * Why `tv` may be turned off with its box, or null when it is off or shows another input. Only an
 * LG TV reports its input.
 */
export function getTvPowerOffReason(
  tv: Tv,
  state: TvState,
): 'showingBox' | 'behindAdapter' | 'inputUnknown' | null {
  const input = checkLinkedInput(tv, state);
  if (!canControlTv(state) || input === 'not_showing') return null;
  if (input === 'showing') return 'showingBox';
  if (tv.adapterBoxId !== null) return 'behindAdapter';
  return isShowingPicture(state) ? 'inputUnknown' : null;
}

/** Rejects with the error of `sendRequest`, and then leaves the TV on unless it was turned off first. */
export async function sendWithTvPowerOff(
  runtime: DeviceRuntime,
  tv: PlayTv,
  { sendRequest, isDeferred = false }: PowerRequest,
): Promise<void> {
  // The sheet's own lease ends when it closes, which is before the request has finished.
  const releaseClient = runtime.tvsStore.getState().retainClient(tv.client);
  try {
    // Only a box that is still awake can reach the TV behind its adapter.
    if (tv.adapterBoxId !== null && !isDeferred) {
      await sendAfterTvPowerOff(runtime, tv, sendRequest);
    } else {
      await sendRequest();
      await turnOffTv(runtime, tv);
    }
  } finally {
    releaseClient();
  }
}

/**
 * Leaving the app during the TV's step cancels the request. Timers stop in the background, so the
 * request would otherwise be sent when the app is next opened, which can be hours later.
 */
async function sendAfterTvPowerOff(
  runtime: DeviceRuntime,
  tv: PlayTv,
  sendRequest: PowerRequest['sendRequest'],
): Promise<void> {
  if ((await turnOffTv(runtime, tv)) === 'completed') await sendRequest();
  else runtime.toastStore.getState().showToast('error', t('wake.tvOff.interrupted'));
}

/** Shows a failure of the TV as a toast, and never rejects. */
async function turnOffTv(
  { phoneStore, toastStore }: DeviceRuntime,
  tv: PlayTv,
): Promise<'completed' | 'interrupted'> {
  // The user can have selected another input while the box was shutting down.
  if (getTvPowerOffReason(tv, tv.client.getState()) === null) return 'completed';
  try {
    return await runWhileConnected(phoneStore, (signal) =>
      raceWithAbort(tv.client.setPower(false), signal),
    );
  } catch (error) {
    const cause = describeTvError(error, tv.kind);
    toastStore.getState().showToast('error', t('wake.tvOff.failed', { cause }));
    return 'completed';
  }
}
