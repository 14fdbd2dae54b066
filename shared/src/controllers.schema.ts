import * as z from 'zod';

export const BLUETOOTH_SCAN_DURATION_MS = 60_000;
/** The agent responds to a request to pair, connect or forget a pad within this time. */
export const BLUETOOTH_REQUEST_TIMEOUT_MS = 75_000;

export const bluetoothAddressSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){5}$/);

const controllerBatterySchema = z.object({
  /** Null for a pad that reports only a level, as Switch pads do. */
  percent: z.int().nullable(),
  level: z.enum(['low', 'normal', 'full']).catch('normal'),
  isCharging: z.boolean(),
});
export type ControllerBattery = z.infer<typeof controllerBatterySchema>;

const connectedControllerSchema = z.object({
  /** Unique among the connected controllers. It changes when the pad reconnects. */
  id: z.string(),
  name: z.string(),
  connection: z.enum(['bluetooth', 'usb', 'phone', 'other']).catch('other'),
  /** Set for a Bluetooth pad. */
  address: z.string().nullable(),
  /** Set for a phone's virtual pad. */
  playerNumber: z.int().nullable(),
  /** True for the virtual pad of the phone that sent the request. */
  isOwnPad: z.boolean().optional(),
  battery: controllerBatterySchema.nullable(),
});
export type ConnectedController = z.infer<typeof connectedControllerSchema>;

export const controllerListSchema = z.object({ controllers: z.array(connectedControllerSchema) });

const bluetoothPadSchema = z.object({
  address: z.string(),
  name: z.string(),
  /** The box has stored the pad's key. A pad without one is listed only while a scan receives it. */
  isBonded: z.boolean(),
  isConnected: z.boolean(),
});
export type BluetoothPad = z.infer<typeof bluetoothPadSchema>;

export const bluetoothStateSchema = z.object({
  /** `missing` also covers a box on which BlueZ is not running. */
  adapter: z.enum(['on', 'off', 'missing']).catch('missing'),
  isScanning: z.boolean(),
  pads: z.array(bluetoothPadSchema),
});
export type BluetoothState = z.infer<typeof bluetoothStateSchema>;
