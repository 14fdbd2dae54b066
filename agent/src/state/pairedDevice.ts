import { phoneAccessSchema } from '@armrest/shared';
import * as z from 'zod';

const deviceIdentitySchema = z.object({
  id: z.string(),
  name: z.string(),
  pairedAt: z.iso.datetime(),
});

export const storedDeviceSchema = deviceIdentitySchema.extend({ tokenHash: z.string() });
export type StoredDevice = z.infer<typeof storedDeviceSchema>;

/** Access ends at `expiresAtMs` by the wall clock or after `remainingMs`, whichever is first. */
const deadlineSchema = z.object({ expiresAtMs: z.number(), remainingMs: z.number() });
export type Deadline = z.infer<typeof deadlineSchema>;

export const storedGuestSchema = storedDeviceSchema.extend({ deadline: deadlineSchema });

export const pairedDeviceSchema = deviceIdentitySchema.extend({
  // The CLI can be newer than the running agent, and an agent before 1.2.0 has no guests.
  access: phoneAccessSchema.default('full'),
  /** Only for a guest. */
  remainingS: z.number().optional(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/** When `isSaved` is false, a restart before the next successful write undoes the revocation. */
export const revokedDeviceSchema = pairedDeviceSchema.extend({ isSaved: z.boolean() });
export type RevokedDevice = z.infer<typeof revokedDeviceSchema>;
