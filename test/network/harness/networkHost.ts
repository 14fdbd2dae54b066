import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface RunningProgram {
  /** The lines of standard output and standard error so far. */
  outputLines: string[];
  stopProgram: () => Promise<void>;
}

/** One device of the test network, which is one network namespace. */
export class NetworkHost {
  private readonly children = new Set<ChildProcess>();

  /** `commandPrefix` runs the arguments that follow it inside the namespace. */
  constructor(readonly commandPrefix: readonly string[]) {}

  /** Returns the standard output. Throws on a non-zero exit code. */
  runProgram(argv: string[], input = ''): string {
    const [program = '', ...programArguments] = [...this.commandPrefix, ...argv];
    return execFileSync(program, programArguments, { input, encoding: 'utf8' });
  }

  /** Each of `commands` is the arguments of one `ip` call, such as `link set eth0 down`. */
  runIpCommands(...commands: string[]): void {
    this.runProgram(['ip', '-batch', '-'], commands.join('\n'));
  }

  startProgram(argv: string[], onLine?: (line: string) => void): RunningProgram {
    const [program = '', ...programArguments] = [...this.commandPrefix, ...argv];
    const child = spawn(program, programArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
    this.children.add(child);
    child.once('exit', () => this.children.delete(child));

    const outputLines: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        onLine?.(line);
      });
    }
    return { outputLines, stopProgram: () => this.stopChild(child) };
  }

  async stopPrograms(): Promise<void> {
    await Promise.all([...this.children].map((child) => this.stopChild(child)));
  }

  private async stopChild(child: ChildProcess): Promise<void> {
    if (!this.children.has(child)) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }
}
