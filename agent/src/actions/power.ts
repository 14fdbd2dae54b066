import type { ActionOutcome } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';
import { runCheckedCommand } from '../commands/runCommand';
import { runPrivilegedCommand } from '../commands/runPrivilegedCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import type { ActionRequest } from './action.types';

const LOGIND_METHODS = { suspend: 'Suspend', reboot: 'Reboot', powerOff: 'PowerOff' };
type PowerCommandId = keyof typeof LOGIND_METHODS;

const logindReplySchema = z.object({ data: z.tuple([z.string()]) });

export async function isSleepSupported(host: LinuxHost): Promise<boolean> {
  return (await readLogindCapability(host, 'suspend')) !== 'na';
}

/**
 * The network can go down before `systemctl` exits, so a request that logind says it will allow is
 * answered first. Any other request runs at once, and the caller gets the command's own error.
 */
export async function runPowerCommand(
  host: LinuxHost,
  commandId: PowerCommandId,
  { requester, runAfterResponse }: ActionRequest,
): Promise<ActionOutcome> {
  if ((await readLogindCapability(host, commandId)) !== 'yes') {
    await runPrivilegedCommand(host, commandId, { requester });
    return 'completed';
  }
  runAfterResponse(() => {
    runCheckedCommand(host, commandId, { requester }).catch((error: unknown) => {
      logEvent(host, 'Accepted power command failed', { commandId, cause: String(error) });
    });
  });
  return 'accepted';
}

/** Resolves to an answer such as `yes`, `challenge` or `na`, or to null when logind gives none. */
export async function readLogindCapability(
  host: LinuxHost,
  commandId: PowerCommandId,
): Promise<string | null> {
  const values = { powerRequest: LOGIND_METHODS[commandId] };
  try {
    const stdout = await runCheckedCommand(host, 'checkPowerRequest', { values });
    return parseJsonOutput('busctl', stdout, logindReplySchema).data[0];
  } catch {
    return null;
  }
}
