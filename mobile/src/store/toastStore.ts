import { createStore, type StoreApi } from 'zustand';

interface Toast {
  kind: 'success' | 'launch' | 'info' | 'error';
  message: string;
}

export interface ToastState {
  toast: Toast | null;
  showToast: (kind: Toast['kind'], message: string) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (kind, message) => set({ toast: { kind, message } }),
    hideToast: () => set({ toast: null }),
  }));
}
