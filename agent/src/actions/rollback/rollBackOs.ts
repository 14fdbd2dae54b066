import type { ActionOutcome } from '@armrest/shared';
import type { LinuxHost } from '../../host/linuxHost.types';
import { ApiError } from '../../http/apiError';
import { readBootId } from '../../telemetry/currentBoot';
import type { ActionRequest } from '../action.types';
import type { PowerController } from '../powerController';
import { updateOsHistory } from './osHistory';
import { findOstreeBackend } from './ostreeBackend';
import type { RollbackBackend } from './rollback.types';
import { findSteamOsBackend } from './steamOsBackend';

export function findRollbackBackend(host: LinuxHost): RollbackBackend | null {
  return findOstreeBackend(host) ?? findSteamOsBackend(host);
}

/** Reboots into the version `targetId`. Repeating a request never selects another version. */
export async function rollBackOs(
  host: LinuxHost,
  powerController: PowerController,
  targetId: string,
  request: ActionRequest,
): Promise<ActionOutcome> {
  const backend = findRollbackBackend(host);
  if (!backend) throw new ApiError('unsupported', `OS has no rollback: targetId=${targetId}`);

  const { booted, previous, isUpdateStaged } = await backend.readVersions();
  if (booted.id === targetId) return 'unchanged';
  if (previous?.id !== targetId) {
    const message = `Target is not the previous version: targetId=${targetId} previousId=${previous?.id ?? 'none'}`;
    throw new ApiError('not_found', message);
  }
  if (isUpdateStaged) {
    throw new ApiError('unsupported', `A staged update blocks the rollback: targetId=${targetId}`);
  }

  await backend.selectVersion?.(targetId, request.requester);
  updateOsHistory(host, () => ({
    rollbackRequest: {
      targetId,
      targetVersion: previous.version,
      sourceVersion: booted.version,
      bootId: readBootId(host),
      nextBootId: null,
    },
  }));
  return powerController.runPowerAction('reboot', request, backend.rebootCommandId);
}
