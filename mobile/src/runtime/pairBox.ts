import { createAgentClient } from '../services/agent/agentClient';
import { AgentError, hasErrorCode } from '../services/agent/agentError';
import type { AgentTarget } from '../services/agent/agentSocket';
import { revokePairing } from '../services/agent/api/pairing.api';
import { pairWithAgent } from '../services/pairing/pairing.service';
import { findAttemptLimit } from '../store/pinAttemptsStore';
import type { PairedAgent } from '../types/box.types';
import type { AppRuntime } from './appRuntime';

type PairingRuntime = Pick<AppRuntime, 'platform' | 'boxesStore' | 'pinAttemptsStore'>;

export interface PairingRequest {
  target: AgentTarget;
  pin: string;
  /** The saved box whose Pair again opened the screen. */
  expectedBoxId?: string;
  signal: AbortSignal;
}

/**
 * Pairs and saves the box. Rejects as `cancelled`, with nothing saved, when `signal` aborts, and
 * before a last attempt that the user has not been warned of.
 */
export async function pairBox(runtime: PairingRuntime, request: PairingRequest) {
  const { platform, boxesStore } = runtime;
  const pairedAgent = await submitPin(runtime, request);
  if (!request.signal.aborted) {
    return boxesStore.getState().savePairedAgent(pairedAgent, request.expectedBoxId);
  }

  const { token } = pairedAgent;
  const client = createAgentClient({ platform, token, getEndpoint: () => pairedAgent });
  await revokePairing(client).finally(() => client.closeConnections());
  throw new AgentError('cancelled', `Pairing was aborted: ip=${request.target.ip}`);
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
