import type { CommandGroup } from './command.types';

const PROBE_TIMEOUT_MS = 3000;
const POWER_TIMEOUT_MS = 10_000;
const SESSION_TIMEOUT_MS = 25_000;
const RESTART_TIMEOUT_MS = 40_000;
const LOGIND_CALL = [
  'busctl',
  '--system',
  '--json=short',
  'call',
  'org.freedesktop.login1',
  '/org/freedesktop/login1',
  'org.freedesktop.login1.Manager',
];

export const ACTION_COMMANDS = {
  probeSteamosctl: {
    purpose: 'Check whether steamosctl can switch sessions',
    argv: ['steamosctl', 'get-default-login-mode'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  switchToGameMode: {
    purpose: 'Return to Game Mode',
    argv: ['steamosctl', 'switch-to-game-mode'],
    timeoutMs: SESSION_TIMEOUT_MS,
  },
  switchToDesktop: {
    purpose: 'Switch to Desktop',
    argv: ['steamosctl', 'switch-to-desktop-mode'],
    timeoutMs: SESSION_TIMEOUT_MS,
  },
  selectGamescopeSession: {
    purpose: 'Return to Game Mode on a box without steamosctl',
    argv: ['steamos-session-select', 'gamescope'],
    timeoutMs: SESSION_TIMEOUT_MS,
  },
  selectPlasmaSession: {
    purpose: 'Switch to Desktop on a box without steamosctl',
    argv: ['steamos-session-select', 'plasma'],
    timeoutMs: SESSION_TIMEOUT_MS,
  },
  selectSteamPlusSession: {
    purpose: "Return to Game Mode with ChimeraOS's session names",
    argv: ['steamos-session-select', 'steam-plus'],
    timeoutMs: SESSION_TIMEOUT_MS,
  },
  selectDesktopSession: {
    purpose: "Switch to Desktop with ChimeraOS's session names",
    argv: ['steamos-session-select', 'desktop'],
    timeoutMs: SESSION_TIMEOUT_MS,
  },
  restartDisplayManager: {
    purpose: 'Restart the display session',
    argv: ['systemctl', '--no-ask-password', 'restart', 'display-manager.service'],
    timeoutMs: RESTART_TIMEOUT_MS,
  },
  showActiveSeatSession: {
    purpose: 'Check that a login screen or desktop follows a restart on a box without Game Mode',
    argv: ['loginctl', 'show-seat', '--property=ActiveSession', '--value', 'seat0'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  checkPowerRequest: {
    purpose: 'Ask logind whether it would allow Suspend, Reboot or PowerOff',
    argv: [...LOGIND_CALL, 'Can{powerRequest}'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  listInhibitors: {
    purpose: 'Find the programs that block sleep or shutdown',
    argv: [...LOGIND_CALL, 'ListInhibitors'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  monitorShutdown: {
    purpose: 'Tell an open app that the box is about to sleep, reboot or power off',
    argv: ['dbus-monitor', '--system', '{matchRule}'],
    timeoutMs: Infinity,
    isReadOnly: true,
  },
  suspend: {
    purpose: 'Put the box to sleep',
    argv: ['systemctl', '--no-ask-password', 'suspend'],
    timeoutMs: POWER_TIMEOUT_MS,
  },
  reboot: {
    purpose: 'Reboot the box',
    argv: ['systemctl', '--no-ask-password', 'reboot'],
    timeoutMs: POWER_TIMEOUT_MS,
  },
  powerOff: {
    purpose: 'Power off the box',
    argv: ['systemctl', '--no-ask-password', 'poweroff'],
    timeoutMs: POWER_TIMEOUT_MS,
  },
} satisfies CommandGroup;
