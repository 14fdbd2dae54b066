import { readHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseAssignments } from '../processes/parseAssignments';

interface OsRelease {
  id: string;
  name: string;
  /** Such as `44.20270105` or `3.8.4 (20261210.1)`. Empty when the OS states none. */
  version: string;
}

export function readOsRelease(host: LinuxHost): OsRelease {
  const text =
    readHostFileSync(host, '/etc/os-release') ?? readHostFileSync(host, '/usr/lib/os-release');
  const fields = parseAssignments(text ?? '', '\n');
  const getField = (name: string) => fields[name]?.trim().replace(/^(["'])(.*)\1$/, '$2');

  const [versionId, buildId] = [getField('VERSION_ID'), getField('BUILD_ID')];
  const version = versionId && buildId ? `${versionId} (${buildId})` : (versionId ?? buildId);
  return {
    id: getField('ID') ?? 'linux',
    name: getField('NAME') ?? 'Linux',
    version: getField('OSTREE_VERSION') ?? version ?? '',
  };
}
