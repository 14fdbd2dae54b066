import { pollUntil, TimeoutError } from '@armrest/shared';
import { raceWithAbort } from '../tv/cancellation';
import { checkLinkedInput } from '../tv/linkedInput';
import type { TvState } from '../tv/tv.types';
import { isShowingPicture } from '../tv/tvStatus';
import type { PlayStepOutcome, PlayTv } from './play.types';
import { isTvReady } from './playRules';

const INPUT_POLL_OPTIONS = { timeoutMs: 10_000, intervalMs: 1000 };

/** Connects without waking the TV. */
export function readTvState({ client }: PlayTv, signal: AbortSignal): Promise<TvState> {
  return raceWithAbort(client.connect(), signal, 'readTvState');
}

export function isShowingBox(tv: PlayTv): boolean {
  return checkLinkedInput(tv, tv.client.getState()) === 'showing';
}

export async function ensureTvIsOn(
  { client }: PlayTv,
  signal: AbortSignal,
): Promise<PlayStepOutcome> {
  if (!isShowingPicture(client.getState())) await client.setPower(true, signal);
  return 'done';
}

export async function selectLinkedInput(tv: PlayTv, signal: AbortSignal): Promise<PlayStepOutcome> {
  const { client, linkedInputId } = tv;
  if (!client.features.canSelectInput) return 'manual';
  if (linkedInputId === null) return 'unnecessary';

  // A TV that has just turned on rejects commands for some seconds, so a rejection is retried.
  const attemptSelection = () =>
    isShowingBox(tv) ||
    client.setInput(linkedInputId).then(
      () => isTvReady(tv, client.getState()),
      () => false,
    );

  if (await pollUntil(attemptSelection, { ...INPUT_POLL_OPTIONS, signal })) {
    return isShowingBox(tv) ? 'done' : 'unconfirmed';
  }
  const details = `inputId=${linkedInputId} timeoutMs=${INPUT_POLL_OPTIONS.timeoutMs}`;
  throw new TimeoutError(`TV did not switch its input: ${details}`);
}
