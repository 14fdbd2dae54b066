import type { LinuxHost, ProgramResult } from '../host/linuxHost.types';

/** A string is standard output. A function can reject, or change the host's files. */
type ProgramReply = string | Partial<ProgramResult> | (() => Promise<Partial<ProgramResult>>);

/**
 * Resolves each command to the first of `replies` whose key occurs in its command line. Any other
 * command succeeds without output.
 */
export function stubPrograms(host: LinuxHost, replies: Record<string, ProgramReply>): void {
  jest.mocked(host.runProgram).mockImplementation(async ({ argv }) => {
    const commandLine = argv.join(' ');
    const reply = Object.entries(replies).find(([key]) => commandLine.includes(key))?.[1] ?? '';
    const result = typeof reply === 'function' ? await reply() : reply;
    const fields = typeof result === 'string' ? { stdout: result } : result;
    return { exitCode: 0, stdout: '', stderr: '', ...fields };
  });
}

/** The argument vectors that a test host has run, oldest first. */
export function listExecutedCommands(host: LinuxHost): (readonly string[])[] {
  return jest.mocked(host.runProgram).mock.calls.map(([{ argv }]) => argv);
}
