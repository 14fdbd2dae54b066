import { pollUntil, TimeoutError } from '@armrest/shared';
import { checkLinkedInput } from '../tv/linkedInput';
import { isShowingPicture } from '../tv/tvStatus';
import type { PlayStepOutcome, PlayTv } from './play.types';
import { isTvReady } from './playRules';

const INPUT_POLL_OPTIONS = { timeoutMs: 10_000, intervalMs: 1000 };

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
  const isShowingBox = () => checkLinkedInput(tv, client.getState()) === 'showing';

  // A TV that has just turned on rejects commands for some seconds, so a rejection is retried.
  const attemptSelection = () =>
    isShowingBox() ||
    client.setInput(linkedInputId).then(
      () => isTvReady(tv, client.getState()),
      () => false,
    );

  if (await pollUntil(attemptSelection, { ...INPUT_POLL_OPTIONS, signal })) {
    return isShowingBox() ? 'done' : 'unconfirmed';
  }
  const details = `inputId=${linkedInputId} timeoutMs=${INPUT_POLL_OPTIONS.timeoutMs}`;
  throw new TimeoutError(`TV did not switch its input: ${details}`);
}
