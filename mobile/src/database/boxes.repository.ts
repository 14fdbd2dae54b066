import { shutdownActionIdSchema } from '@armrest/shared';
import * as z from 'zod';
import type { SqlDatabase, SqlValue } from '../platform/storage.types';
import type { AgentProfile, Box, BoxPresence } from '../types/box.types';
import { booleanColumnSchema, jsonColumnSchema, stringArrayColumnSchema } from './columnSchemas';

const shutdownSchema = z.object({
  actionId: shutdownActionIdSchema,
  startedAtMs: z.number(),
  isStartUnknown: z.boolean().optional(),
  isComplete: z.boolean(),
});
const expectedSleepSchema = z.object({ earliestAtMs: z.number(), isExact: z.boolean() });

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
    shutdown: jsonColumnSchema.pipe(shutdownSchema.nullable()),
    expectedSleep: jsonColumnSchema.pipe(expectedSleepSchema.nullable()),
  })
  .transform(({ isActive, isRevoked, lastSeenAt, shutdown, expectedSleep, ...box }) => ({
    box,
    isActive,
    presence: { isRevoked, lastSeenAt, shutdown, expectedSleep },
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

function listProfileValues(profile: AgentProfile): SqlValue[] {
  return [
    profile.hostname,
    profile.serviceName,
    profile.lastIp,
    profile.port,
    profile.agentVersion,
    JSON.stringify(profile.capabilities),
    JSON.stringify(profile.macAddresses),
  ];
}

/** Inserts `box`, or replaces the pairing of the stored box that has its id and keeps that box's data. */
export function upsertPairedBox(database: SqlDatabase, box: Box, pairedAt: string): Promise<void> {
  const { id, name, createdAt, certFingerprint, tokenRef } = box;
  return database.runStatement(
    `INSERT INTO boxes (id, name, createdAt, certFingerprint, tokenRef, lastSeenAt,
       hostname, serviceName, lastIp, port, agentVersion, capabilities, macAddresses)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13)
     ON CONFLICT (id) DO UPDATE SET isRevoked = 0, certFingerprint = ?4, tokenRef = ?5,
       lastSeenAt = ?6, hostname = ?7, serviceName = ?8, lastIp = ?9, port = ?10,
       agentVersion = ?11, capabilities = ?12, macAddresses = ?13`,
    [id, name, createdAt, certFingerprint, tokenRef, pairedAt, ...listProfileValues(box)],
  );
}

export function updateBoxProfile(
  database: SqlDatabase,
  boxId: string,
  profile: AgentProfile,
): Promise<void> {
  return database.runStatement(
    `UPDATE boxes SET hostname = ?, serviceName = ?, lastIp = ?, port = ?, agentVersion = ?,
       capabilities = ?, macAddresses = ? WHERE id = ?`,
    [...listProfileValues(profile), boxId],
  );
}

export function updateBoxName(database: SqlDatabase, boxId: string, name: string): Promise<void> {
  return database.runStatement('UPDATE boxes SET name = ? WHERE id = ?', [name, boxId]);
}

export function updateBoxPresence(
  database: SqlDatabase,
  boxId: string,
  { isRevoked, lastSeenAt, shutdown = null, expectedSleep = null }: BoxPresence,
): Promise<void> {
  return database.runStatement(
    'UPDATE boxes SET isRevoked = ?, lastSeenAt = ?, shutdown = ?, expectedSleep = ? WHERE id = ?',
    [Number(isRevoked), lastSeenAt, JSON.stringify(shutdown), JSON.stringify(expectedSleep), boxId],
  );
}

export function updateActiveBox(database: SqlDatabase, boxId: string): Promise<void> {
  return database.runStatement('UPDATE boxes SET isActive = (id = ?)', [boxId]);
}

/** Foreign keys delete the box's services, games and launchers with it. */
export function deleteBoxRow(database: SqlDatabase, boxId: string): Promise<void> {
  return database.runStatement('DELETE FROM boxes WHERE id = ?', [boxId]);
}
