import type { ActionId } from '@armrest/shared';

const COMMAND_PATTERNS: [ActionId, RegExp][] = [
  // A command that systemd-run wraps is recorded twice, so only the unwrapped one counts.
  ['open-big-picture', /^steam .*(open\/bigpicture|-gamepadui)$/],
  ['close-big-picture', /^steam .*close\/bigpicture$/],
  ['switch-to-game-mode', /^(steamosctl switch-to-game-mode|steamos-session-select gamescope)$/],
  ['switch-to-desktop', /^(steamosctl switch-to-desktop-mode|steamos-session-select plasma)$/],
  ['restart-display-session', /^systemctl .*restart display-manager\.service$/],
  ['restart-audio', /^systemctl --user restart -- pipewire\.service /],
  ['suspend', /^systemctl .*suspend$/],
  ['reboot', /^systemctl .*reboot$/],
  ['power-off', /^systemctl .*poweroff$/],
  ['roll-back-os', /^rpm-ostree rollback$|-reboot-other$/],
];

export function findRecordedActions(recordedCommands: string[][]): ActionId[] {
  return recordedCommands.flatMap(
    (argv) => COMMAND_PATTERNS.find(([, pattern]) => pattern.test(argv.join(' ')))?.[0] ?? [],
  );
}
