import { AgentError } from '../services/agent/agentError';
import type { WakeContext } from '../services/wake/wake.service';
import { getRemainingShutdownMs, hasLastPollSucceeded } from '../services/wake/wakeRules';
import type { Box } from '../types/box.types';
import type { CoreRuntime } from './coreRuntime';
import { listRecentActions } from './recentActions';
import type { WakeSender } from '../services/wake/wake.service';

export function createWakeContext(
  { pollBox, queryClient, telemetryStore }: CoreRuntime,
  sendWakePackets: WakeSender,
  box: Box,
): WakeContext {
  const getLiveState = () => telemetryStore.getState().liveStates[box.id];
  return {
    box,
    sendWakePackets,

    // A poll is the probe, so every screen shows the box as online when the wake ends.
    async probeBox() {
      await pollBox(box.id);
      if (getLiveState()?.status === 'revoked') {
        throw new AgentError('unauthorized', `Box has revoked this phone: boxId=${box.id}`);
      }
      return hasLastPollSucceeded(getLiveState());
    },

    getRemainingShutdownMs: () =>
      getRemainingShutdownMs(
        listRecentActions(queryClient, box.id),
        getLiveState()?.lastFailure?.atMs ?? 0,
        Date.now(),
      ),
  };
}
