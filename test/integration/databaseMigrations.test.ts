import { createPhoneConditions } from '@armrest/dev/phone/phoneConditions';
import { openSimulatedDatabase } from '@armrest/dev/phone/simulatedDatabase';
import { createMapStorage } from '@armrest/dev/phone/simulatedStorage';
import { migrateDatabase, NewerDatabaseError } from '@armrest/mobile/src/database/migrateDatabase';
import { CREATE_BOX_TABLES } from '@armrest/mobile/src/database/migrations/001_boxes';
import {
  selectPreferences,
  upsertPreferences,
} from '@armrest/mobile/src/database/preferences.repository';

async function createDatabase(statements) {
  const database = await openSimulatedDatabase(createMapStorage(), createPhoneConditions());
  await database.runTransaction(statements.map((sql) => ({ sql })));
  return database;
}

function selectSchema(database) {
  return database.selectRows('SELECT sql FROM sqlite_schema ORDER BY name');
}

test('a version 1 database ends with the schema of a new one', async () => {
  const oldDatabase = await createDatabase([...CREATE_BOX_TABLES, 'PRAGMA user_version = 1']);
  const newDatabase = await createDatabase([]);

  await Promise.all([migrateDatabase(oldDatabase), migrateDatabase(newDatabase)]);

  expect(await selectSchema(oldDatabase)).toEqual(await selectSchema(newDatabase));
});

test('a migration keeps the stored rows', async () => {
  const database = await createDatabase([...CREATE_BOX_TABLES, 'PRAGMA user_version = 1']);
  await upsertPreferences(database, { pollSeconds: 7 });

  await migrateDatabase(database);

  expect(await selectPreferences(database)).toMatchObject({ pollSeconds: 7 });
});

test('a migration that fails changes nothing', async () => {
  const database = await createDatabase(['CREATE TABLE preferences (conflicting TEXT)']);
  const initialSchema = await selectSchema(database);

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(await selectSchema(database)).toEqual(initialSchema);
});

test('a database of a newer app is refused', async () => {
  const database = await createDatabase(['PRAGMA user_version = 99']);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);
});
