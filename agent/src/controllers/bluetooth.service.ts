import { createCallDeduplicator, pollUntil, type BluetoothState } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { BluetoothctlSession } from './bluetoothctlSession';
import { readBluezObjects, type BluezAdapter, type BluezPad } from './bluezObjects';

const SCAN_START_TIMEOUT_MS = 10_000;
const PAIRING_TIMEOUT_MS = 30_000;
const BOND_TIMEOUT_MS = 2000;

/** Scans for, pairs, connects and forgets Bluetooth game controllers. */
export class BluetoothService {
  private readonly host: LinuxHost;
  private readonly startOrJoinCall = createCallDeduplicator<string>();
  private scanSession: BluetoothctlSession | undefined;

  constructor({ host, events }: AgentContext) {
    this.host = host;
    events.on('stopping', () => this.stopScan());
  }

  async readState(): Promise<BluetoothState> {
    const { adapters, pads } = await readBluezObjects(this.host);
    const adapter = selectAdapter(adapters);
    if (!adapter) return { adapter: 'missing', isScanning: false, pads: [] };
    return {
      adapter: adapter.isPowered ? 'on' : 'off',
      isScanning: adapter.isPowered && this.scanSession?.isOpen === true,
      pads: pads
        .filter(({ isBonded, isInRange }) => isBonded || isInRange)
        .map(({ address, name, isBonded, isConnected }) => ({
          address,
          name,
          isBonded,
          isConnected,
        })),
    };
  }

  /** Replaces a running scan. The new one ends with its session's timeout. */
  startScan(requester: Requester): Promise<void> {
    return this.startOrJoinCall('scan', async () => {
      const adapter = selectAdapter((await readBluezObjects(this.host)).adapters);
      if (!adapter) throw new ApiError('unsupported', 'Bluetooth is unavailable: adapter=missing');
      await this.powerOnAdapter(adapter, requester);

      this.stopScan();
      const session = new BluetoothctlSession(this.host, adapter, 'scan on', requester);
      this.scanSession = session;
      const result = await session.waitForResult(SCAN_START_TIMEOUT_MS);
      if (result === 'Discovery started') return;
      this.stopScan();
      throw new ApiError('command_failed', `Bluetooth scan did not start: result=${result}`);
    });
  }

  stopScan(): void {
    this.scanSession?.closeSession();
    this.scanSession = undefined;
  }

  /** Resolves when the pad is bonded. Its first connection can still have failed. */
  pairPad(address: string, requester: Requester): Promise<void> {
    return this.startOrJoinCall(`pair ${address}`, async () => {
      const pad = await this.requirePad(address);
      if (!pad.isBonded) await this.bondPad(pad, requester);
      // Discovery takes radio time from the connected pads.
      this.stopScan();
      const values = { devicePath: pad.path };
      await runCheckedCommand(this.host, 'trustBluetoothPad', { values, requester });
      await this.requestConnection(pad, requester);
    });
  }

  connectPad(address: string, requester: Requester): Promise<void> {
    return this.startOrJoinCall(`connect ${address}`, async () => {
      const pad = await this.requirePad(address);
      if (!pad.isBonded) throw new ApiError('not_found', `Pad is not bonded: address=${address}`);
      await this.powerOnAdapter(pad.adapter, requester);
      await this.requestConnection(pad, requester);
      if ((await this.findPad(address))?.isConnected) return;
      throw new ApiError('command_failed', `Pad did not connect: address=${address}`);
    });
  }

  async forgetPad(address: string, requester: Requester): Promise<void> {
    await this.removePad(await this.requirePad(address), requester);
  }

  private async bondPad(pad: BluezPad, requester: Requester): Promise<void> {
    const { address } = pad;
    const session = new BluetoothctlSession(this.host, pad.adapter, `pair ${address}`, requester);
    try {
      const result = await session.waitForResult(PAIRING_TIMEOUT_MS);
      // bluetoothctl also reports success for a pairing that stored no key.
      const timeoutMs = result === 'Pairing successful' ? BOND_TIMEOUT_MS : 0;
      const isBonded = async () => (await this.findPad(address))?.isBonded;
      if (await pollUntil(isBonded, { timeoutMs, intervalMs: 250 })) return;
      // By default, BlueZ rejects a second pairing without a PIN for a pad that counts as paired.
      if (result === 'Pairing successful') await this.removePad(pad, requester);
      throw new ApiError('command_failed', `Pad did not bond: address=${address} result=${result}`);
    } finally {
      session.closeSession();
    }
  }

  /** Ignores the logged failure, because BlueZ also reports one when the pad connected by itself. */
  private async requestConnection({ path }: BluezPad, requester: Requester): Promise<void> {
    const options = { values: { devicePath: path }, requester };
    await runCheckedCommand(this.host, 'connectBluetoothPad', options).catch(() => undefined);
  }

  private async removePad({ path, adapter }: BluezPad, requester: Requester): Promise<void> {
    const values = { adapterPath: adapter.path, devicePath: path };
    await runCheckedCommand(this.host, 'removeBluetoothPad', { values, requester });
  }

  private async powerOnAdapter(adapter: BluezAdapter, requester: Requester): Promise<void> {
    if (adapter.isPowered) return;
    const values = { adapterPath: adapter.path };
    await runCheckedCommand(this.host, 'powerOnBluetoothAdapter', { values, requester });
  }

  private async findPad(address: string): Promise<BluezPad | undefined> {
    return (await readBluezObjects(this.host)).pads.find((pad) => pad.address === address);
  }

  private async requirePad(address: string): Promise<BluezPad> {
    const pad = await this.findPad(address);
    if (!pad) throw new ApiError('not_found', `No such game controller: address=${address}`);
    return pad;
  }
}

function selectAdapter(adapters: BluezAdapter[]): BluezAdapter | undefined {
  return adapters.find(({ isPowered }) => isPowered) ?? adapters[0];
}
