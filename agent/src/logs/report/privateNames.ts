import { isIP } from 'node:net';
import { listHostDirectory, readHostFile } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { findSteamRoots } from '../../steam/steamRoots';
import { findHostNames, parseHostsFile, parseSearchDomains } from './hostNames';
import type { PrivateNames } from './redaction';

// The range of user ids that belong to people, as in login.defs.
const MIN_USER_ID = 1000;
const MAX_USER_ID = 60_000;
// Unlike the VDF parser, these also read a file that a full disk has truncated.
const REMOTE_PLAY_HOST_PATTERN = /(?<="hostname"\s+")[^"]+/gi;
const STEAM_NAME_PATTERN = /(?<="(?:AccountName|PersonaName)"\s+")[^"]+/gi;

/** The names and ids that this box knows, and that no pattern can recognize. */
export async function listPrivateNames(host: LinuxHost): Promise<PrivateNames> {
  const userNames = [host.userName, ...(await listLinuxUserNames(host))];
  const hostNames = [host.hostname, ...(await listConfiguredHostNames(host))];
  const steamAccountIds: string[] = [];
  for (const { directory } of await findSteamRoots(host)) {
    const loginUsers = await readHostFile(host, `${directory}/config/loginusers.vdf`);
    userNames.push(...(loginUsers?.match(STEAM_NAME_PATTERN) ?? []));
    const remoteClients = await readHostFile(host, `${directory}/config/remoteclients.vdf`);
    hostNames.push(...(remoteClients?.match(REMOTE_PLAY_HOST_PATTERN) ?? []));
    steamAccountIds.push(...(await listHostDirectory(host, `${directory}/userdata`)));
  }
  return {
    userNames,
    // A program can log a fully qualified host name without its domain.
    hostNames: hostNames.flatMap((name) => (isIP(name) ? [] : [name, ...name.split('.', 1)])),
    domainNames: parseSearchDomains((await readHostFile(host, '/etc/resolv.conf')) ?? ''),
    // `userdata` also holds the directories `0` and `anonymous`.
    steamAccountIds: steamAccountIds.filter((name) => /^[1-9]\d+$/.test(name)),
  };
}

/** The servers of network shares, and the entries of the hosts file. */
async function listConfiguredHostNames(host: LinuxHost): Promise<string[]> {
  const readText = async (path: string) => (await readHostFile(host, path)) ?? '';
  return [
    ...findHostNames(await readText('/etc/fstab')),
    ...findHostNames(await readText('/proc/self/mounts')),
    ...parseHostsFile(await readText('/etc/hosts')),
  ];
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
