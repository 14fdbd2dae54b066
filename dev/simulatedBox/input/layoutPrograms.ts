import type { SimulatedMachine } from '../simulatedMachine';
import { getMessageBuses } from '../systemd/messageBus';

const KDE_LAYOUT_NAMES = ['us', 'de', 'fr'];

/**
 * Installs the programs that report the keyboard layout. As on a real box, only the running session
 * knows the active one: the system layout and the first entry of `kxkbrc` stay `us`.
 */
export function installLayoutPrograms(
  machine: SimulatedMachine,
  getLayoutName: () => string,
): void {
  machine.installProgram('localectl', () => ({
    stdout: 'System Locale: LANG=en_US.UTF-8\n   X11 Layout: us\n',
  }));
  machine.installProgram('xprop', () => ({
    stdout: `GAMESCOPE_KEYBOARD_LAYOUT(STRING) = "${getLayoutName()}"\n`,
  }));
  machine.writeFile(
    `${machine.profile.homeDirectory}/.config/kxkbrc`,
    `[Layout]\nLayoutList=${KDE_LAYOUT_NAMES.join()}\nUse=true\n`,
  );
  getMessageBuses(machine).user.set('org.kde.keyboard', () => ({
    type: 'u',
    data: [KDE_LAYOUT_NAMES.indexOf(getLayoutName())],
  }));
}
