import { AgentError, hasErrorCode } from '../services/agent/agentError';
import type { AgentTarget } from '../services/agent/agentSocket';
import { listSimilarBoxes } from '../services/boxes/similarBoxes';
import { pairWithAgent } from '../services/pairing/pairing.service';
import { revokeToken } from '../services/pairing/tokenRevocation';
import { findBoxByKey } from '../store/boxesStore';
import { findAttemptLimit } from '../store/pinAttemptsStore';
import type { Box, PairedAgent } from '../types/box.types';
import type { AppRuntime } from './appRuntime';

type PairingRuntime = Pick<AppRuntime, 'platform' | 'boxesStore' | 'pinAttemptsStore'>;

export interface PairingRequest {
  target: AgentTarget;
  pin: string;
  /** The saved box whose Pair again opened the screen. */
  expectedBoxId?: string;
  /** Asks the user which of `boxes` the agent runs on. Resolves to undefined for a new box. */
  chooseBoxId: (boxes: Box[]) => Promise<string | undefined>;
  signal: AbortSignal;
}

/**
 * Pairs and saves the box. Rejects as `cancelled`, with nothing saved, when `signal` aborts, and
 * before a last attempt that the user has not been warned of.
 */
export async function pairBox(runtime: PairingRuntime, request: PairingRequest) {
  const { platform, boxesStore } = runtime;
  const pairedAgent = await submitPin(runtime, request);
  const reinstalledBoxId = await identifyReinstalledBox(runtime, pairedAgent, request);
  if (!request.signal.aborted) {
    return boxesStore.getState().savePairedAgent(pairedAgent, reinstalledBoxId);
  }

  await revokeToken(platform, pairedAgent, pairedAgent.token);
  throw new AgentError('cancelled', `Pairing was aborted: ip=${request.target.ip}`);
}

/** Only a key proves which box an agent runs on, so the user decides about an unknown key. */
async function identifyReinstalledBox(
  { boxesStore }: PairingRuntime,
  pairedAgent: PairedAgent,
  { expectedBoxId, chooseBoxId, signal }: PairingRequest,
): Promise<string | undefined> {
  const state = boxesStore.getState();
  if (signal.aborted || findBoxByKey(state, pairedAgent.certFingerprint)) return undefined;
  const similarBoxes = listSimilarBoxes(state.boxes, pairedAgent, expectedBoxId);
  return similarBoxes.length > 0 ? chooseBoxId(similarBoxes) : undefined;
}

/** Keeps the agent's attempt limit in the store up to date. */
async function submitPin(
  { platform, pinAttemptsStore }: PairingRuntime,
  { target, pin, signal }: PairingRequest,
): Promise<PairedAgent> {
  const { setAttemptLimit } = pinAttemptsStore.getState();
  const hasShownWarning = findAttemptLimit(pinAttemptsStore.getState(), target)?.isLastAttempt;
  let remainingAttemptCount: number | undefined;

  function checkAttempt(reportedCount: number | undefined): void {
    remainingAttemptCount = reportedCount;
    const needsWarning = reportedCount === 1 && !hasShownWarning;
    setAttemptLimit(target, { isLastAttempt: needsWarning });
    if (needsWarning || signal.aborted) {
      throw new AgentError(
        'cancelled',
        `PIN was not submitted: needsWarning=${String(needsWarning)}`,
      );
    }
  }

  try {
    return await pairWithAgent(platform, target, pin, checkAttempt);
  } catch (error) {
    if (!hasErrorCode(error, 'incorrect_pin') && !hasErrorCode(error, 'pairing_locked'))
      throw error;

    const { message, retryAfterS } = error;
    if (retryAfterS !== undefined) {
      setAttemptLimit(target, {
        lock: { startedAtMs: platform.getTimeMs(), durationS: retryAfterS },
      });
      throw new AgentError('pairing_locked', message, retryAfterS);
    }
    if (remainingAttemptCount === 1) throw new AgentError('pairing_disabled', message);
    setAttemptLimit(target, { isLastAttempt: remainingAttemptCount === 2 });
    throw error;
  }
}
