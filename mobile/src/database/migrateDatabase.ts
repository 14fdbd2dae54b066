import * as z from 'zod';
import type { SqlDatabase } from '../platform/storage.types';
import { CREATE_BOX_TABLES } from './migrations/001_boxes';
import { CREATE_GAME_TABLES } from './migrations/002_games';
import { CREATE_TV_TABLES } from './migrations/003_tvs';
import { ADD_TV_IDENTITY } from './migrations/004_tvIdentity';
import { ADD_POWER_STATE } from './migrations/005_powerState';

/** The schema version is the number of applied entries. A released entry never changes. */
const MIGRATIONS: string[][] = [
  CREATE_BOX_TABLES,
  CREATE_GAME_TABLES,
  CREATE_TV_TABLES,
  ADD_TV_IDENTITY,
  ADD_POWER_STATE,
];

const versionRowsSchema = z.tuple([z.object({ user_version: z.int() })]);

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const rows = await database.selectRows('PRAGMA user_version');
  const storedVersion = versionRowsSchema.parse(rows)[0].user_version;
  if (storedVersion === MIGRATIONS.length) return;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `Database is newer than the app: storedVersion=${storedVersion} supportedVersion=${MIGRATIONS.length}`,
    );
  }
  const statements = [
    ...MIGRATIONS.slice(storedVersion).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await database.runTransaction(statements.map((sql) => ({ sql })));
}
