import type { LinuxHost } from '../host/linuxHost.types';
import { createTestHost } from './createTestHost';
import { listExecutedCommands, stubPrograms } from './stubPrograms';
import { formatUnitBlock } from './unitBlock';

export const DOWNLOAD_PATH = '/home/deck/armrest-agent';
export const INSTALLED_PATH = '/home/deck/.local/bin/armrest-agent';
export const UNIT_PATH = '/home/deck/.config/systemd/user/armrest-agent.service';
export const STATE_PATH = '/home/deck/.config/armrest/state.json';
export const LINGER_PATH = '/var/lib/systemd/linger/deck';
export const ACCESS_LISTS_PATH = '/etc/tmpfiles.d/armrest-agent-deck.conf';
export const WAKEUP_PATH = '/sys/class/net/eth0/device/power/wakeup';

/** A wired box with sudo and a downloaded agent. `replies` are as for `stubPrograms`. */
export function createSetupHost(
  files: Record<string, string> = {},
  replies: Parameters<typeof stubPrograms>[1] = {},
): LinuxHost {
  const host = createTestHost(
    { [DOWNLOAD_PATH]: 'new build', '/usr/bin/sudo': '', '/usr/bin/passwd': '', ...files },
    {
      executablePath: DOWNLOAD_PATH,
      listInterfaceAddresses: () => [
        {
          interfaceName: 'eth0',
          macAddress: '02:00:00:00:00:01',
          family: 'IPv4',
          address: '127.0.1.20',
          prefixLength: 24,
        },
      ],
    },
  );
  stubPrograms(host, {
    'id -- deck': 'uid=1000(deck) gid=1001(deck) groups=1001(deck),998(wheel)\n',
    'passwd --status': 'deck P 2026-01-01 0 99999 7 -1\n',
    '-- armrest-agent.service': formatUnitBlock({ Id: 'armrest-agent.service' }),
    '-- display-manager.service': formatUnitBlock(),
    '-- firewalld.service': formatUnitBlock({ ActiveState: 'inactive' }),
    CanReboot: '{"type":"s","data":["yes"]}',
    ...replies,
  });
  return host;
}

export function listCommandLines(host: LinuxHost, programName: string): string[] {
  const commands = listExecutedCommands(host).filter(([program]) => program === programName);
  return commands.map((argv) => argv.join(' '));
}
