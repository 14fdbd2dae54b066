import type { LinuxHost, ProgramResult, StreamRequest } from '../host/linuxHost.types';
import { logOperationFailure, logRequest } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { buildArgv } from './buildArgv';
import type { CommandDefinition, PlaceholderValues } from './command.types';
import { COMMAND_TABLE, type CommandId } from './commandTable';

const DEFAULT_MAX_OUTPUT_BYTES = 1024 * 1024;

export interface CommandOptions {
  values?: PlaceholderValues;
  /** Omitted when the agent or its CLI runs the command for itself. */
  requester?: Requester;
  /** Text in `values` that must reach neither the log nor an error message. */
  secret?: string;
}

type StreamOptions = Omit<StreamRequest, 'argv'> & Omit<CommandOptions, 'secret'>;

/** Resolves on any exit code. Throws `command_failed` when the program is missing or times out. */
export async function runCommand(
  host: LinuxHost,
  commandId: CommandId,
  { values = {}, requester, secret }: CommandOptions = {},
): Promise<ProgramResult> {
  const definition: CommandDefinition = COMMAND_TABLE[commandId];
  const { timeoutMs, maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES } = definition;
  const argv = buildArgv(definition.argv, values);
  if (!definition.isReadOnly) {
    const redactedArgv = argv.map((argument) => redactSecret(argument, secret));
    logRequest(host, requester, 'Running command', { argv: redactedArgv });
  }
  try {
    return await host.runProgram({ argv, timeoutMs, maxOutputBytes });
  } catch (error) {
    const message = `Command did not finish: commandId=${commandId} cause=${String(error)}`;
    throwCommandFailure(host, redactSecret(message, secret));
  }
}

/** Resolves to the standard output. Throws `command_failed` on a non-zero exit code too. */
export async function runCheckedCommand(
  host: LinuxHost,
  commandId: CommandId,
  options?: CommandOptions,
): Promise<string> {
  const { exitCode, stdout, stderr } = await runCommand(host, commandId, options);
  if (exitCode !== 0) {
    const message = `Command failed: commandId=${commandId} exitCode=${exitCode} stderr=${stderr.trim()}`;
    throwCommandFailure(host, redactSecret(message, options?.secret));
  }
  return stdout;
}

/** Runs a command without a timeout. Resolves when it has ended, and logs an early end. */
export async function streamCommand(
  host: LinuxHost,
  commandId: CommandId,
  { values = {}, requester, ...request }: StreamOptions,
): Promise<void> {
  const definition: CommandDefinition = COMMAND_TABLE[commandId];
  const argv = buildArgv(definition.argv, values);
  if (!definition.isReadOnly) {
    logRequest(host, requester, 'Running command', { argv, input: request.input });
  }
  try {
    await host.streamProgram({ ...request, argv });
  } catch (error) {
    logOperationFailure(host, `Command ended: commandId=${commandId} cause=${String(error)}`);
  }
}

/** Logs `message` first, because a caller may catch the error and continue. */
function throwCommandFailure(host: LinuxHost, message: string): never {
  logOperationFailure(host, message);
  throw new ApiError('command_failed', message);
}

function redactSecret(text: string, secret: string | undefined): string {
  return secret ? text.replaceAll(secret, '[redacted]') : text;
}
