import type { SqlDatabase, SqlValue } from '@armrest/mobile/src/platform/storage.types';
import { Buffer } from 'buffer';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { PhoneConditionsStore } from './phoneConditions';
import { runStorageOperation, type PhoneStorage } from './simulatedStorage';

const STORAGE_KEY = 'database';
const ENABLE_FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';

export function archiveSimulatedDatabase(
  storage: PhoneStorage,
  conditions: PhoneConditionsStore,
): Promise<void> {
  return runStorageOperation(conditions, 'Database', () => {
    storage.setItem(`${STORAGE_KEY}-damaged-${Date.now()}`, storage.getItem(STORAGE_KEY) ?? '');
    storage.removeItem(STORAGE_KEY);
  });
}

/** SQLite compiled to WebAssembly. Each write saves the whole file to `storage`. */
export async function openSimulatedDatabase(
  storage: PhoneStorage,
  conditions: PhoneConditionsStore,
): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(
    new Uint8Array(Buffer.from(storage.getItem(STORAGE_KEY) ?? '', 'base64')),
  );
  database.run(ENABLE_FOREIGN_KEYS);

  function writeInTransaction(applyChanges: () => void): Promise<void> {
    return runStorageOperation(conditions, 'Database', () => {
      database.run('BEGIN');
      try {
        applyChanges();
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      database.run('COMMIT');
      storage.setItem(STORAGE_KEY, Buffer.from(database.export()).toString('base64'));
      // `export` reopens the database, which resets its pragmas.
      database.run(ENABLE_FOREIGN_KEYS);
    });
  }

  function readRows(sql: string, parameters?: SqlValue[]): unknown[] {
    return database
      .exec(sql, parameters)
      .flatMap(({ columns, values }) =>
        values.map((row) =>
          Object.fromEntries(columns.map((column, index) => [column, row[index]])),
        ),
      );
  }

  return {
    runStatement: (sql, parameters) => writeInTransaction(() => database.run(sql, parameters)),
    runTransaction: (statements) =>
      writeInTransaction(() => {
        for (const { sql, parameters } of statements) database.run(sql, parameters);
      }),
    selectRows: (sql, parameters) =>
      runStorageOperation(conditions, 'Database', () => readRows(sql, parameters)),
  };
}
