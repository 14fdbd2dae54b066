import { gameSchema } from '@armrest/shared';
import * as z from 'zod';
import type { SqlDatabase } from '../platform/storage.types';
import type { GameLibrary } from '../types/game.types';
import { jsonColumnSchema } from './columnSchemas';

const libraryRowsSchema = z.array(
  z.object({ etag: z.string().nullable(), games: jsonColumnSchema.pipe(z.array(gameSchema)) }),
);

export async function selectGameLibrary(
  database: SqlDatabase,
  boxId: string,
): Promise<GameLibrary | null> {
  const rows = await database.selectRows('SELECT * FROM gameLibraries WHERE boxId = ?', [boxId]);
  return libraryRowsSchema.parse(rows)[0] ?? null;
}

export function replaceGameLibrary(
  database: SqlDatabase,
  boxId: string,
  { etag, games }: GameLibrary,
): Promise<void> {
  return database.runStatement(
    'INSERT OR REPLACE INTO gameLibraries (boxId, etag, games) VALUES (?, ?, ?)',
    [boxId, etag, JSON.stringify(games)],
  );
}
