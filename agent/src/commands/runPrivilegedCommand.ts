import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { CommandId } from './commandTable';
import { runCheckedCommand, type CommandOptions } from './runCommand';

// systemctl, pkexec, rpm-ostree and journalctl have no exit code that identifies denied access.
const ACCESS_DENIED_PATTERN =
  /access denied|interactive authentication|not authorized|not allowed for user|authentication agent|insufficient permissions/i;
// logind also reports an inhibitor lock as "Access denied", although `setup` cannot fix that.
const INHIBITOR_PATTERN = /block inhibitor/;

/** As `runCheckedCommand`, but access that polkit or the journal denies is `permission_denied`. */
export async function runPrivilegedCommand(
  host: LinuxHost,
  commandId: CommandId,
  options?: CommandOptions,
): Promise<string> {
  try {
    return await runCheckedCommand(host, commandId, options);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isAccessDenied =
      ACCESS_DENIED_PATTERN.test(error.message) && !INHIBITOR_PATTERN.test(error.message);
    throw isAccessDenied ? new ApiError('permission_denied', error.message) : error;
  }
}
