export const CREATE_TV_TABLES = [
  `CREATE TABLE tvs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    ip TEXT NOT NULL,
    clientKeyRef TEXT NOT NULL,
    macAddresses TEXT NOT NULL,
    requiresTls INTEGER NOT NULL
  )`,
  `CREATE TABLE tvLinks (
    tvId TEXT PRIMARY KEY REFERENCES tvs (id) ON DELETE CASCADE,
    linkedBoxId TEXT NOT NULL UNIQUE REFERENCES boxes (id) ON DELETE CASCADE,
    linkedInputId TEXT
  )`,
];
