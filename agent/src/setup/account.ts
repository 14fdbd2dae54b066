import { runCheckedCommand, runCommand } from '../commands/runCommand';
import { isProgramInstalled } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

// The name becomes part of a path under /etc and of a polkit rule.
const USER_NAME_PATTERN = /^[a-z_][\w.@-]{0,63}$/i;
const ID_OUTPUT_PATTERN = /^uid=(\d+)\S* gid=(\d+)(?:\((.*?)\))?/;

export interface Account {
  userId: string;
  /** The subject of the ACL entry on a device node, such as `group:1000`. */
  deviceAclSubject: string;
}

export function validateUserName({ userName }: LinuxHost): void {
  if (userName === 'root') {
    throw new Error('Run this as the user who plays on this box, without sudo.');
  }
  if (!USER_NAME_PATTERN.test(userName)) {
    throw new Error(
      `The user name ${JSON.stringify(userName)} is not supported. ` +
        'It must start with a letter and hold only A-Z, a-z, digits and . _ @ -',
    );
  }
}

export async function readAccount(host: LinuxHost): Promise<Account> {
  const { userName } = host;
  const output = await runCheckedCommand(host, 'readAccountIds', { values: { userName } });
  const [, userId, groupId, groupName] = ID_OUTPUT_PATTERN.exec(output) ?? [];
  if (!userId || !groupId) throw new Error(`Unexpected output: programName=id output=${output}`);

  // Steam tags /dev/uinput with `uaccess`, so logind deletes its `user:` entries whenever the seat's
  // session changes. It keeps `group:` entries, and a private group admits no other user.
  const hasPrivateGroup = groupName === userName;
  return { userId, deviceAclSubject: hasPrivateGroup ? `group:${groupId}` : `user:${userId}` };
}

/** Resolves to the reason why sudo cannot succeed, or to null when none is known. */
export async function findSudoError(host: LinuxHost): Promise<string | null> {
  if (!isProgramInstalled(host, 'sudo')) return 'sudo is not installed on this box.';
  if (!isProgramInstalled(host, 'passwd')) return null;

  const { stdout } = await runCommand(host, 'readPasswordStatus');
  const hasNoPassword = stdout.split(' ')[1] === 'NP';
  if (!hasNoPassword) return null;

  const { exitCode } = await runCommand(host, 'checkPasswordlessSudo');
  if (exitCode === 0) return null;
  return `sudo needs a password, and ${host.userName} has none yet. Set one with "passwd".`;
}
