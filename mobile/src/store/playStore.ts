import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import type { AgentClient } from '../services/agent/agentClient.types';
import { launchIfReady, needsPreparation } from '../services/play/directLaunch';
import type { PlayContext } from '../services/play/play.types';
import { PlaySequence } from '../services/play/playSequence';
import type { Box } from '../types/box.types';
import type { LaunchTarget } from '../types/game.types';
import type { CoreRuntime } from '../runtime/coreRuntime';
import { canPhoneConnect } from './phoneStore';
import { findLinkedTv, type TvsState } from './tvsStore';
import { createWakeContext } from '../runtime/wakeContext';
import type { WakeSender } from '../services/wake/wake.service';

interface PlayRequest {
  box: Box;
  agentClient: AgentClient;
  target: LaunchTarget;
  /** Called when the allowlist refuses `target` at the end of a sequence. */
  onNotAllowed: (error: unknown) => void;
}

interface PlayState {
  /** The sequence that the step sheet shows. */
  sequence: PlaySequence | null;
  /** Launches at once when everything is on, and rejects if that fails. Else starts a sequence. */
  playTarget: (request: PlayRequest) => Promise<'launched' | 'preparing'>;
  closeSequence: () => void;
}

export function createPlayStore(
  core: CoreRuntime,
  tvsStore: StoreApi<TvsState>,
  sendWakeOnLan: WakeSender,
): StoreApi<PlayState> {
  const { showToast, hideToast } = core.toastStore.getState();

  const store = createStore<PlayState>((set, get) => ({
    sequence: null,

    async playTarget(request) {
      // The second tap of a double tap can arrive before the sheet covers the grid.
      if (get().sequence) return 'preparing';
      const context = createPlayContext(request);
      if (!needsPreparation(context)) {
        showLaunchToast(request.target);
        if (await launchIfReady(context)) return 'launched';
      }
      hideToast();
      const sequence = new PlaySequence(context, (allowlistError) => {
        set({ sequence: null });
        if (allowlistError) request.onNotAllowed(allowlistError);
        else showLaunchToast(request.target);
      });
      get().sequence?.cancelSequence();
      set({ sequence });
      if (canPhoneConnect(core.phoneStore.getState())) void sequence.runRemainingSteps();
      else sequence.interruptStep();
      return 'preparing';
    },

    closeSequence() {
      get().sequence?.cancelSequence();
      set({ sequence: null });
    },
  }));

  function createPlayContext({ box, agentClient, target }: PlayRequest): PlayContext {
    const tv = findLinkedTv(tvsStore.getState(), box.id);
    const client = tv && tvsStore.getState().tvClients[tv.id];
    return {
      target,
      agentClient,
      tv: client ? { ...tv, client } : null,
      wakeContext: createWakeContext(core, sendWakeOnLan, box),
      getLiveState: () => core.telemetryStore.getState().liveStates[box.id],
    };
  }

  function showLaunchToast({ kind, name }: LaunchTarget): void {
    showToast('launch', t(`games.launch.started.${kind}`, { name }));
  }

  core.phoneStore.subscribe((phoneState) => {
    if (!canPhoneConnect(phoneState)) store.getState().sequence?.interruptStep();
  });
  return store;
}
