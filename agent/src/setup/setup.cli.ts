import type { Command } from 'commander';
import { AGENT_VERSION } from '../agentVersion';
import type { LinuxHost } from '../host/linuxHost.types';
import { validateUserName } from './account';
import { promptOnTerminal, type ConfirmationPrompt } from './confirmationPrompt';
import { runSetup } from './runSetup';
import { runUninstall } from './runUninstall';
import { printStatusReport } from './statusReport';

interface ConfirmationOptions {
  yes?: boolean;
}

export function registerSetupCommands(program: Command, linuxHost: LinuxHost): void {
  // These commands describe each step themselves, and sudo logs its own calls.
  const host: LinuxHost = { ...linuxHost, writeLogLine: () => undefined };
  const addCommand = (name: string) =>
    program.command(name).hook('preAction', () => validateUserName(host));

  addCommand('setup')
    .description('install or upgrade the agent, then show a PIN and QR code')
    .option('-y, --yes', 'agree to the sudo step, Wake-on-LAN and the firewall rule')
    .action((options: ConfirmationOptions) => runSetup(host, selectPrompt(options)));

  addCommand('status')
    .description('check the service, network and permissions, and show each fix')
    .action(async () => {
      console.log(`armrest-agent ${AGENT_VERSION} on ${host.hostname}\n`);
      const failureCount = await printStatusReport(host);
      if (failureCount > 0) process.exitCode = 1;
    });

  addCommand('uninstall')
    .description('remove the agent, its permissions and every pairing')
    .option('-y, --yes', 'do not ask for confirmation')
    .action((options: ConfirmationOptions) => runUninstall(host, selectPrompt(options)));
}

function selectPrompt({ yes }: ConfirmationOptions): ConfirmationPrompt {
  return yes ? () => Promise.resolve(true) : promptOnTerminal;
}
