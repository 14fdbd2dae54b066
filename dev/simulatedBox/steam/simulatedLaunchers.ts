import { basename } from 'node:path';
import { LAUNCHER_STARTUP_MS } from '@armrest/agent/src/launchers/launcherStartup';
import type { SimulatedMachine } from '../simulatedMachine';

const INSTALLED_FLATPAK_IDS = ['tv.kodi.Kodi', 'com.moonlight_stream.Moonlight'];

/** Installs the programs of some default launchers, and the agent's `run-launcher` command. */
export function installLauncherPrograms(machine: SimulatedMachine): void {
  const wrapperIdsByProgramId = new Map<number, number>();

  machine.installProgram('retroarch', () => ({}));
  machine.installProgram('flatpak', () => ({}));
  for (const id of INSTALLED_FLATPAK_IDS) {
    machine.writeFile(`/var/lib/flatpak/app/${id}/current`, '');
  }
  machine.installProgram(basename(machine.executablePath), (agentArguments) => {
    const parentProcessId = machine.startProcess({
      argv: [machine.executablePath, ...agentArguments],
      // The process is backdated, so that the agent does not wait for its startup.
      startedAtMs: Date.now() - LAUNCHER_STARTUP_MS,
    });
    const programId = machine.startProcess({ argv: ['launched-program'], parentProcessId });
    wrapperIdsByProgramId.set(programId, parentProcessId);
    return {};
  });

  // `run-launcher` exits after its program, and the program exits when it loses its display.
  machine.on('processEnded', (processId) => {
    const wrapperId = wrapperIdsByProgramId.get(processId);
    wrapperIdsByProgramId.delete(processId);
    if (wrapperId !== undefined) machine.endProcess(wrapperId);
  });
  machine.on('sessionChanged', () => {
    for (const programId of [...wrapperIdsByProgramId.keys()]) machine.endProcess(programId);
  });
}
