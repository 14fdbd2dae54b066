import { createCallDeduplicator } from '@armrest/shared';
import type { AgentClient } from '../services/agent/agentClient.types';
import { waitForShutdownNotice } from '../services/agent/api/power.api';
import { hasLastPollSucceeded, isPollResultExpired } from '../services/polling/liveState';
import { findBox } from '../store/boxesStore';
import { canPhoneConnect } from '../store/phoneStore';
import { runBestEffort } from '../utils/runBestEffort';
import type { CoreRuntime } from './coreRuntime';

const startOrJoinWatch = createCallDeduplicator<AgentClient>();

/**
 * Records a sleep or a shutdown that this phone did not request. The watch ends when polling stops
 * or a request fails, so the caller repeats this call after each poll.
 */
export function watchShutdownNotice(runtime: CoreRuntime, boxId: string): void {
  const client = runtime.boxesStore.getState().agentClients[boxId];
  if (client) runBestEffort(startOrJoinWatch(client, () => receiveNotice(runtime, boxId, client)));
}

async function receiveNotice(runtime: CoreRuntime, boxId: string, client: AgentClient) {
  while (shouldWatch(runtime, boxId)) {
    const actionId = await waitForShutdownNotice(client);
    if (actionId === null) continue;
    const shutdown = { actionId, startedAtMs: runtime.platform.getTimeMs(), isComplete: false };
    runtime.telemetryStore.getState().updateLiveState(boxId, (state) => ({ ...state, shutdown }));
    return;
  }
}

function shouldWatch(runtime: CoreRuntime, boxId: string): boolean {
  const { platform, boxesStore, phoneStore, telemetryStore } = runtime;
  const box = findBox(boxesStore.getState(), boxId);
  const liveState = telemetryStore.getState().liveStates[boxId];
  if (!liveState || !box?.capabilities.includes('shutdown-notice')) return false;
  return (
    canPhoneConnect(phoneStore.getState()) &&
    hasLastPollSucceeded(liveState) &&
    !isPollResultExpired(liveState, platform.getTimeMs())
  );
}
