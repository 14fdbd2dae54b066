import * as z from 'zod';
import { PROTOCOL_VERSION } from './protocol';

export const PIN_LENGTH = 6;
export const MAX_DEVICE_NAME_LENGTH = 64;
const MAX_BOX_NAME_CODE_UNITS = 200;

/** SHA-256 of the public key's SPKI DER, in lowercase hex. */
export const fingerprintSchema = z.string().regex(/^[0-9a-f]{64}$/);
const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/);
/** An uncompressed P-256 point in hex. */
const publicShareSchema = z.string().regex(/^04[0-9a-f]{128}$/i);
const confirmationMacSchema = z.string().regex(/^[0-9a-f]{64}$/i);

export const qrPayloadSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  host: z.string(),
  ip: z.ipv4(),
  port: z.int().min(1).max(65_535),
  fp: fingerprintSchema,
  code: pinSchema,
});
export type QrPayload = z.infer<typeof qrPayloadSchema>;

/** An app before 1.2.0 cannot use a guest's code, and this version makes it ask for an update. */
export const GUEST_QR_VERSION = 2;
const secretSchema = z.string().regex(/^[0-9a-f]{16}$/);

export const guestQrPayloadSchema = qrPayloadSchema
  .pick({ ip: true, port: true, fp: true })
  .extend({
    v: z.literal(GUEST_QR_VERSION),
    /** The box's name on the inviting phone. */
    name: z.string().min(1).max(MAX_BOX_NAME_CODE_UNITS),
    invitationId: secretSchema,
    code: secretSchema,
  });
export type GuestQrPayload = z.infer<typeof guestQrPayloadSchema>;

export const showPinResponseSchema = z.object({
  expiresAt: z.iso.datetime(),
  isShownOnScreen: z.boolean(),
  /** Absent before agent 1.2.0. A reason that this version does not define is dropped. */
  notShownReason: z
    .enum(['game_running', 'guest_present', 'no_session', 'launch_failed'])
    .optional()
    .catch(undefined),
  /** Present when this request opened no page because an earlier one did less than a minute ago. */
  retryAfterS: z.number().optional(),
});
export type ShowPinResponse = z.infer<typeof showPinResponseSchema>;

export const startPairingRequestSchema = z.object({
  publicShare: publicShareSchema,
  invitationId: secretSchema.optional(),
});
export const startPairingResponseSchema = z.object({
  pairingId: z.string(),
  publicShare: publicShareSchema,
  /** The number of incorrect PINs that would disable pairing. Absent before agent 1.2.0. */
  remainingAttemptCount: z.int().optional(),
});
export type StartPairingResponse = z.infer<typeof startPairingResponseSchema>;

export const finishPairingRequestSchema = z.object({
  pairingId: z.string(),
  confirmationMac: confirmationMacSchema,
  deviceName: z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH),
  invitationId: secretSchema.optional(),
});
export type FinishPairingRequest = z.infer<typeof finishPairingRequestSchema>;

export const finishPairingResponseSchema = z.object({
  confirmationMac: confirmationMacSchema,
  // The app writes the token into a header, so it holds no space or control character.
  token: z.string().regex(/^[\w-]{32,256}$/),
});
export type FinishPairingResponse = z.infer<typeof finishPairingResponseSchema>;

export const guestPairingResponseSchema = finishPairingResponseSchema.extend({
  /** The mDNS instance name, which a guest cannot read from `GET /v1/info`. */
  serviceName: z.string(),
  remainingS: z.number(),
});
export type GuestPairingResponse = z.infer<typeof guestPairingResponseSchema>;
