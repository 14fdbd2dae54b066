import './testing/fakeSqliteModule';
import { Directory, Paths } from 'expo-file-system';
import type { SqlDatabase } from '../storage.types';
import { archiveDatabase, openDatabase } from './sqlDatabase';

const INSERT_BOX = 'INSERT INTO boxes VALUES (?, ?)';
const INSERT_LAUNCHER = 'INSERT INTO launchers VALUES (?)';
const SELECT_BOX_IDS = 'SELECT id FROM boxes ORDER BY id';
const FAILING_TRANSACTION = [
  { sql: INSERT_BOX, parameters: [2, 'Deck'] },
  { sql: INSERT_LAUNCHER, parameters: [404] },
];

let database: SqlDatabase;

beforeEach(async () => {
  database = await openDatabase();
  await database.runTransaction([
    { sql: 'CREATE TABLE boxes (id INTEGER PRIMARY KEY, name TEXT)' },
    { sql: 'CREATE TABLE launchers (boxId INTEGER REFERENCES boxes ON DELETE CASCADE)' },
    { sql: "INSERT INTO boxes VALUES (1, 'Living room')" },
    { sql: 'INSERT INTO launchers VALUES (1)' },
  ]);
});

test.each(["Zoë's 客厅'); --", null])('binds the parameter %j as a value', async (name) => {
  await database.runStatement(INSERT_BOX, [2, name]);

  expect(await database.selectRows('SELECT * FROM boxes WHERE id = ?', [2])).toEqual([
    { id: 2, name },
  ]);
});

test('cascades a delete', async () => {
  await database.runStatement('DELETE FROM boxes');

  expect(await database.selectRows('SELECT * FROM launchers')).toEqual([]);
});

test('cascades a delete inside a transaction', async () => {
  await database.runTransaction([{ sql: 'DELETE FROM boxes' }]);

  expect(await database.selectRows('SELECT * FROM launchers')).toEqual([]);
});

test('rolls back a transaction that violates a foreign key', async () => {
  await expect(database.runTransaction(FAILING_TRANSACTION)).rejects.toThrow('FOREIGN KEY');

  expect(await database.selectRows(SELECT_BOX_IDS)).toEqual([{ id: 1 }]);
});

test('keeps a concurrent statement out of a transaction that rolls back', async () => {
  await Promise.allSettled([
    database.runTransaction(FAILING_TRANSACTION),
    database.runStatement(INSERT_BOX, [3, 'Office']),
  ]);

  expect(await database.selectRows(SELECT_BOX_IDS)).toEqual([{ id: 1 }, { id: 3 }]);
});

test('runs concurrent transactions in order', async () => {
  await Promise.all([
    database.runTransaction([{ sql: INSERT_BOX, parameters: [2, 'Deck'] }]),
    database.runTransaction([{ sql: INSERT_LAUNCHER, parameters: [2] }]),
  ]);

  expect(await database.selectRows('SELECT * FROM launchers')).toEqual([
    { boxId: 1 },
    { boxId: 2 },
  ]);
});

test('closes the database, and archives it with its write-ahead log', async () => {
  const directory = new Directory(Paths.document, 'SQLite');
  directory.create();
  directory.createFile('armrest.db', null);
  directory.createFile('armrest.db-wal', null);

  await archiveDatabase();

  const [archiveDirectory] = Paths.document.list() as Directory[];
  expect(archiveDirectory.name).toMatch(/^SQLite-damaged-\d+$/);
  expect(archiveDirectory.list().map(({ name }) => name)).toEqual(['armrest.db', 'armrest.db-wal']);
  await expect(database.selectRows(SELECT_BOX_IDS)).rejects.toBeDefined();
});
