import { once } from 'node:events';
import type { StreamRequest } from '@armrest/agent/src/host/linuxHost.types';
import type { SimulatedMachine } from '../simulatedMachine';
import { getMessageBuses, type BusCall, type BusReply } from '../systemd/messageBus';
import { writeKernelFiles } from './kernelFiles';
import { buildManagedObjects, getDevicePath } from './managedObjects';
import { createDevice, createDevices, type SimulatedDevice } from './simulatedDevices';

/** BlueZ, `bluetoothctl`, and the Bluetooth devices in range of one box. */
export class ControllerSimulator {
  /** rfkill keeps a `blocked` adapter from being turned on. */
  adapterState: 'on' | 'off' | 'blocked' = 'on';
  /** With `no_key`, bluetoothctl reports success although BlueZ has stored no key. */
  pairingFault: 'none' | 'rejected' | 'no_key' = 'none';

  private readonly devices = createDevices();
  private virtualPadPaths: string[] = [];
  private scanSignal: AbortSignal | undefined;

  constructor(private readonly machine: SimulatedMachine) {
    this.setBluezRunning(true);
    machine.on('virtualPadsChanged', (physicalPaths) => {
      this.virtualPadPaths = physicalPaths;
      this.updateKernelFiles();
    });
  }

  get isScanning(): boolean {
    return this.scanSignal?.aborted === false;
  }

  setBluezRunning(isRunning: boolean): void {
    const { system } = getMessageBuses(this.machine);
    if (isRunning) system.set('org.bluez', (memberName, call) => this.handleCall(memberName, call));
    else system.delete('org.bluez');
  }

  getDevice(name: string): SimulatedDevice {
    const device = this.devices.find((candidate) => candidate.name.startsWith(name));
    if (!device) throw new Error(`No such simulated Bluetooth device: name=${name}`);
    return device;
  }

  /** A bonded pad connects by itself when it is turned on. */
  setPadOn(name: string, isOn: boolean): void {
    const pad = this.getDevice(name);
    this.updateDevice(pad, { power: isOn ? 'on' : 'off', isConnected: isOn && pad.isBonded });
  }

  addConnectedPads(padCount: number): void {
    for (let index = 0; index < padCount; index++) {
      const serialNumber = this.devices.length + 1;
      const pad = createDevice(serialNumber, `Gamepad ${serialNumber}`, { power: 'on' });
      this.devices.push(pad);
      this.updateDevice(pad, { isPaired: true, isBonded: true, isConnected: true });
    }
  }

  async runBluetoothctl({ argv, input = '', onLine, signal }: StreamRequest): Promise<void> {
    this.machine.recordedCommands.push([...argv]);
    const address = /^pair (.+)$/m.exec(input)?.[1];
    const result = address ? this.pairDevice(address) : this.getDiscoveryResult();
    if (result === 'Discovery started') this.scanSignal = signal;
    onLine('Agent registered');
    onLine(result);
    await once(signal, 'abort');
  }

  private getDiscoveryResult(): string {
    if (this.adapterState === 'on') return 'Discovery started';
    return 'Failed to start discovery: org.bluez.Error.NotReady';
  }

  private pairDevice(address: string): string {
    const device = this.listKnownDevices().find((candidate) => candidate.address === address);
    if (!device) return `Device ${address} not available`;
    if (device.isBonded) return 'Failed to pair: org.bluez.Error.AlreadyExists';
    if (device.isPaired || this.pairingFault === 'rejected') {
      return 'Failed to pair: org.bluez.Error.AuthenticationFailed';
    }
    this.updateDevice(device, { isPaired: true });
    if (this.pairingFault === 'none') this.updateDevice(device, { isBonded: true, power: 'on' });
    return 'Pairing successful';
  }

  private handleCall(memberName: string, { objectPath, values }: BusCall): BusReply | Error | null {
    if (memberName === 'GetManagedObjects') {
      return buildManagedObjects(this.adapterState === 'on', this.listKnownDevices());
    }
    if (memberName === 'Powered') {
      if (this.adapterState === 'blocked') return new Error('Blocked through rfkill');
      this.adapterState = 'on';
      return null;
    }
    const devicePath = memberName === 'RemoveDevice' ? values[0] : objectPath;
    const device = this.devices.find((candidate) => getDevicePath(candidate) === devicePath);
    return device ? this.handleDeviceCall(memberName, device) : new Error('Does Not Exist');
  }

  private handleDeviceCall(memberName: string, device: SimulatedDevice): Error | null {
    switch (memberName) {
      case 'Trusted':
        this.updateDevice(device, { isTrusted: true });
        return null;
      case 'Connect':
        if (device.isConnected) return new Error('Already Connected');
        if (device.power === 'off') return new Error('br-connection-page-timeout');
        this.updateDevice(device, { isConnected: true });
        return null;
      case 'RemoveDevice':
        this.updateDevice(device, {
          isPaired: false,
          isBonded: false,
          isTrusted: false,
          isConnected: false,
        });
        return null;
      default:
        return new Error(`Unknown method: memberName=${memberName}`);
    }
  }

  private listKnownDevices(): SimulatedDevice[] {
    return this.devices.filter(
      ({ isPaired, power }) => isPaired || (this.isScanning && power === 'pairing-mode'),
    );
  }

  private updateDevice(device: SimulatedDevice, changes: Partial<SimulatedDevice>): void {
    Object.assign(device, changes);
    this.updateKernelFiles();
  }

  private updateKernelFiles(): void {
    const connectedPads = this.devices.filter(({ isConnected }) => isConnected);
    writeKernelFiles(this.machine, connectedPads, this.virtualPadPaths);
  }
}
