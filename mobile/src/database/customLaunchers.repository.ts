import * as z from 'zod';
import type { SqlDatabase } from '../platform/storage.types';
import type { CustomLauncher } from '../types/game.types';

const launcherRowsSchema = z.array(
  z.object({ id: z.string(), label: z.string(), command: z.string() }),
);

/** Oldest first. */
export async function selectCustomLaunchers(
  database: SqlDatabase,
  boxId: string,
): Promise<CustomLauncher[]> {
  const sql = 'SELECT * FROM customLaunchers WHERE boxId = ? ORDER BY rowid';
  return launcherRowsSchema.parse(await database.selectRows(sql, [boxId]));
}

export function upsertCustomLauncher(
  database: SqlDatabase,
  boxId: string,
  { id, label, command }: CustomLauncher,
): Promise<void> {
  return database.runStatement(
    `INSERT INTO customLaunchers (id, boxId, label, command) VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT (id) DO UPDATE SET label = ?3, command = ?4`,
    [id, boxId, label, command],
  );
}

export function deleteCustomLauncher(database: SqlDatabase, launcherId: string): Promise<void> {
  return database.runStatement('DELETE FROM customLaunchers WHERE id = ?', [launcherId]);
}
