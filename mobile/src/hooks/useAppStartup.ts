import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { PlatformServices } from '../platform/platform.types';
import { createAppRuntime, type AppRuntime } from '../runtime/appRuntime';
import { StartupError } from '../runtime/startupError';

/** Returns null while stored data loads. A failure goes to the enclosing error boundary. */
export function useAppStartup(platform: PlatformServices): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    createAppRuntime(platform).then(setRuntime, (cause: unknown) => {
      showBoundary(new StartupError(cause));
    });
  }, [platform, showBoundary]);

  return runtime;
}
