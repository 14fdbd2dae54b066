import type { Inhibitor } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';

type LogindMethod = 'Suspend' | 'Reboot' | 'PowerOff';

const capabilityReplySchema = z.object({ data: z.tuple([z.string()]) });

const lockSchema = z
  .tuple([z.string(), z.string(), z.string(), z.string(), z.int(), z.int()])
  .transform(([lockTypes, name, reason, mode, userId]) => ({
    lockTypes: lockTypes.split(':'),
    name,
    reason,
    // A `delay` lock only postpones the operation, and a weak lock does not bind its own user.
    isBlocking: mode === 'block' || (mode === 'block-weak' && userId !== process.getuid?.()),
  }));
const inhibitorsReplySchema = z.object({ data: z.tuple([z.array(lockSchema)]) });

/** Resolves to a value such as `yes`, `challenge` or `na`, or to null when logind does not reply. */
export async function readLogindCapability(
  host: LinuxHost,
  logindMethod: LogindMethod,
): Promise<string | null> {
  try {
    const values = { powerRequest: logindMethod };
    const stdout = await runCheckedCommand(host, 'checkPowerRequest', { values });
    return parseJsonOutput('busctl', stdout, capabilityReplySchema).data[0];
  } catch {
    return null;
  }
}

/** Whether polkit grants the operation. An inhibitor lock can still block it for now. */
export function isCapabilityAuthorized(capability: string): boolean {
  return ['yes', 'inhibited', 'inhibitor-blocked'].includes(capability);
}

/** The programs that block `logindMethod`. Empty when logind does not reply. */
export async function listInhibitors(
  host: LinuxHost,
  logindMethod: LogindMethod,
): Promise<Inhibitor[]> {
  const lockType = logindMethod === 'Suspend' ? 'sleep' : 'shutdown';
  try {
    const stdout = await runCheckedCommand(host, 'listInhibitors');
    const [locks] = parseJsonOutput('busctl', stdout, inhibitorsReplySchema).data;
    return locks
      .filter(({ lockTypes, isBlocking }) => isBlocking && lockTypes.includes(lockType))
      .map(({ name, reason }) => ({ name, reason }));
  } catch {
    return [];
  }
}
