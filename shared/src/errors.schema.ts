import * as z from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'not_allowed',
  'incorrect_pin',
  'pairing_disabled',
  'permission_denied',
  'not_found',
  'unsupported',
  'pin_expired',
  'payload_too_large',
  'pairing_locked',
  'rate_limited',
  'internal_error',
  'command_failed',
  'disk_full',
  'disk_read_only',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z.object({
  // A newer agent can send a code that this version does not define.
  errorCode: errorCodeSchema.catch('internal_error'),
  message: z.string(),
  retryAfterS: z.number().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
