import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import type { DisplaySession } from '@armrest/shared';
import type { SimulatedMachine } from '../simulatedMachine';

const WRAPPED_COMMAND_TIMEOUT_MS = 5000;

const STEAMOSCTL_SESSIONS: Record<string, DisplaySession> = {
  'switch-to-game-mode': 'game',
  'switch-to-desktop-mode': 'desktop',
};
const SESSION_SELECT_SESSIONS: Record<string, DisplaySession> = {
  gamescope: 'game',
  plasma: 'desktop',
};

/** Installs `systemd-run`, `xdg-open` and the session switcher of the machine's kind. */
export function installSessionPrograms(
  machine: SimulatedMachine,
  switchSession: (session: DisplaySession) => void,
): void {
  const runSwitcher = (sessions: Record<string, DisplaySession>, argument: string) => {
    const session = sessions[argument];
    if (!session) return { exitCode: 1, stderr: `!! Unrecognized session '${argument}'\n` };
    switchSession(session);
    return {};
  };

  machine.installProgram('systemd-run', (args) => runTransientUnit(machine, args));
  machine.installProgram('xdg-open', () => ({}));
  if (machine.profile.kind === 'handheld') {
    machine.installProgram('steamosctl', ([command = '']) =>
      command === 'get-default-login-mode'
        ? { stdout: 'game\n' }
        : runSwitcher(STEAMOSCTL_SESSIONS, command),
    );
  } else {
    machine.installProgram('steamos-session-select', ([sessionName = '']) =>
      runSwitcher(SESSION_SELECT_SESSIONS, sessionName),
    );
  }
}

/** Starts the processes of `session` and returns their ids. */
export function startSessionProcesses(
  machine: SimulatedMachine,
  session: DisplaySession,
): number[] {
  switch (session) {
    case 'game':
      machine.writeFile(
        `${machine.runtimeDirectory}/gamescope-environment`,
        'DISPLAY=:0\nGAMESCOPE_WAYLAND_DISPLAY=gamescope-0\nXDG_CURRENT_DESKTOP=gamescope\n',
      );
      return [machine.startProcess({ argv: ['gamescope-wl'] })];
    case 'desktop': {
      const environment = {
        DISPLAY: ':1',
        WAYLAND_DISPLAY: 'wayland-0',
        XAUTHORITY: `${machine.runtimeDirectory}/xauth_plasma`,
      };
      return [
        machine.startProcess({ argv: ['/usr/bin/kwin_wayland', '--xwayland'] }),
        machine.startProcess({ argv: ['/usr/bin/plasmashell', '--no-respawn'], environment }),
      ];
    }
    case 'unknown':
      return [];
  }
}

async function runTransientUnit(
  machine: SimulatedMachine,
  args: string[],
): Promise<Partial<ProgramResult>> {
  const [program = '', ...programArguments] = args.slice(args.indexOf('--') + 1);
  if (!existsSync(machine.resolvePath(`/usr/bin/${basename(program)}`))) {
    const stderr = `Failed to find executable ${program}: No such file or directory\n`;
    return { exitCode: 1, stderr };
  }
  const argv = [program, ...programArguments.map((argument) => argument.replaceAll('$$', '$'))];
  // systemd-run reports that the unit started, regardless of the program's exit code.
  await machine.runProgram({ argv, timeoutMs: WRAPPED_COMMAND_TIMEOUT_MS });
  return { stderr: `Running as unit: run-u${machine.recordedCommands.length}.service\n` };
}
