import { qrPayloadSchema } from '@armrest/shared';
import * as z from 'zod';

/** What a person needs in order to pair, as the terminal and the TV show it. */
export const pairingCodeSchema = z.object({
  qrPayload: qrPayloadSchema,
  expiresAt: z.iso.datetime(),
});
export type PairingCode = z.infer<typeof pairingCodeSchema>;

/** Why a PIN closed. `cancelled` means that a newer PIN replaced it or that the agent stopped. */
export const pinOutcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('paired'), deviceName: z.string() }),
  z.object({ status: z.enum(['expired', 'cancelled', 'disabled']) }),
]);
export type PinOutcome = z.infer<typeof pinOutcomeSchema>;
