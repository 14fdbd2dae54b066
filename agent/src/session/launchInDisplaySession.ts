import type { AgentContext } from '../agentContext';
import { buildArgv } from '../commands/buildArgv';
import { COMMAND_TABLE, type CommandId } from '../commands/commandTable';
import { runCheckedCommand, type CommandOptions } from '../commands/runCommand';
import { formatEnvironment, readDisplayEnvironment } from './displayEnvironment';

/**
 * Starts the table entry `commandId` as a transient unit, so that it outlives the agent. Resolves
 * when the unit has started, not when the program exits.
 */
export async function launchInDisplaySession(
  context: Pick<AgentContext, 'host' | 'processScanner'>,
  commandId: CommandId,
  { values = {}, requester, secret }: CommandOptions = {},
): Promise<void> {
  const [program = '', ...programArguments] = buildArgv(COMMAND_TABLE[commandId].argv, values);
  await runCheckedCommand(context.host, 'startTransientUnit', {
    values: {
      // A program can print its arguments, and the journal stores them with each line of output.
      standardOutput: secret ? 'null' : [],
      environment: formatEnvironment(readDisplayEnvironment(context)),
      command: [program, ...programArguments.map(escapeVariableExpansion)],
    },
    requester,
    secret: secret && escapeVariableExpansion(secret),
  });
}

/** systemd expands `$NAME` in a unit's arguments, though not in its program; `$$` is a literal `$`. */
function escapeVariableExpansion(argument: string): string {
  return argument.replaceAll('$', () => '$$');
}
