import { pollUntil, TimeoutError, type SteamStatus } from '@armrest/shared';
import { t } from 'i18next';
import { describeTvError } from '../tv/describeTvError';
import { hasErrorCode } from '../agent/agentError';
import { fetchSteamStatus } from '../agent/api/games.api';
import { describeLaunchError, requestLaunch } from '../games/launch.service';
import { checkLinkedInput } from '../tv/linkedInput';
import { canControlTv } from '../tv/tvStatus';
import { describeWakeError, wakeBox } from '../wake/wake.service';
import type { PlayContext, PlayStep, PlayStepId, PlayStepOutcome, PlayTv } from './play.types';
import { isTvReady, shouldWaitForSteam } from './playRules';

const RETRY_INTERVAL_MS = 1000;
const INPUT_TIMEOUT_MS = 10_000;
const STEAM_TIMEOUT_MS = 60_000;

/** The TV comes first, because a box that wakes before its TV often stays black. */
export function createPlaySteps(context: PlayContext): PlayStep[] {
  const { tv, wakeContext, agentClient, target } = context;
  return [
    ...(tv ? createTvSteps(tv) : []),
    { id: 'box', runStep: (signal) => wakeBox(wakeContext, signal).then(() => 'done') },
    { id: 'steam', runStep: (signal) => waitForSteam(context, signal) },
    { id: 'launch', runStep: () => requestLaunch(agentClient, target).then(() => 'done') },
  ];
}

function createTvSteps(tv: PlayTv): PlayStep[] {
  const { linkedInputId } = tv;
  const powerStep: PlayStep = { id: 'tvPower', runStep: (signal) => ensureTvIsOn(tv, signal) };
  if (linkedInputId === null) return [powerStep];
  return [
    powerStep,
    { id: 'tvInput', runStep: (signal) => selectInput(tv, linkedInputId, signal) },
  ];
}

async function ensureTvIsOn({ client }: PlayTv, signal: AbortSignal): Promise<PlayStepOutcome> {
  if (!canControlTv(client.getState())) await client.setPower(true, signal);
  return 'done';
}

async function selectInput(
  tv: PlayTv,
  inputId: string,
  signal: AbortSignal,
): Promise<PlayStepOutcome> {
  const isShowingBox = () => checkLinkedInput(tv, tv.client.getState()) === 'showing';

  // A TV that has just turned on refuses commands for some seconds, so a rejected command is retried.
  async function attemptSelection(): Promise<boolean> {
    if (isShowingBox()) return true;
    try {
      await tv.client.setInput(inputId);
    } catch {
      return false;
    }
    return isTvReady(tv, tv.client.getState());
  }

  if (
    await pollUntil(attemptSelection, {
      timeoutMs: INPUT_TIMEOUT_MS,
      intervalMs: RETRY_INTERVAL_MS,
      signal,
    })
  ) {
    return isShowingBox() ? 'done' : 'unconfirmed';
  }
  throw new TimeoutError(`TV did not switch: inputId=${inputId} timeoutMs=${INPUT_TIMEOUT_MS}`);
}

/** Resolves to null when the box does not answer, or when Steam is still to start. */
export async function probeSteam(context: PlayContext): Promise<SteamStatus | null> {
  try {
    const status = await fetchSteamStatus(context.agentClient);
    return shouldWaitForSteam(status, context.getLiveState()?.telemetry?.session) ? null : status;
  } catch (error) {
    if (hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'no_response')) return null;
    throw error;
  }
}

async function waitForSteam(context: PlayContext, signal: AbortSignal): Promise<PlayStepOutcome> {
  let outcome: PlayStepOutcome = 'unnecessary';

  async function checkSteam(): Promise<boolean> {
    const status = await probeSteam(context);
    if (status?.isRunning) outcome = 'done';
    return status !== null;
  }

  if (
    await pollUntil(checkSteam, {
      timeoutMs: STEAM_TIMEOUT_MS,
      intervalMs: RETRY_INTERVAL_MS,
      signal,
    })
  )
    return outcome;
  throw new TimeoutError(`Steam did not start: timeoutMs=${STEAM_TIMEOUT_MS}`);
}

export function describeStepError(
  { tv, target }: PlayContext,
  stepId: PlayStepId,
  error: unknown,
): string {
  if (stepId === 'tvPower' && tv) return describeTvError(error, tv.kind);
  if (stepId === 'tvInput') return t('play.errors.inputTimeout');
  if (stepId === 'box') return describeWakeError(error);
  if (error instanceof TimeoutError) return t('play.errors.steamTimeout');
  return describeLaunchError(error, target);
}
