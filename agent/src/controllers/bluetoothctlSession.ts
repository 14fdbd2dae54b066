import { pollUntil } from '@armrest/shared';
import { COMMAND_TABLE } from '../commands/commandTable';
import { streamCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import type { Requester } from '../http/http.types';
import type { BluezAdapter } from './bluezObjects';

const RESULT_PATTERN =
  /Discovery started|Pairing successful|Failed to (start discovery|pair).*|Device \S+ not available/;

/**
 * A `bluetoothctl` that runs one command and then stays open, because discovery and the pairing
 * agent end with its D-Bus connection. The timeout of `openBluetoothSession` closes it.
 */
export class BluetoothctlSession {
  private readonly abortController = new AbortController();
  private result: string | undefined;

  constructor(host: LinuxHost, adapter: BluezAdapter, commandLine: string, requester: Requester) {
    const { timeoutMs } = COMMAND_TABLE.openBluetoothSession;
    // With two adapters, bluetoothctl's default one varies.
    const input = `select ${adapter.address}\n${commandLine}\n`;

    const timer = setTimeout(() => this.closeSession(), timeoutMs);
    void streamCommand(host, 'openBluetoothSession', {
      requester,
      input,
      signal: this.abortController.signal,
      onLine: (line) => (this.result ??= RESULT_PATTERN.exec(line)?.[0]),
    }).finally(() => {
      clearTimeout(timer);
      this.closeSession();
    });
  }

  get isOpen(): boolean {
    return !this.abortController.signal.aborted;
  }

  /** Resolves to the line that reports the command's result, or to `none` without one. */
  async waitForResult(timeoutMs: number): Promise<string> {
    await pollUntil(() => this.result ?? !this.isOpen, { timeoutMs });
    return this.result ?? 'none';
  }

  closeSession(): void {
    this.abortController.abort();
  }
}
