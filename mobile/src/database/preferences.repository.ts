import * as z from 'zod';
import type { SqlDatabase } from '../platform/storage.types';
import { preferencesSchema, type Preferences } from '../types/preferences.types';
import { jsonColumnSchema } from './columnSchemas';

const preferenceRowsSchema = z.array(z.object({ name: z.string(), value: jsonColumnSchema }));

export async function selectPreferences(database: SqlDatabase): Promise<Preferences> {
  const rows = preferenceRowsSchema.parse(await database.selectRows('SELECT * FROM preferences'));
  return preferencesSchema.parse(Object.fromEntries(rows.map(({ name, value }) => [name, value])));
}

export function upsertPreferences(
  database: SqlDatabase,
  changes: Partial<Preferences>,
): Promise<void> {
  return database.runTransaction(
    Object.entries(changes).map(([name, value]) => ({
      sql: 'INSERT OR REPLACE INTO preferences (name, value) VALUES (?, ?)',
      parameters: [name, JSON.stringify(value)],
    })),
  );
}
