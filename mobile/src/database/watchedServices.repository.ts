import * as z from 'zod';
import type { SqlDatabase } from '../platform/storage.types';

const unitRowsSchema = z.array(z.object({ boxId: z.string(), unit: z.string().nullable() }));

/** Scoped units by box id. A box whose services have never been chosen has no entry. */
export async function selectWatchedUnits(database: SqlDatabase): Promise<Record<string, string[]>> {
  const rows = await database.selectRows(
    `SELECT boxes.id AS boxId, unit FROM boxes LEFT JOIN watchedServices ON boxId = boxes.id
     WHERE hasChosenServices ORDER BY sortIndex`,
  );
  const unitsByBoxId: Record<string, string[]> = {};
  for (const { boxId, unit } of unitRowsSchema.parse(rows)) {
    unitsByBoxId[boxId] ??= [];
    if (unit !== null) unitsByBoxId[boxId].push(unit);
  }
  return unitsByBoxId;
}

export function replaceWatchedUnits(
  database: SqlDatabase,
  boxId: string,
  units: readonly string[],
): Promise<void> {
  return database.runTransaction([
    { sql: 'UPDATE boxes SET hasChosenServices = 1 WHERE id = ?', parameters: [boxId] },
    { sql: 'DELETE FROM watchedServices WHERE boxId = ?', parameters: [boxId] },
    ...units.map((unit, sortIndex) => ({
      sql: 'INSERT INTO watchedServices (boxId, unit, sortIndex) VALUES (?, ?, ?)',
      parameters: [boxId, unit, sortIndex],
    })),
  ]);
}
