import type { BluetoothPad, ConnectedController, ControllerBattery } from '@armrest/shared';
import { t } from 'i18next';

// The kernel prefixes a USB pad's name with its manufacturer.
const MANUFACTURER_PATTERN = /^(Sony \w+ Entertainment|Nintendo Co\., Ltd\.?|Microsoft) /;

export function needsCharging({ battery }: ConnectedController): boolean {
  return battery?.level === 'low' && !battery.isCharging;
}

export function formatBattery({ percent, level }: ControllerBattery): string {
  return percent === null
    ? t(`controllers.battery.${level}`)
    : t('common.percent', { value: percent });
}

export function formatControllerName(deviceName: string): string {
  return deviceName
    .replace(MANUFACTURER_PATTERN, '')
    .replace(/^(DualSense.*) Wireless Controller$/, '$1');
}

/** The pads whose key the box has stored, under the names that the list shows. */
export function listBondedPads(pads: BluetoothPad[]): BluetoothPad[] {
  return pads
    .filter(({ isBonded }) => isBonded)
    .map((pad) => ({ ...pad, name: formatControllerName(pad.name) }));
}

/** For a line that lists several controllers, such as "DualSense 80%". */
export function summarizeController({ name, battery }: ConnectedController): string {
  const shortName = formatControllerName(name).replace(/ Wireless Controller$/, '');
  return battery ? `${shortName} ${formatBattery(battery)}` : shortName;
}

/**
 * Orders real pads before phones, and adds each connected Bluetooth pad that has no input device.
 * The kernel creates that device a moment after the connection, and removes a Steam Controller's
 * while Steam runs.
 */
export function listConnectedControllers(
  controllers: ConnectedController[],
  bluetoothPads: BluetoothPad[],
): ConnectedController[] {
  const listedAddresses = controllers.map(({ address }) => address);
  const unlistedPads = bluetoothPads
    .filter((pad) => pad.isBonded && pad.isConnected && !listedAddresses.includes(pad.address))
    .map(({ address, name }): ConnectedController => ({
      id: address,
      name,
      connection: 'bluetooth',
      address,
      playerNumber: null,
      battery: null,
    }));
  return [...controllers, ...unlistedPads].sort(
    (a, b) => (a.playerNumber ?? 0) - (b.playerNumber ?? 0),
  );
}
