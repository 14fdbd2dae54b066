import * as z from 'zod';

export const PHONES_CAPABILITY = 'phones';
export const GUEST_ACCESS_HOURS = 12;

/** A guest has a gamepad and nothing else, for `GUEST_ACCESS_HOURS`. */
export const phoneAccessSchema = z.enum(['full', 'guest']);
export type PhoneAccess = z.infer<typeof phoneAccessSchema>;

const phoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  pairedAt: z.iso.datetime(),
  access: phoneAccessSchema,
  /** The time until a guest's access ends. It is relative, because the two clocks can differ. */
  remainingS: z.number().optional(),
  isCaller: z.boolean(),
});
export type Phone = z.infer<typeof phoneSchema>;

export const phonesResponseSchema = z.object({ phones: z.array(phoneSchema) });

/** When `isSaved` is false, a restart before the next successful write undoes the removal. */
export const removePhoneResponseSchema = z.object({ isSaved: z.boolean() });

export const invitationRequestSchema = z.object({ access: phoneAccessSchema });

export const invitationSchema = z.object({
  /** The SPAKE2 password. For full access it is the box's PIN. */
  code: z.string(),
  /** Present for a guest, who sends it with both pairing requests. */
  invitationId: z.string().optional(),
  remainingS: z.number(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationStatusSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('paired'), deviceName: z.string() }),
  z.object({ status: z.enum(['open', 'closed']) }),
]);
export type InvitationStatus = z.infer<typeof invitationStatusSchema>;
