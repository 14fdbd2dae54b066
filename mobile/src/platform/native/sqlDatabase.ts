import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from '../storage.types';

const DATABASE_FILE_NAME = 'armrest.db';

/**
 * Runs every operation in order on one connection. `withExclusiveTransactionAsync` would open a
 * second connection, which has foreign keys off and cannot enable them inside its transaction.
 */
export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');

  let previousResult: Promise<unknown> = Promise.resolve();
  function enqueueOperation<T>(runOperation: () => Promise<T>): Promise<T> {
    const result = previousResult.then(runOperation, runOperation);
    previousResult = result;
    return result;
  }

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
