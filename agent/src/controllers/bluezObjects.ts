import { bluetoothAddressSchema, type BluetoothPad } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';
import { runCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';

/** BlueZ derives the icon from a classic device's class, or from an LE device's appearance. */
const PAD_ICON = 'input-gaming';

export interface BluezAdapter {
  path: string;
  address: string;
  isPowered: boolean;
}

export interface BluezPad extends BluetoothPad {
  path: string;
  adapter: BluezAdapter;
  /** A running scan has received the pad's signal. */
  isInRange: boolean;
  /** Only LE pads report their battery to BlueZ. */
  batteryPercent: number | null;
}

export interface BluezObjects {
  adapters: BluezAdapter[];
  pads: BluezPad[];
}

const stringVariant = z.object({ data: z.string() });
const addressVariant = z.object({ data: bluetoothAddressSchema });
const booleanVariant = z.object({ data: z.boolean() });
const integerVariant = z.object({ data: z.int() });

const interfacesSchema = z.object({
  'org.bluez.Adapter1': z.object({ Address: addressVariant, Powered: booleanVariant }).optional(),
  'org.bluez.Battery1': z.object({ Percentage: integerVariant.optional() }).optional(),
  'org.bluez.Device1': z
    .object({
      Adapter: stringVariant,
      Address: addressVariant,
      Alias: stringVariant,
      Icon: stringVariant.optional(),
      Paired: booleanVariant,
      Bonded: booleanVariant.optional(),
      Connected: booleanVariant,
      RSSI: integerVariant.optional(),
    })
    .optional(),
});
type ManagedObject = [path: string, interfaces: z.infer<typeof interfacesSchema>];

const replySchema = z.object({ data: z.tuple([z.record(z.string(), interfacesSchema)]) });

/**
 * Lists the adapters and the game controllers. No other Bluetooth device is returned, so no route
 * can pair or forget a keyboard. Both lists are empty when BlueZ is not running.
 */
export async function readBluezObjects(host: LinuxHost): Promise<BluezObjects> {
  const { exitCode, stdout } = await runCommand(host, 'listBluetoothObjects');
  if (exitCode !== 0) return { adapters: [], pads: [] };

  const [objectsByPath] = parseJsonOutput('busctl', stdout, replySchema).data;
  const objects = Object.entries(objectsByPath).sort(([a], [b]) => a.localeCompare(b));
  const adapters = objects.flatMap((object) => parseAdapter(object) ?? []);
  const pads = objects.flatMap((object) => parsePad(object, adapters) ?? []);
  // Each adapter has its own object for a pad. The bonded one is sorted last and replaces the others.
  pads.sort((a, b) => Number(a.isBonded) - Number(b.isBonded));
  return { adapters, pads: [...new Map(pads.map((pad) => [pad.address, pad])).values()] };
}

function parseAdapter([path, interfaces]: ManagedObject): BluezAdapter | null {
  const adapter = interfaces['org.bluez.Adapter1'];
  return adapter ? { path, address: adapter.Address.data, isPowered: adapter.Powered.data } : null;
}

function parsePad([path, interfaces]: ManagedObject, adapters: BluezAdapter[]): BluezPad | null {
  const device = interfaces['org.bluez.Device1'];
  const adapter = adapters.find((candidate) => candidate.path === device?.Adapter.data);
  if (!adapter || device?.Icon?.data !== PAD_ICON) return null;
  return {
    path,
    adapter,
    address: device.Address.data,
    name: device.Alias.data,
    // `Paired` is also true when no key was stored, but BlueZ before 5.65 has no `Bonded`.
    isBonded: (device.Bonded ?? device.Paired).data,
    isConnected: device.Connected.data,
    isInRange: device.RSSI !== undefined,
    batteryPercent: interfaces['org.bluez.Battery1']?.Percentage?.data ?? null,
  };
}
