import type { ActionId, ActionOutcome, RollbackRequest } from '@armrest/shared';
import { runPowerAction } from '../services/actions/powerAction';
import { runRollback } from '../services/actions/rollbackAction';
import { runAction } from '../services/agent/api/actions.api';
import { applyAction } from '../services/polling/liveState';
import { getShutdownActionId } from '../services/polling/shutdown';
import { canPhoneConnect } from '../store/phoneStore';
import type { RecentAction } from '../types/action.types';
import { getPairedBox } from './boxLookup';
import type { CoreRuntime } from './coreRuntime';

/** Sends an action once, and records its progress in the box's live state. */
export async function runBoxAction(
  runtime: CoreRuntime,
  boxId: string,
  actionId: ActionId,
  body?: RollbackRequest,
): Promise<ActionOutcome> {
  const { updateLiveState } = runtime.telemetryStore.getState();
  const sentAtMs = runtime.platform.getTimeMs();

  function recordStatus(status: RecentAction['status'], error: unknown = null): void {
    updateLiveState(boxId, (state) =>
      applyAction(state, { id: actionId, status, error, sentAtMs }),
    );
  }

  recordStatus('pending');
  try {
    const outcome = await sendAction(runtime, boxId, actionId, body);
    recordStatus('success');
    return outcome;
  } catch (error) {
    recordStatus('error', error);
    throw error;
  }
}

/** The agent confirms an action's effect, except for a shutdown, which only the phone can observe. */
async function sendAction(
  runtime: CoreRuntime,
  boxId: string,
  actionId: ActionId,
  body?: RollbackRequest,
): Promise<ActionOutcome> {
  const { client } = getPairedBox(runtime, boxId);
  if (!getShutdownActionId(actionId)) return runAction(client, actionId, body);

  const abortController = new AbortController();
  const unsubscribe = runtime.phoneStore.subscribe((phoneState) => {
    if (!canPhoneConnect(phoneState)) abortController.abort();
  });
  const { signal } = abortController;
  const outcome =
    actionId === 'roll-back-os'
      ? runRollback(client, signal, body)
      : runPowerAction(client, actionId, signal);
  return outcome.finally(unsubscribe);
}
