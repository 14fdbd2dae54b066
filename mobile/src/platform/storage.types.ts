export type SqlValue = string | number | null;

interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  /** Applies all of `statements` or none. No other statement runs between them. */
  runTransaction: (statements: SqlStatement[]) => Promise<void>;
  selectRows: (sql: string, parameters?: SqlValue[]) => Promise<unknown[]>;
}

/** A `key` holds only letters, digits, `.`, `-` and `_`. */
export interface Keychain {
  getSecret: (key: string) => Promise<string | null>;
  setSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}

export interface CachedFile {
  fileName: string;
  uri: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Files that the operating system can evict. A returned URI is valid as an image source. */
export interface FileCache {
  findFileUri: (directoryName: string, fileName: string) => Promise<string | null>;
  writeFile: (directoryName: string, fileName: string, bytes: Uint8Array) => Promise<string>;
  /** Empty when the directory is missing. */
  listFiles: (directoryName: string) => Promise<CachedFile[]>;
  /** Does nothing when the file is missing. */
  deleteFile: (directoryName: string, fileName: string) => Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory: (directoryName: string) => Promise<void>;
}
