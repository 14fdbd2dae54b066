import type { CommandId } from '../../commands/commandTable';
import type { Requester } from '../../http/http.types';

export interface OsVersion {
  id: string;
  version: string;
}

export interface InstalledVersions {
  booted: OsVersion;
  /** Null unless an earlier version is known to be bootable. */
  previous: OsVersion | null;
  /** The next boot starts `previous`. */
  isPreviousSelected: boolean;
  /** A downloaded update takes effect at the next boot, and blocks a rollback until then. */
  isUpdateStaged: boolean;
  /** The /etc of `previous` lacks the files that `setup` writes. */
  losesPermissions?: boolean;
}

/** The tool with which an image-based OS keeps its versions. */
export interface RollbackBackend {
  readVersions: () => Promise<InstalledVersions>;
  /** Makes `targetId` the next boot's version. Omitted when `rebootCommandId` also does that. */
  selectVersion?: (targetId: string, requester: Requester) => Promise<void>;
  rebootCommandId: CommandId;
}
