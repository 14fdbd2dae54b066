export const CREATE_GAME_TABLES = [
  // A library is read and replaced whole, so `games` is one JSON array instead of 2,000 inserts.
  `CREATE TABLE gameLibraries (
    boxId TEXT PRIMARY KEY REFERENCES boxes (id) ON DELETE CASCADE,
    etag TEXT,
    games TEXT NOT NULL
  )`,
  `CREATE TABLE customLaunchers (
    id TEXT PRIMARY KEY,
    boxId TEXT NOT NULL REFERENCES boxes (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    command TEXT NOT NULL,
    createdAt TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ'))
  )`,
];
