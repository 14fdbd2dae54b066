import * as z from 'zod';

export const pairedDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  pairedAt: z.iso.datetime(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/** When `isSaved` is false, a restart before the next successful write undoes the revocation. */
export const revokedDeviceSchema = pairedDeviceSchema.extend({ isSaved: z.boolean() });
export type RevokedDevice = z.infer<typeof revokedDeviceSchema>;
