import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  kind: 'success' | 'launch' | 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A visible `ToastSlot`. */
interface Slot {
  id: string;
  priority: number;
}

export interface ToastState {
  toast: Toast | null;
  /** The toast that the user opened in a sheet, where it has no timeout. */
  expandedToast: Toast | null;
  /** In ascending order of priority, then of registration. The last one shows the toast. */
  slots: Slot[];
  showToast: (kind: Toast['kind'], message: string, action?: Toast['action']) => void;
  hideToast: () => void;
  expandToast: () => void;
  closeExpandedToast: () => void;
  /** Returns the function that unregisters `slot`. */
  registerSlot: (slot: Slot) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set, get) => ({
    toast: null,
    expandedToast: null,
    slots: [],
    showToast: (kind, message, action) => set({ toast: { kind, message, action } }),
    hideToast: () => set({ toast: null }),
    expandToast: () => set({ toast: null, expandedToast: get().toast }),
    closeExpandedToast: () => set({ expandedToast: null }),
    registerSlot(slot) {
      const { slots } = get();
      const lowerSlots = slots.filter(({ priority }) => priority <= slot.priority);
      set({ slots: [...lowerSlots, slot, ...slots.slice(lowerSlots.length)] });
      return () => set({ slots: get().slots.filter((other) => other !== slot) });
    },
  }));
}
