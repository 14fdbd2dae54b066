import { formatLauncherCommand } from '@armrest/shared';
import type { Command } from 'commander';
import { COMMAND_TABLE } from '../commands/commandTable';
import type { LinuxHost } from '../host/linuxHost.types';
import { listAllowedLaunchers } from '../launchers/launcherAllowlist';

export function registerAllowlistCommand(program: Command, host: LinuxHost): void {
  program
    .command('allowlist')
    .description('list every command that the agent can run')
    .action(() => {
      const launchers = listAllowedLaunchers(host);
      console.log('Built-in commands, run without a shell. The agent fills in each {name}.\n');
      for (const { argv, purpose } of Object.values(COMMAND_TABLE)) {
        console.log(`  ${argv.join(' ')}\n      ${purpose}`);
      }
      console.log('\nLauncher commands. Change them with "armrest-agent allow" and "disallow".\n');
      for (const { argv } of launchers) console.log(`  ${formatLauncherCommand(argv)}`);
    });
}
