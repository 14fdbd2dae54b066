import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import type { LinuxHost } from '../../host/linuxHost.types';
import { logOperationFailure } from '../../host/logEvent';
import { readStateFile, writeStateFile } from '../../state/stateFile';
import { readBootedAt, readBootId } from '../../telemetry/currentBoot';
import { readOsRelease } from '../../telemetry/osRelease';

const HISTORY_FILE_NAME = 'os-history.json';

const versionRecordSchema = z.object({
  version: z.string(),
  firstBootedAt: z.iso.datetime(),
  hasSessionWorked: z.boolean(),
});
type VersionRecord = z.infer<typeof versionRecordSchema>;

const osHistorySchema = z.object({
  booted: versionRecordSchema,
  /** The version that ran before `booted`. After a rollback it is the newer one. */
  replaced: versionRecordSchema.nullable(),
  rollbackRequest: z
    .object({
      targetId: z.string(),
      targetVersion: z.string(),
      sourceVersion: z.string(),
      bootId: z.string().nullable(),
      /** The boot that followed the request. */
      nextBootId: z.string().nullable(),
    })
    .nullable(),
});
type OsHistory = z.infer<typeof osHistorySchema>;

/** The OS versions that the agent has run on. Null when the file is damaged or of a newer format. */
export function readOsHistory(host: LinuxHost): OsHistory | null {
  try {
    return applyCurrentBoot(host, readStateFile(host, HISTORY_FILE_NAME, osHistorySchema));
  } catch (error) {
    logOperationFailure(host, String(error));
    return null;
  }
}

/** Returns the saved history, or null when it could not be saved. It never blocks a rollback. */
export function updateOsHistory(
  host: LinuxHost,
  getChanges: (history: OsHistory) => Partial<OsHistory>,
): OsHistory | null {
  try {
    const savedHistory = readStateFile(host, HISTORY_FILE_NAME, osHistorySchema);
    const currentHistory = applyCurrentBoot(host, savedHistory);
    const history = { ...currentHistory, ...getChanges(currentHistory) };
    if (!isDeepStrictEqual(history, savedHistory)) writeStateFile(host, HISTORY_FILE_NAME, history);
    return history;
  } catch (error) {
    logOperationFailure(host, String(error));
    return null;
  }
}

/** Null unless the booted version replaced one that was installed before it. */
export function readLastUpdate(
  host: LinuxHost,
): { booted: VersionRecord; replaced: VersionRecord } | null {
  const history = readOsHistory(host);
  if (!history?.replaced) return null;
  const { booted, replaced } = history;
  return replaced.firstBootedAt < booted.firstBootedAt ? { booted, replaced } : null;
}

function applyCurrentBoot(host: LinuxHost, savedHistory: OsHistory | null): OsHistory {
  const { version } = readOsRelease(host);
  const newRecord = { version, firstBootedAt: readBootedAt(host), hasSessionWorked: false };
  if (!savedHistory) return { booted: newRecord, replaced: null, rollbackRequest: null };

  const { booted, replaced, rollbackRequest } = savedHistory;
  const history = { ...savedHistory };
  if (version !== booted.version) {
    history.booted = version === replaced?.version ? replaced : newRecord;
    history.replaced = booted;
  }
  const bootId = readBootId(host);
  if (rollbackRequest?.nextBootId === null && rollbackRequest.bootId !== bootId) {
    history.rollbackRequest = { ...rollbackRequest, nextBootId: bootId };
  }
  return history;
}
