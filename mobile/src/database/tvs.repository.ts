import * as z from 'zod';
import type { SqlDatabase } from '../platform/storage.types';
import { TV_KINDS, type Tv, type TvEndpoint, type TvLink } from '../services/tv/tv.types';
import { booleanColumnSchema, stringArrayColumnSchema } from './columnSchemas';

const tvRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(TV_KINDS),
  ip: z.string(),
  adapterBoxId: z.string().nullable(),
  deviceId: z.string().nullable(),
  certFingerprint: z.string().nullable(),
  isKeyRevoked: booleanColumnSchema,
  clientKeyRef: z.string(),
  macAddresses: stringArrayColumnSchema,
  requiresTls: booleanColumnSchema,
  linkedBoxId: z.string().nullable(),
  linkedInputId: z.string().nullable(),
});

function listEndpointValues(endpoint: TvEndpoint) {
  return [
    endpoint.ip,
    endpoint.clientKeyRef,
    JSON.stringify(endpoint.macAddresses),
    Number(endpoint.requiresTls),
    endpoint.deviceId,
    endpoint.certFingerprint,
    Number(endpoint.isKeyRevoked),
  ];
}

/** In the order of pairing. */
export async function selectTvs(database: SqlDatabase): Promise<Tv[]> {
  const rows = await database.selectRows(
    'SELECT * FROM tvs LEFT JOIN tvLinks ON tvId = id ORDER BY tvs.rowid',
  );
  return z.array(tvRowSchema).parse(rows);
}

export function insertTv(database: SqlDatabase, tv: Tv): Promise<void> {
  return database.runStatement(
    `INSERT INTO tvs (id, name, kind, adapterBoxId, ip, clientKeyRef, macAddresses, requiresTls,
       deviceId, certFingerprint, isKeyRevoked)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [tv.id, tv.name, tv.kind, tv.adapterBoxId, ...listEndpointValues(tv)],
  );
}

export function updateTvEndpoint(
  database: SqlDatabase,
  tvId: string,
  endpoint: TvEndpoint,
): Promise<void> {
  return database.runStatement(
    `UPDATE tvs SET ip = ?, clientKeyRef = ?, macAddresses = ?, requiresTls = ?, deviceId = ?,
       certFingerprint = ?, isKeyRevoked = ? WHERE id = ?`,
    [...listEndpointValues(endpoint), tvId],
  );
}

export function updateTvName(database: SqlDatabase, tvId: string, name: string): Promise<void> {
  return database.runStatement('UPDATE tvs SET name = ? WHERE id = ?', [name, tvId]);
}

/** Also removes another TV's link to the same box. */
export function replaceTvLink(
  database: SqlDatabase,
  tvId: string,
  { linkedBoxId, linkedInputId }: TvLink,
): Promise<void> {
  if (linkedBoxId === null) {
    return database.runStatement('DELETE FROM tvLinks WHERE tvId = ?', [tvId]);
  }
  return database.runStatement(
    'INSERT OR REPLACE INTO tvLinks (tvId, linkedBoxId, linkedInputId) VALUES (?, ?, ?)',
    [tvId, linkedBoxId, linkedInputId],
  );
}

export function deleteTvRow(database: SqlDatabase, tvId: string): Promise<void> {
  return database.runStatement('DELETE FROM tvs WHERE id = ?', [tvId]);
}
