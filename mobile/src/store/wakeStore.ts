import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { wakeBox } from '../services/wake/wake.service';
import { hasLastPollSucceeded } from '../services/wake/wakeRules';
import type { Box } from '../types/box.types';
import { omitKey } from '../utils/omitKey';
import type { CoreRuntime } from '../runtime/coreRuntime';
import { canPhoneConnect } from './phoneStore';
import { createWakeContext } from '../runtime/wakeContext';
import type { WakeSender } from '../services/wake/wake.service';

type WakeAttempt =
  | { status: 'waking'; startedAtMs: number; abortController: AbortController }
  | { status: 'failed'; error: unknown };

interface WakeState {
  /** By box id. A failed attempt stays until its box answers. */
  attempts: Record<string, WakeAttempt>;
  /** Never rejects. Does nothing while the box is being woken. */
  startWake: (box: Box) => Promise<void>;
}

export function createWakeStore(core: CoreRuntime, sendWakeOnLan: WakeSender): StoreApi<WakeState> {
  const store = createStore<WakeState>((_set, get) => ({
    attempts: {},

    async startWake(box) {
      if (get().attempts[box.id]?.status === 'waking') return;
      const abortController = new AbortController();
      const startedAtMs = core.platform.getTimeMs();
      setAttempt(box.id, { status: 'waking', startedAtMs, abortController });
      try {
        await wakeBox(createWakeContext(core, sendWakeOnLan, box), abortController.signal);
        removeAttempt(box.id);
        core.toastStore.getState().showToast('success', t('wake.awake', { name: box.name }));
      } catch (error) {
        if (!abortController.signal.aborted) setAttempt(box.id, { status: 'failed', error });
      }
    },
  }));

  function setAttempt(boxId: string, attempt: WakeAttempt): void {
    store.setState(({ attempts }) => ({ attempts: { ...attempts, [boxId]: attempt } }));
  }

  function removeAttempt(boxId: string): void {
    const { attempts } = store.getState();
    const attempt = attempts[boxId];
    if (attempt?.status === 'waking') attempt.abortController.abort();
    store.setState({ attempts: omitKey(attempts, boxId) });
  }

  core.telemetryStore.subscribe(({ liveStates }) => {
    for (const [boxId, { status }] of Object.entries(store.getState().attempts)) {
      const isBoxDeleted = !(boxId in liveStates);
      const isFailureObsolete = status === 'failed' && hasLastPollSucceeded(liveStates[boxId]);
      if (isBoxDeleted || isFailureObsolete) removeAttempt(boxId);
    }
  });
  core.phoneStore.subscribe((phoneState) => {
    if (canPhoneConnect(phoneState)) return;
    for (const boxId of Object.keys(store.getState().attempts)) removeAttempt(boxId);
  });
  return store;
}
