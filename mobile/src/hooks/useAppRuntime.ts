import { createContext, use } from 'react';
import type { PlatformServices } from '../platform/platform.types';
import type { AppRuntime } from '../runtime/appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside AppRuntimeContext');
  return runtime;
}

export function usePlatform(): PlatformServices {
  return useAppRuntime().platform;
}
