import { NewerDatabaseError } from '../database/migrateDatabase';

/** The database or the keychain could not be read. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
  readonly reason: 'newerDatabase' | 'storageUnavailable';

  constructor(cause: unknown) {
    super(`Stored data could not be opened: cause=${String(cause)}`, { cause });
    this.reason = cause instanceof NewerDatabaseError ? 'newerDatabase' : 'storageUnavailable';
  }
}
