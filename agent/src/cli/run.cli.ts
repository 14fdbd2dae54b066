import { isIP } from 'node:net';
import { isatty } from 'node:tty';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { InvalidArgumentError, type Command } from 'commander';
import { AGENT_VERSION } from '../agentVersion';
import { WILDCARD_IP } from '../discovery/agentEndpoint';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { LOOPBACK_IP } from '../http/peerAddress';
import { startAgent } from '../startAgent';
import { formatPairingCode } from '../pairing/formatPairingCode';

const MAX_PORT = 65_535;
const STDOUT_DESCRIPTOR = 1;

export function registerRunCommand(program: Command, host: LinuxHost): void {
  program
    .command('run')
    .description('serve in the foreground')
    .option('--host <address>', 'IP address to listen on', parseBindAddress, WILDCARD_IP)
    .option('--port <number>', 'TCP port to listen on', parsePort, DEFAULT_AGENT_PORT)
    .action(async (options: { host: string; port: number }) => {
      const agent = await startAgent(host, { bindAddress: options.host, port: options.port });
      const stopSignal = waitForStopSignal();
      logEvent(host, 'Listening', {
        host: options.host,
        port: agent.port,
        fingerprint: agent.fingerprint,
        version: AGENT_VERSION,
      });
      // Under systemd the output is the journal, which must never hold a PIN.
      if (isatty(STDOUT_DESCRIPTOR)) console.log(formatPairingCode(await agent.openPairing()));

      await stopSignal;
      await agent.stop();
      // A read from a hung mount would otherwise keep the process alive.
      process.exit(0);
    });
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
}

function parseBindAddress(text: string): string {
  if (text.toLowerCase() === 'localhost') return LOOPBACK_IP;
  if (!isIP(text)) throw new InvalidArgumentError('Expected an IP address of this box.');
  return text;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(`Expected a number from 0 to ${MAX_PORT}.`);
  }
  return Number(text);
}
