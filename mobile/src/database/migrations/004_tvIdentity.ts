export const ADD_TV_IDENTITY = [
  'ALTER TABLE tvs ADD COLUMN adapterBoxId TEXT REFERENCES boxes (id) ON DELETE CASCADE',
  'ALTER TABLE tvs ADD COLUMN deviceId TEXT',
  'ALTER TABLE tvs ADD COLUMN certFingerprint TEXT',
  'ALTER TABLE tvs ADD COLUMN isKeyRevoked INTEGER NOT NULL DEFAULT 0',
  // Version 3 stored a Google TV's Bluetooth address, which identifies the TV but cannot wake it.
  `UPDATE tvs SET deviceId = json_extract(macAddresses, '$[0]'), macAddresses = '[]'
   WHERE kind = 'googletv'`,
];
