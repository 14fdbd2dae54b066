import type { Command } from 'commander';
import * as z from 'zod';
import { requestPairingCode, sendControlRequest } from '../control/controlClient';
import type { LinuxHost } from '../host/linuxHost.types';
import { formatPairingCode } from '../pairing/formatPairingCode';
import { pinOutcomeSchema } from '../pairing/pairing.types';
import { PIN_LIFETIME_MS } from '../pairing/pinSession';
import { pairedDeviceSchema, revokedDeviceSchema } from '../state/pairedDevice';

const FAILURE_REASONS = {
  expired: 'The PIN expired.',
  cancelled: 'A newer PIN replaced this one, or the agent stopped.',
  disabled: 'Too many wrong PINs were entered.',
};

export function registerPairingCommands(program: Command, host: LinuxHost): void {
  program
    .command('pair')
    .description('show a new PIN and QR code, and wait for a phone')
    .option('--json', "print the QR code's payload and exit")
    .action(async (options: { json?: boolean }) => {
      const pairingCode = await requestPairingCode(host);
      if (options.json) {
        console.log(JSON.stringify(pairingCode.qrPayload));
        return;
      }
      console.log(formatPairingCode(pairingCode));
      await waitForPairedDevice(host);
    });

  program
    .command('list-devices')
    .description('list the paired phones')
    .action(() => printDevices(host));

  program
    .command('revoke-device')
    .description("end a phone's access to this box")
    .argument('<id>', 'an id from list-devices')
    .action((deviceId: string) => revokeDevice(host, deviceId.trim().toLowerCase()));
}

async function waitForPairedDevice(host: LinuxHost): Promise<void> {
  console.log('Waiting for your phone. The PIN stays valid if you press Ctrl-C.');
  const outcome = await sendControlRequest(
    host,
    { method: 'GET', path: '/pairing/outcome', timeoutMs: 2 * PIN_LIFETIME_MS },
    pinOutcomeSchema,
  );
  if (outcome.status !== 'paired') {
    throw new Error(`${FAILURE_REASONS[outcome.status]} Run "armrest-agent pair" to try again.`);
  }
  console.log(`${outcome.deviceName} is paired.`);
}

async function printDevices(host: LinuxHost): Promise<void> {
  const devices = await sendControlRequest(
    host,
    { method: 'GET', path: '/devices' },
    z.array(pairedDeviceSchema),
  );
  if (devices.length === 0) console.log('No phone is paired. Run "armrest-agent pair" to add one.');
  for (const { id, pairedAt, name, access } of devices) {
    const suffix = access === 'guest' ? ' (guest)' : '';
    console.log(`${id}  paired ${new Date(pairedAt).toDateString()}  ${name}${suffix}`);
  }
}

async function revokeDevice(host: LinuxHost, deviceId: string): Promise<void> {
  const { name, isSaved } = await sendControlRequest(
    host,
    { method: 'DELETE', path: `/devices?id=${encodeURIComponent(deviceId)}` },
    revokedDeviceSchema,
  );
  console.log(`${name} can no longer use this box.`);
  if (isSaved) return;
  console.log(
    'This is not saved yet, because the disk is full or not writable. The agent saves it as soon as\n' +
      'it can. Free some space before the box restarts, or that phone gets its access back.',
  );
}
