import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { waitUntil } from '../../support/waitUntil';

/** Where the compiled agent is copied, as a download would be. */
export const DOWNLOAD_PATH = '/opt/armrest-agent';
export const INSTALLED_AGENT = '~/.local/bin/armrest-agent';
/** For one step of the emulated guest, on a busy host. */
export const GUEST_TIMEOUT_MS = 120_000;
const BOOT_TIMEOUT_MS = 300_000;

type GuestUser = 'deck' | 'root' | 'visitor';

interface ShellResult {
  exitCode: number | null;
  output: string;
}

export function getSshConfigPath(): string {
  const configPath = process.env.GUEST_SSH_CONFIG_PATH;
  if (!configPath) throw new Error('GUEST_SSH_CONFIG_PATH is unset: run "npm run test:linux"');
  return configPath;
}

/** One run of `ssh`. */
export class GuestProcess {
  readonly result: Promise<ShellResult>;
  private readonly sshProcess: ChildProcessWithoutNullStreams;
  private rawOutput = '';

  constructor(...sshArguments: string[]) {
    this.sshProcess = spawn('ssh', ['-F', getSshConfigPath(), ...sshArguments]);
    for (const stream of [this.sshProcess.stdout, this.sshProcess.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.rawOutput += text));
    }
    this.result = once(this.sshProcess, 'close').then(() => ({
      exitCode: this.sshProcess.exitCode,
      output: this.output.trim(),
    }));
  }

  /** Standard output and standard error so far, as plain text. */
  get output(): string {
    return stripVTControlCharacters(this.rawOutput).replaceAll('\r', '');
  }

  async waitForOutput(expectedText: string): Promise<void> {
    const hasText = () => this.output.includes(expectedText);
    await waitUntil(hasText, GUEST_TIMEOUT_MS).catch(() => {
      throw new Error(`Output is missing: expectedText=${expectedText} output=${this.output}`);
    });
  }

  async answerPrompt(promptText: string, answer: string): Promise<void> {
    await this.waitForOutput(promptText);
    this.writeLine(answer);
  }

  writeLine(line: string): void {
    this.sshProcess.stdin.write(`${line}\n`);
  }

  /** Does not poll, so a caller can time the output. */
  async waitForNextOutput(): Promise<void> {
    await once(this.sshProcess.stdout, 'data', { signal: AbortSignal.timeout(GUEST_TIMEOUT_MS) });
  }

  async stopProcess(): Promise<void> {
    this.sshProcess.kill();
    await this.result;
  }
}

/** The terminal's hangup ends `command` when the returned process is stopped. */
export function startOnTerminal(user: GuestUser, command: string): GuestProcess {
  return new GuestProcess('-tt', `${user}@guest`, command);
}

/** Runs a file of this directory as root. */
export function startPythonScript(fileName: string, ...scriptArguments: string[]): GuestProcess {
  const script = readFileSync(join(__dirname, fileName), 'base64');
  const command = `python3 -c "$(echo ${script} | base64 --decode)" ${scriptArguments.join(' ')}`;
  return startOnTerminal('root', command);
}

export function runInGuest(user: GuestUser, command: string): Promise<ShellResult> {
  return new GuestProcess('-n', `${user}@guest`, command).result;
}

/** Resolves to the output. Rejects on a non-zero exit code. */
export async function runCheckedInGuest(user: GuestUser, command: string): Promise<string> {
  const { exitCode, output } = await runInGuest(user, command);
  if (exitCode === 0) return output;
  throw new Error(
    `Command failed: command=${command} exitCode=${String(exitCode)} output=${output}`,
  );
}

/** Closes the shared SSH connection of `user`, which ends that user's login session. */
export async function logOut(user: GuestUser): Promise<void> {
  await new GuestProcess('-O', 'exit', `${user}@guest`).result;
}

export function waitForBoot(): Promise<void> {
  return waitUntil(async () => {
    const { output } = await runInGuest('root', 'systemctl is-system-running --wait');
    return ['running', 'degraded'].includes(output);
  }, BOOT_TIMEOUT_MS);
}
