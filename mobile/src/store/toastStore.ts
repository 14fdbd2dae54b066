import { createStore, type StoreApi } from 'zustand';

interface Toast {
  kind: 'success' | 'launch' | 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  showToast: (kind: Toast['kind'], message: string, action?: Toast['action']) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (kind, message, action) => set({ toast: { kind, message, action } }),
    hideToast: () => set({ toast: null }),
  }));
}
