import type { ActionId, ActionOutcome } from '@armrest/shared';
import { runAction } from '../services/agent/api/actions.api';
import { applyAction } from '../services/polling/liveState';
import type { RecentAction } from '../types/action.types';
import { getPairedBox } from './boxLookup';
import type { CoreRuntime } from './coreRuntime';

/** Sends an action once, and records its progress in the box's live state. */
export async function runBoxAction(
  runtime: CoreRuntime,
  boxId: string,
  actionId: ActionId,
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
    const outcome = await runAction(getPairedBox(runtime, boxId).client, actionId);
    recordStatus('success');
    return outcome;
  } catch (error) {
    recordStatus('error', error);
    throw error;
  }
}
