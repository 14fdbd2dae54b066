import { useStore } from 'zustand';
import type { BoxesState } from '../store/boxesStore';
import type { PhoneState } from '../store/phoneStore';
import type { PreferencesState } from '../store/preferencesStore';
import type { TelemetryState } from '../store/telemetryStore';
import type { ToastState } from '../store/toastStore';
import { useAppRuntime } from './useAppRuntime';

export function useBoxesStore<T>(selector: (state: BoxesState) => T): T {
  return useStore(useAppRuntime().boxesStore, selector);
}

export function useTelemetryStore<T>(selector: (state: TelemetryState) => T): T {
  return useStore(useAppRuntime().telemetryStore, selector);
}

export function usePreferencesStore<T>(selector: (state: PreferencesState) => T): T {
  return useStore(useAppRuntime().preferencesStore, selector);
}

export function usePhoneStore<T>(selector: (state: PhoneState) => T): T {
  return useStore(useAppRuntime().phoneStore, selector);
}

export function useToastStore<T>(selector: (state: ToastState) => T): T {
  return useStore(useAppRuntime().toastStore, selector);
}
