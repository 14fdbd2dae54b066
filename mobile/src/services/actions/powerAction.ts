import {
  pollUntil,
  type ActionId,
  type ActionOutcome,
  type Inhibitor,
  type RollbackRequest,
} from '@armrest/shared';
import type { AgentClient } from '../agent/agentClient.types';
import { AgentError, hasErrorCode, isConnectionError } from '../agent/agentError';
import { fetchPowerStatus, runAction } from '../agent/api/actions.api';
import { getShutdownActionId } from '../polling/shutdown';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 2000;
const PROBE_INTERVAL_MS = 250;
// A single failed probe can be packet loss.
const MIN_FAILED_PROBE_COUNT = 2;

/** The box kept running after a request to sleep, reboot or power off. */
export class BoxStillOnError extends AgentError {
  constructor(
    actionId: ActionId,
    readonly inhibitors: Inhibitor[] = [],
  ) {
    super('command_failed', `Box is still on: actionId=${actionId}`);
  }
}

/** The box accepted the request, and the phone disconnected before the box went down. */
export class UnconfirmedShutdownError extends AgentError {
  constructor(actionId: ActionId) {
    super('cancelled', `Shutdown was not confirmed: actionId=${actionId}`);
  }
}

/**
 * Sends a power action, and resolves once the box has stopped responding. `signal` must abort when
 * the phone can no longer connect, because a missing response then does not show the box's state.
 */
export async function runPowerAction(
  client: AgentClient,
  actionId: ActionId,
  signal: AbortSignal,
  body?: RollbackRequest,
): Promise<ActionOutcome> {
  const outcome = await sendPowerRequest(client, actionId, body);
  if (outcome === 'unchanged') return outcome;
  const isReboot = getShutdownActionId(actionId) === 'reboot';
  let failedProbeCount = 0;

  async function hasShutDown(): Promise<boolean> {
    const agentState = await probeAgent(client, actionId);
    failedProbeCount = agentState === 'unreachable' ? failedProbeCount + 1 : 0;
    if (agentState === 'restarted' && !isReboot) throw new BoxStillOnError(actionId);
    return agentState === 'restarted' || failedProbeCount >= MIN_FAILED_PROBE_COUNT;
  }

  const isConfirmed = await pollUntil(() => signal.aborted || hasShutDown(), {
    timeoutMs: SHUTDOWN_TIMEOUT_MS,
    intervalMs: PROBE_INTERVAL_MS,
  });
  if (signal.aborted) throw new UnconfirmedShutdownError(actionId);
  if (!isConfirmed) throw new BoxStillOnError(actionId);
  return outcome;
}

async function sendPowerRequest(
  client: AgentClient,
  actionId: ActionId,
  body?: RollbackRequest,
): Promise<ActionOutcome> {
  try {
    return await runAction(client, actionId, body);
  } catch (error) {
    if (!hasErrorCode(error, 'command_failed')) throw error;
    const powerStatus = await fetchPowerStatus(client).catch(() => null);
    const lastRequest = powerStatus?.lastRequest;
    // A rollback can fail before its reboot, and `lastRequest` then describes an earlier action.
    const isSameAction = lastRequest?.actionId === getShutdownActionId(actionId);
    throw new BoxStillOnError(actionId, isSameAction ? lastRequest.inhibitors : []);
  }
}

/** Throws a `BoxStillOnError` when the agent reports that its command has failed. */
async function probeAgent(
  client: AgentClient,
  actionId: ActionId,
): Promise<'running' | 'restarted' | 'unreachable'> {
  try {
    const { lastRequest } = await fetchPowerStatus(client, PROBE_TIMEOUT_MS);
    if (lastRequest?.hasFailed) throw new BoxStillOnError(actionId, lastRequest.inhibitors);
    return lastRequest ? 'running' : 'restarted';
  } catch (error) {
    // Agent 1.1.0 lacks the route, and its error response still shows that it runs.
    if (hasErrorCode(error, 'not_found')) return 'running';
    if (hasErrorCode(error, 'cancelled')) throw new UnconfirmedShutdownError(actionId);
    if (isConnectionError(error)) return 'unreachable';
    throw error;
  }
}
