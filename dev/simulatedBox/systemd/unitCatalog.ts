export const DISPLAY_MANAGER_UNIT = 'system/sddm.service';
export const GAME_MODE_UNIT = 'user/gamescope-session.service';
/** Only SteamOS has this unit. */
export const STEAM_LAUNCHER_UNIT = 'user/steam-launcher.service';

export const UNIT_CONDITIONS = {
  running: { activeState: 'active', subState: 'running', result: 'success', restartCount: 0 },
  stopped: { activeState: 'inactive', subState: 'dead', result: 'success', restartCount: 0 },
  failed: { activeState: 'failed', subState: 'failed', result: 'exit-code', restartCount: 0 },
  'crash-looping': {
    activeState: 'activating',
    subState: 'auto-restart',
    result: 'exit-code',
    restartCount: 7,
  },
};
export type UnitCondition = keyof typeof UNIT_CONDITIONS;

export interface SimulatedUnit {
  description: string;
  condition: UnitCondition;
}

const INITIAL_UNITS: [unit: string, description: string, condition?: UnitCondition][] = [
  ['system/NetworkManager.service', 'Network Manager'],
  ['system/avahi-daemon.service', 'Avahi mDNS/DNS-SD Stack'],
  ['system/bluetooth.service', 'Bluetooth service'],
  ['system/cups.service', 'CUPS Scheduler', 'stopped'],
  ['system/dbus-broker.service', 'D-Bus System Message Bus'],
  ['system/firewalld.service', 'firewalld - dynamic firewall daemon'],
  ['system/polkit.service', 'Authorization Manager'],
  [DISPLAY_MANAGER_UNIT, 'Simple Desktop Display Manager'],
  ['system/sshd.service', 'OpenSSH server daemon', 'stopped'],
  ['system/systemd-journald.service', 'Journal Service'],
  ['system/systemd-logind.service', 'User Login Management'],
  ['system/systemd-resolved.service', 'Network Name Resolution'],
  ['system/systemd-timesyncd.service', 'Network Time Synchronization'],
  ['system/systemd-udevd.service', 'Rule-based Manager for Device Events and Files'],
  ['system/udisks2.service', 'Disk Manager'],
  ['system/upower.service', 'Daemon for power management'],
  ['system/user@1000.service', 'User Manager for UID 1000'],
  ['user/armrest-agent.service', 'Armrest agent'],
  ['user/dbus-broker.service', 'D-Bus User Message Bus'],
  [GAME_MODE_UNIT, 'Gamescope Session'],
  ['user/pipewire.service', 'PipeWire Multimedia Service'],
  ['user/pipewire-pulse.service', 'PipeWire PulseAudio'],
  ['user/sunshine.service', 'Self-hosted game stream host for Moonlight', 'failed'],
  ['user/syncthing.service', 'Syncthing - Open Source Continuous File Synchronization', 'stopped'],
  ['user/wireplumber.service', 'Multimedia Service Session Manager'],
  ['user/xdg-desktop-portal.service', 'Portal service'],
];

export function createUnitCatalog(): Map<string, SimulatedUnit> {
  return new Map(
    INITIAL_UNITS.map(([unit, description, condition = 'running']) => [
      unit,
      { description, condition },
    ]),
  );
}
