import { Command } from 'commander';
import { AGENT_VERSION } from '../agentVersion';
import type { LinuxHost } from '../host/linuxHost.types';
import { registerLauncherCommands } from '../launchers/launchers.cli';
import { registerSetupCommands } from '../setup/setup.cli';
import { registerAllowlistCommand } from './allowlist.cli';
import { registerPairingCommands } from './pairing.cli';
import { registerRunCommand } from './run.cli';

export function createProgram(host: LinuxHost): Command {
  const program = new Command('armrest-agent')
    .description('Lets the Armrest app on your phone monitor and control this box.')
    .version(AGENT_VERSION)
    .enablePositionalOptions()
    .showHelpAfterError('Run "armrest-agent --help" for usage.');
  registerSetupCommands(program, host);
  registerRunCommand(program, host);
  registerPairingCommands(program, host);
  registerAllowlistCommand(program, host);
  registerLauncherCommands(program, host);
  return program;
}
