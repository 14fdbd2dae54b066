import * as z from 'zod';
import type { SqlDatabase } from '../platform/storage.types';
import type { Box, BoxPresence } from '../types/box.types';
import { booleanColumnSchema, stringArrayColumnSchema } from './columnSchemas';

const boxRowSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    hostname: z.string(),
    serviceName: z.string(),
    lastIp: z.string(),
    port: z.int(),
    certFingerprint: z.string(),
    tokenRef: z.string(),
    agentVersion: z.string(),
    capabilities: stringArrayColumnSchema,
    macAddresses: stringArrayColumnSchema,
    createdAt: z.string(),
    isActive: booleanColumnSchema,
    isRevoked: booleanColumnSchema,
    lastSeenAt: z.string().nullable(),
  })
  .transform(({ isActive, isRevoked, lastSeenAt, ...box }) => ({
    box,
    isActive,
    presence: { isRevoked, lastSeenAt },
  }));

interface StoredBox {
  box: Box;
  isActive: boolean;
  presence: BoxPresence;
}

/** In the order of pairing. */
export async function selectBoxes(database: SqlDatabase): Promise<StoredBox[]> {
  return z
    .array(boxRowSchema)
    .parse(await database.selectRows('SELECT * FROM boxes ORDER BY rowid'));
}

/** Inserts `box`, or updates the fields that its agent reports. */
export function upsertBox(database: SqlDatabase, box: Box): Promise<void> {
  return database.runStatement(
    `INSERT INTO boxes (id, name, certFingerprint, tokenRef, createdAt,
       hostname, serviceName, lastIp, port, agentVersion, capabilities, macAddresses)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12)
     ON CONFLICT (id) DO UPDATE SET hostname = ?6, serviceName = ?7, lastIp = ?8, port = ?9,
       agentVersion = ?10, capabilities = ?11, macAddresses = ?12`,
    [
      box.id,
      box.name,
      box.certFingerprint,
      box.tokenRef,
      box.createdAt,
      box.hostname,
      box.serviceName,
      box.lastIp,
      box.port,
      box.agentVersion,
      JSON.stringify(box.capabilities),
      JSON.stringify(box.macAddresses),
    ],
  );
}

export function updateBoxName(database: SqlDatabase, boxId: string, name: string): Promise<void> {
  return database.runStatement('UPDATE boxes SET name = ? WHERE id = ?', [name, boxId]);
}

export function updateBoxPresence(
  database: SqlDatabase,
  boxId: string,
  { isRevoked, lastSeenAt }: BoxPresence,
): Promise<void> {
  return database.runStatement('UPDATE boxes SET isRevoked = ?, lastSeenAt = ? WHERE id = ?', [
    Number(isRevoked),
    lastSeenAt,
    boxId,
  ]);
}

export function updateActiveBox(database: SqlDatabase, boxId: string): Promise<void> {
  return database.runStatement('UPDATE boxes SET isActive = (id = ?)', [boxId]);
}

/** Foreign keys delete the box's services, games and launchers with it. */
export function deleteBoxRow(database: SqlDatabase, boxId: string): Promise<void> {
  return database.runStatement('DELETE FROM boxes WHERE id = ?', [boxId]);
}
