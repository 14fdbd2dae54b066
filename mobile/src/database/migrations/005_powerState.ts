/** Both columns hold JSON. */
export const ADD_POWER_STATE = [
  "ALTER TABLE boxes ADD COLUMN shutdown TEXT NOT NULL DEFAULT 'null'",
  "ALTER TABLE boxes ADD COLUMN expectedSleep TEXT NOT NULL DEFAULT 'null'",
];
