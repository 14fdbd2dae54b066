import * as z from 'zod';
import { runCheckedCommand, runCommand } from '../commands/runCommand';
import { hasHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { readStateFile, writeStateFile } from '../state/stateFile';

const STATE_FILE_NAME = 'setup.json';
const setupRecordSchema = z.object({ hasEnabledLinger: z.boolean() });

/** A lingering user's services start at boot and outlive the user's sessions. */
export function isLingerEnabled(host: LinuxHost): boolean {
  return hasHostPath(host, '/var/lib/systemd/linger', host.userName);
}

/** Denied access is not an error: the agent still runs during a session, and `status` names the fix. */
export async function enableLinger(host: LinuxHost): Promise<void> {
  if (isLingerEnabled(host)) return;
  const values = { userName: host.userName };
  const { exitCode } = await runCommand(host, 'enableLinger', { values });
  if (exitCode === 0) writeStateFile(host, STATE_FILE_NAME, { hasEnabledLinger: true });
}

/** Lingering that predates `setup` stays, since another service can depend on it. */
export async function restoreLinger(host: LinuxHost): Promise<void> {
  if (!readStateFile(host, STATE_FILE_NAME, setupRecordSchema)?.hasEnabledLinger) return;
  await runCheckedCommand(host, 'disableLinger', { values: { userName: host.userName } });
}
