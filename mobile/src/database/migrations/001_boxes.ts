export const CREATE_BOX_TABLES = [
  `CREATE TABLE boxes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    hostname TEXT NOT NULL,
    serviceName TEXT NOT NULL,
    lastIp TEXT NOT NULL,
    port INTEGER NOT NULL,
    certFingerprint TEXT NOT NULL UNIQUE,
    tokenRef TEXT NOT NULL,
    agentVersion TEXT NOT NULL,
    capabilities TEXT NOT NULL,
    macAddresses TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    isActive INTEGER NOT NULL DEFAULT 0,
    isRevoked INTEGER NOT NULL DEFAULT 0,
    hasChosenServices INTEGER NOT NULL DEFAULT 0,
    lastSeenAt TEXT
  )`,
  `CREATE TABLE watchedServices (
    boxId TEXT NOT NULL REFERENCES boxes (id) ON DELETE CASCADE,
    unit TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    PRIMARY KEY (boxId, unit)
  )`,
  'CREATE TABLE preferences (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
];
