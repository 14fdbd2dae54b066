import type { LinuxHost } from './linuxHost.types';

/** The files that `setup` writes. Each account has its own, so `uninstall` leaves another's. */
export function getSystemPaths({ userName }: LinuxHost) {
  const baseName = `armrest-agent-${userName}`;
  return {
    accessLists: `/etc/tmpfiles.d/${baseName}.conf`,
    polkitRule: `/etc/polkit-1/rules.d/40-${baseName}.rules`,
    cecRule: `/etc/udev/rules.d/99-${baseName}.rules`,
    wakeOnLan: `/etc/systemd/network/99-default.link.d/${baseName}.conf`,
    keepList: `/etc/atomic-update.conf.d/${baseName}.conf`,
  };
}
