import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import type { LinuxHost } from '../host/linuxHost.types';
import { readStateFile, writeStateFile } from '../state/stateFile';
import { listDefaultLaunchers, type AllowedLauncher } from './defaultLaunchers';
import { computeLauncherId } from '../steam/launcherId';
import { deriveLauncherLabel } from './launcherProgram';

const STATE_FILE_NAME = 'launchers.json';

const commandListSchema = z.array(z.array(z.string()).min(1));
/** Only the differences from the defaults are stored, so a newer agent's defaults take effect. */
const allowlistChangesSchema = z.object({ added: commandListSchema, removed: commandListSchema });
type AllowlistChanges = z.infer<typeof allowlistChangesSchema>;

/** Reads the state file at each call, since the CLI changes it while the agent runs. */
export function listAllowedLaunchers(host: LinuxHost): AllowedLauncher[] {
  const { added, removed } = readChanges(host);
  return [
    ...listDefaultLaunchers(host.homeDirectory).filter(({ argv }) => !hasCommand(removed, argv)),
    ...added.map((argv) => ({ label: deriveLauncherLabel(argv), argv })),
  ];
}

export function findAllowedLauncher(
  host: LinuxHost,
  launcherId: string,
): AllowedLauncher | undefined {
  return listAllowedLaunchers(host).find(({ argv }) => computeLauncherId(argv) === launcherId);
}

/** Returns false when the allowlist was in that state already. */
export function setCommandAllowed(host: LinuxHost, argv: string[], isAllowed: boolean): boolean {
  const wasAllowed = findAllowedLauncher(host, computeLauncherId(argv)) !== undefined;
  if (wasAllowed === isAllowed) return false;

  const changes = readChanges(host);
  const added = changes.added.filter((command) => !isDeepStrictEqual(command, argv));
  const removed = changes.removed.filter((command) => !isDeepStrictEqual(command, argv));
  const defaultCommands = listDefaultLaunchers(host.homeDirectory).map((launcher) => launcher.argv);
  const isDefault = hasCommand(defaultCommands, argv);
  if (isAllowed && !isDefault) added.push(argv);
  if (!isAllowed && isDefault) removed.push(argv);
  writeStateFile(host, STATE_FILE_NAME, { added, removed });
  return true;
}

function readChanges(host: LinuxHost): AllowlistChanges {
  return readStateFile(host, STATE_FILE_NAME, allowlistChangesSchema) ?? { added: [], removed: [] };
}

function hasCommand(commands: string[][], argv: string[]): boolean {
  return commands.some((command) => isDeepStrictEqual(command, argv));
}
