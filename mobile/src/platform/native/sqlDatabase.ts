import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { SqlDatabase } from '../storage.types';

const DATABASE_FILE_NAME = 'armrest.db';

// expo-sqlite shares one native connection, and closes it when each of these has been closed.
const openedDatabases: SQLiteDatabase[] = [];

/**
 * Runs every operation in order on one connection. `withExclusiveTransactionAsync` would open a
 * second connection, which has foreign keys off and cannot enable them inside its transaction.
 */
export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  openedDatabases.push(database);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  const enqueueOperation = pLimit(1);

  return {
    async runStatement(sql, parameters = []) {
      await enqueueOperation(() => database.runAsync(sql, parameters));
    },

    runTransaction: (statements) =>
      enqueueOperation(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters = [] } of statements) {
            await database.runAsync(sql, parameters);
          }
        }),
      ),

    selectRows: (sql, parameters = []) =>
      enqueueOperation(() => database.getAllAsync(sql, parameters)),
  };
}

/** Renames the whole directory, which moves the database and its write-ahead log in one step. */
export async function archiveDatabase(): Promise<void> {
  await Promise.all(openedDatabases.splice(0).map((database) => database.closeAsync()));
  const directory = new Directory(`file://${String(defaultDatabaseDirectory)}`);
  directory.rename(`${directory.name}-damaged-${Date.now()}`);
}
