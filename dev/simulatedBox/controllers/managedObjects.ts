import type { BusReply } from '../systemd/messageBus';
import type { SimulatedDevice } from './simulatedDevices';

const ADAPTER_PATH = '/org/bluez/hci0';

export function getDevicePath({ address }: SimulatedDevice): string {
  return `${ADAPTER_PATH}/dev_${address.replaceAll(':', '_')}`;
}

/** Builds BlueZ's reply to `GetManagedObjects`. */
export function buildManagedObjects(isPowered: boolean, devices: SimulatedDevice[]): BusReply {
  const adapter = {
    Address: { type: 's', data: '02:00:00:00:0A:01' },
    Powered: { type: 'b', data: isPowered },
  };
  const objects = {
    '/org/bluez': { 'org.bluez.AgentManager1': {} },
    [ADAPTER_PATH]: { 'org.bluez.Adapter1': adapter },
    ...Object.fromEntries(
      devices.map((device) => [getDevicePath(device), buildInterfaces(device)]),
    ),
  };
  return { type: 'a{oa{sa{sv}}}', data: [objects] };
}

function buildInterfaces(device: SimulatedDevice): object {
  const hasBattery = device.isConnected && device.batterySource === 'bluez';
  return {
    'org.bluez.Device1': {
      Adapter: { type: 'o', data: ADAPTER_PATH },
      Address: { type: 's', data: device.address },
      Alias: { type: 's', data: device.name },
      Icon: { type: 's', data: device.icon },
      Paired: { type: 'b', data: device.isPaired },
      Bonded: { type: 'b', data: device.isBonded },
      Trusted: { type: 'b', data: device.isTrusted },
      Connected: { type: 'b', data: device.isConnected },
      RSSI: device.power === 'pairing-mode' ? { type: 'n', data: -52 } : undefined,
    },
    'org.bluez.Battery1': hasBattery
      ? { Percentage: { type: 'y', data: device.batteryPercent } }
      : undefined,
  };
}
