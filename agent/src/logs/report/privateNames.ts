import { listHostDirectory, readHostFile } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { findSteamRoots } from '../../steam/steamRoots';
import type { PrivateNames } from './redaction';

// The range of user ids that belong to people, as in login.defs.
const MIN_USER_ID = 1000;
const MAX_USER_ID = 60_000;
// Unlike the VDF parser, this also reads a file that a full disk has truncated.
const STEAM_NAME_PATTERN = /(?<="(?:AccountName|PersonaName)"\s+")[^"]+/gi;

/** The names and ids on this box that no pattern can recognize. */
export async function listPrivateNames(host: LinuxHost): Promise<PrivateNames> {
  const userNames = [host.userName, ...(await listLinuxUserNames(host))];
  const steamAccountIds: string[] = [];
  for (const { directory } of await findSteamRoots(host)) {
    const loginUsers = await readHostFile(host, `${directory}/config/loginusers.vdf`);
    userNames.push(...(loginUsers?.match(STEAM_NAME_PATTERN) ?? []));
    steamAccountIds.push(...(await listHostDirectory(host, `${directory}/userdata`)));
  }
  return {
    userNames,
    // A program can log a fully qualified host name without its domain.
    hostNames: [host.hostname, ...host.hostname.split('.', 1)],
    // `userdata` also holds the directories `0` and `anonymous`.
    steamAccountIds: steamAccountIds.filter((name) => /^[1-9]\d+$/.test(name)),
  };
}

/** Each person's login name and full name. */
async function listLinuxUserNames(host: LinuxHost): Promise<string[]> {
  const lines = (await readHostFile(host, '/etc/passwd'))?.split('\n') ?? [];
  return lines.flatMap((line) => {
    const [loginName = '', , userId, , comment = ''] = line.split(':');
    const isPerson = Number(userId) >= MIN_USER_ID && Number(userId) <= MAX_USER_ID;
    return isPerson ? [loginName, ...comment.split(',', 1)] : [];
  });
}
