import { t } from 'i18next';
import type { PlayTv } from '../services/play/play.types';
import { raceWithAbort } from '../services/tv/cancellation';
import { describeTvError } from '../services/tv/describeTvError';
import { checkLinkedInput } from '../services/tv/linkedInput';
import type { Tv, TvState } from '../services/tv/tv.types';
import { canControlTv, isShowingPicture } from '../services/tv/tvStatus';
import type { AppRuntime } from './appRuntime';
import { runWhileConnected } from './phoneConnectivity';

type PowerOffResult =
  { status: 'completed' | 'interrupted' } | { status: 'failed'; errorMessage: string };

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
  runtime: AppRuntime,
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
      await sendBeforeTvPowerOff(runtime, tv, sendRequest);
    }
  } finally {
    releaseClient();
  }
}

/** Leaving the app turns off the TV at once, because nothing can wait for the box after that. */
async function sendBeforeTvPowerOff(
  runtime: AppRuntime,
  tv: PlayTv,
  sendRequest: PowerRequest['sendRequest'],
): Promise<void> {
  const requestStatus = await runWhileConnected(runtime.phoneStore, (signal) =>
    raceWithAbort(sendRequest(), signal, 'sendRequest'),
  );
  // The user has tapped a game during the shutdown, and that sequence has already checked the TV.
  if (runtime.playStore.getState().sequence?.boxId === tv.linkedBoxId) return;
  const result = await turnOffLinkedTv(runtime, tv);
  // In the background the TV's reports do not arrive, so the result is unknown.
  if (requestStatus === 'completed') showTvFailure(runtime, result);
}

/**
 * Leaving the app during the TV's step cancels the request. Timers stop in the background, so the
 * request would otherwise be sent when the app is next opened, which can be hours later.
 */
async function sendAfterTvPowerOff(
  runtime: AppRuntime,
  tv: PlayTv,
  sendRequest: PowerRequest['sendRequest'],
): Promise<void> {
  const result = await turnOffLinkedTv(runtime, tv);
  if (result.status === 'interrupted') {
    runtime.toastStore.getState().showToast('error', t('wake.tvOff.interrupted'));
    return;
  }
  await sendRequest();
  // The success toast of `sendRequest` would replace an earlier toast.
  showTvFailure(runtime, result);
}

function showTvFailure({ toastStore }: AppRuntime, result: PowerOffResult): void {
  if (result.status === 'failed') toastStore.getState().showToast('error', result.errorMessage);
}

/** The user can have selected another input while the box was shutting down. */
async function turnOffLinkedTv(runtime: AppRuntime, tv: PlayTv): Promise<PowerOffResult> {
  if (getTvPowerOffReason(tv, tv.client.getState()) === null) return { status: 'completed' };
  return turnOffTv(runtime, tv);
}

/** Runs Remote's power key. The request outlasts its screen, and never rejects. */
export async function requestTvPowerOff(runtime: AppRuntime, tv: PlayTv): Promise<void> {
  const releaseClient = runtime.tvsStore.getState().retainClient(tv.client);
  showTvFailure(runtime, await turnOffTv(runtime, tv));
  releaseClient();
}

/** Never rejects. */
async function turnOffTv(
  { phoneStore }: AppRuntime,
  { client, kind }: PlayTv,
): Promise<PowerOffResult> {
  try {
    const status = await runWhileConnected(phoneStore, (signal) => client.setPower(false, signal));
    return { status };
  } catch (error) {
    const cause = describeTvError(error, kind);
    return { status: 'failed', errorMessage: t('wake.tvOff.failed', { cause }) };
  }
}
