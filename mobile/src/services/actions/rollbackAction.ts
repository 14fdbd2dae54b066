import type { ActionOutcome, RollbackRequest } from '@armrest/shared';
import type { AgentClient } from '../agent/agentClient.types';
import { AgentError, hasErrorCode } from '../agent/agentError';
import { fetchOsStatus } from '../agent/api/os.api';
import { runPowerAction } from './powerAction';

/** The reboot failed with `rebootError`, and the previous version stays selected for the next boot. */
export class RollbackPendingError extends AgentError {
  constructor(readonly rebootError: unknown) {
    super('command_failed', `Rollback awaits a reboot: rebootError=${String(rebootError)}`);
  }
}

/** Runs the rollback as a power action. After a failure, it reads which version is selected. */
export async function runRollback(
  client: AgentClient,
  signal: AbortSignal,
  body?: RollbackRequest,
): Promise<ActionOutcome> {
  try {
    return await runPowerAction(client, 'roll-back-os', signal, body);
  } catch (error) {
    if (!hasErrorCode(error, 'command_failed') && !hasErrorCode(error, 'permission_denied')) {
      throw error;
    }
    const osStatus = await fetchOsStatus(client).catch(() => null);
    const isTargetSelected = osStatus?.rollbackAction?.versionChange?.isTargetSelected;
    if (isTargetSelected) throw new RollbackPendingError(error);
    throw error;
  }
}
