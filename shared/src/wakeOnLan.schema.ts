import * as z from 'zod';

export const macAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((macAddress) => macAddress.replaceAll('-', ':'))
  .regex(/^([0-9a-f]{2}:){5}[0-9a-f]{2}$/);

export const wakeOnLanRequestSchema = z.object({ macAddress: macAddressSchema });

/** Describes the network interface that is most likely to wake the box. */
export const wakeOnLanStatusSchema = z.object({
  state: z.enum(['enabled', 'disabled', 'unsupported', 'unknown']).catch('unknown'),
  /** Null when only virtual interfaces, such as a bridge, have an address. */
  interfaceName: z.string().nullable(),
  isWired: z.boolean().nullable(),
});
export type WakeOnLanStatus = z.infer<typeof wakeOnLanStatusSchema>;
