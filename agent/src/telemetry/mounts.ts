import { readHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

// Fields 3 and 5 of proc_pid_mountinfo(5), and the source, which follows the optional fields.
const MOUNT_LINE_PATTERN = /^\d+ \d+ (\d+:\d+) [^ ]+ ([^ ]+) .*? - [^ ]+ ([^ ]*)/;

export interface Mount {
  /** `major:minor`. Bind mounts and btrfs subvolumes of one filesystem share it. */
  deviceId: string;
  mountPoint: string;
  source: string;
}

export function readMounts(host: LinuxHost): Mount[] {
  return parseMountInfo(readHostFileSync(host, '/proc/self/mountinfo') ?? '');
}

export function parseMountInfo(mountInfo: string): Mount[] {
  return mountInfo.split('\n').flatMap((line) => {
    const match = MOUNT_LINE_PATTERN.exec(line);
    if (!match) return [];
    const [, deviceId = '', mountPoint = '', source = ''] = match;
    return { deviceId, mountPoint: decodeOctalEscapes(mountPoint), source };
  });
}

/** Returns the deepest mount that holds `realPath`; of stacked mounts, the last one. */
export function findMount(mounts: Mount[], realPath: string): Mount | undefined {
  return mounts
    .filter(({ mountPoint }) => mountPoint === '/' || `${realPath}/`.startsWith(`${mountPoint}/`))
    .sort((a, b) => a.mountPoint.length - b.mountPoint.length)
    .at(-1);
}

function decodeOctalEscapes(text: string): string {
  return text.replace(/\\([0-7]{3})/g, (_, octal: string) =>
    String.fromCharCode(parseInt(octal, 8)),
  );
}
