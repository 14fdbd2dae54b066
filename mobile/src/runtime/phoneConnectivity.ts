import type { StoreApi } from 'zustand';
import { canPhoneConnect, type PhoneState } from '../store/phoneStore';

/** Resolves once the app is in the foreground on a local network. */
export function waitForConnectivity(phoneStore: StoreApi<PhoneState>): Promise<void> {
  if (canPhoneConnect(phoneStore.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = phoneStore.subscribe((state) => {
      if (!canPhoneConnect(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Aborts `runOperation` when the app goes to the background or the phone leaves the network. */
export async function runWhileConnected(
  phoneStore: StoreApi<PhoneState>,
  runOperation: (signal: AbortSignal) => Promise<unknown>,
): Promise<'completed' | 'interrupted'> {
  const abortController = new AbortController();
  const unsubscribe = phoneStore.subscribe((state) => {
    if (!canPhoneConnect(state)) abortController.abort();
  });
  try {
    await runOperation(abortController.signal);
    return 'completed';
  } catch (error) {
    if (abortController.signal.aborted) return 'interrupted';
    throw error;
  } finally {
    unsubscribe();
  }
}
