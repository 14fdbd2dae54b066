import type { ActionId } from '@armrest/shared';
import { t } from 'i18next';
import { hasErrorCode } from '../agent/agentError';
import { describeError } from '../agent/describeError';
import { BoxStillOnError } from './powerAction';
import { RollbackPendingError } from './rollbackAction';

/** What went wrong with an action on the box `name`, in the user's words. */
export function describeActionError(error: unknown, actionId: ActionId, name: string): string {
  if (error instanceof RollbackPendingError) {
    const cause = describeActionError(error.rebootError, 'reboot', name);
    return t('actions.roll-back-os.pending', { cause });
  }
  const [inhibitor] = error instanceof BoxStillOnError ? error.inhibitors : [];
  if (inhibitor) {
    const { name: program, reason } = inhibitor;
    return t(reason ? 'actions.inhibitedWithReason' : 'actions.inhibited', {
      name,
      program,
      reason,
    });
  }
  if (hasErrorCode(error, 'command_failed')) return t(`actions.${actionId}.failure`, { name });
  if (actionId === 'roll-back-os' && hasErrorCode(error, 'unsupported')) {
    return t('actions.unsupported.update_staged');
  }
  return t('actions.failure', {
    title: t(`actions.${actionId}.title`),
    cause: describeError(error),
  });
}
