import * as z from 'zod';

export const macAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((macAddress) => macAddress.replaceAll('-', ':'))
  .regex(/^([0-9a-f]{2}:){5}[0-9a-f]{2}$/);

export const wakeOnLanRequestSchema = z.object({ macAddress: macAddressSchema });
