import { BLUETOOTH_SCAN_DURATION_MS } from '@armrest/shared';
import type { CommandGroup } from './command.types';

const TIMEOUT_MS = 4000;
// Without `--auto-start=no`, a call on a box without an adapter waits 25 s for BlueZ to start.
const BUSCTL = ['busctl', '--json=short', '--auto-start=no'];
const BLUEZ_CALL = [...BUSCTL, 'call', 'org.bluez'];
const BLUEZ_SET_PROPERTY = [...BUSCTL, 'set-property', 'org.bluez'];
const ADAPTER_OBJECT = ['{adapterPath}', 'org.bluez.Adapter1'];
const DEVICE_OBJECT = ['{devicePath}', 'org.bluez.Device1'];

export const BLUETOOTH_COMMANDS = {
  listBluetoothObjects: {
    purpose: 'List the Bluetooth adapters and controllers',
    argv: [...BLUEZ_CALL, '/', 'org.freedesktop.DBus.ObjectManager', 'GetManagedObjects'],
    timeoutMs: TIMEOUT_MS,
    maxOutputBytes: 8 * 1024 * 1024,
    isReadOnly: true,
  },
  powerOnBluetoothAdapter: {
    purpose: 'Turn Bluetooth on before a scan or a connection',
    argv: [...BLUEZ_SET_PROPERTY, ...ADAPTER_OBJECT, 'Powered', 'b', 'true'],
    timeoutMs: TIMEOUT_MS,
  },
  openBluetoothSession: {
    purpose: 'Scan for controllers or pair one. Its input is "select", then "scan on" or "pair"',
    argv: ['bluetoothctl', '--agent', 'NoInputNoOutput'],
    timeoutMs: BLUETOOTH_SCAN_DURATION_MS,
  },
  trustBluetoothPad: {
    purpose: 'Let a newly paired controller reconnect by itself',
    argv: [...BLUEZ_SET_PROPERTY, ...DEVICE_OBJECT, 'Trusted', 'b', 'true'],
    timeoutMs: TIMEOUT_MS,
  },
  connectBluetoothPad: {
    purpose: 'Connect a paired controller',
    argv: [...BLUEZ_CALL, ...DEVICE_OBJECT, 'Connect'],
    timeoutMs: 15_000,
  },
  removeBluetoothPad: {
    purpose: 'Forget a controller',
    argv: [...BLUEZ_CALL, ...ADAPTER_OBJECT, 'RemoveDevice', 'o', '{devicePath}'],
    // BlueZ first gives a connected device 2 s to disconnect.
    timeoutMs: 10_000,
  },
} satisfies CommandGroup;
