import { createCallDeduplicator, raceWithTimeout, TimeoutError } from '@armrest/shared';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { NewerDatabaseError } from '../database/migrateDatabase';
import type { PlatformServices } from '../platform/platform.types';
import { createAppRuntime, type AppRuntime } from '../runtime/appRuntime';
import { KeychainUnavailableError } from '../services/keychain/readSecret';

const STARTUP_TIMEOUT_MS = 8000;

// Retry joins a startup that timed out, because two of them could migrate the database at once.
const startOrJoinStartup = createCallDeduplicator<PlatformServices, AppRuntime>();

type StartupErrorReason =
  'storageTimeout' | 'newerDatabase' | 'keychainUnavailable' | 'unreadableDatabase';

function classifyCause(cause: unknown): StartupErrorReason {
  if (cause instanceof TimeoutError) return 'storageTimeout';
  if (cause instanceof NewerDatabaseError) return 'newerDatabase';
  return cause instanceof KeychainUnavailableError ? 'keychainUnavailable' : 'unreadableDatabase';
}

/** The database or the keychain could not be read. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
  readonly reason: StartupErrorReason;

  constructor(cause: unknown) {
    super(`Stored data could not be opened: cause=${String(cause)}`, { cause });
    this.reason = classifyCause(cause);
  }
}

/** Returns null while stored data loads. A failure goes to the enclosing error boundary. */
export function useAppStartup(platform: PlatformServices): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startup = startOrJoinStartup(platform, () => createAppRuntime(platform));
    raceWithTimeout(startup, STARTUP_TIMEOUT_MS, 'Startup').then(setRuntime, (cause: unknown) => {
      showBoundary(new StartupError(cause));
    });
  }, [platform, showBoundary]);

  return runtime;
}
