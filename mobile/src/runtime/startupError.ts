import { NewerDatabaseError } from '../database/migrateDatabase';
import { KeychainUnavailableError } from '../services/keychain/readSecret';

type StartupErrorReason = 'newerDatabase' | 'keychainUnavailable' | 'unreadableDatabase';

function classifyCause(cause: unknown): StartupErrorReason {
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
