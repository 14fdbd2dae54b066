import {
  GUEST_QR_VERSION,
  guestQrPayloadSchema,
  PROTOCOL_VERSION,
  qrPayloadSchema,
  type GuestQrPayload,
  type Invitation,
  type QrPayload,
} from '@armrest/shared';
import * as z from 'zod';
import type { Box } from '../../types/box.types';
import { isHomeNetworkIp } from '../network/hostAddress';
import { parseJsonText } from '../network/jsonText';

const knownPayloadSchema = z.union([qrPayloadSchema, guestQrPayloadSchema]);
// Other products' codes also have a `v` field, so a later version is recognised by `fp` as well.
const newerPayloadSchema = z.object({ v: z.int().gt(PROTOCOL_VERSION), fp: z.string() });

type QrPayloadResult =
  | { isValid: true; payload: QrPayload | GuestQrPayload }
  | { isValid: false; reason: 'foreign_code' | 'newer_version' | 'not_home_network' };

export function parseQrPayload(text: string): QrPayloadResult {
  const json = parseJsonText(text.trim());
  const { data: payload } = knownPayloadSchema.safeParse(json);
  if (!payload) {
    const isNewer = newerPayloadSchema.safeParse(json).success;
    return { isValid: false, reason: isNewer ? 'newer_version' : 'foreign_code' };
  }
  if (!isHomeNetworkIp(payload.ip)) return { isValid: false, reason: 'not_home_network' };
  return { isValid: true, payload };
}

/** Uses the address at which this phone reaches the box, which can have several. */
export function formatInvitationQrText(
  box: Pick<Box, 'name' | 'hostname' | 'lastIp' | 'port' | 'certFingerprint'>,
  { code, invitationId }: Invitation,
): string {
  const fields = { ip: box.lastIp, port: box.port, fp: box.certFingerprint, code };
  const payload: QrPayload | GuestQrPayload =
    invitationId === undefined
      ? { v: PROTOCOL_VERSION, host: box.hostname, ...fields }
      : { v: GUEST_QR_VERSION, name: box.name, ...fields, invitationId };
  // A scanner has to guess the character encoding, so the text is escaped to ASCII.
  return JSON.stringify(payload).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
