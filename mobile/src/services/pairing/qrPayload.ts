import { PROTOCOL_VERSION, qrPayloadSchema, type QrPayload } from '@armrest/shared';
import * as z from 'zod';
import { isHomeNetworkIp } from '../network/hostAddress';
import { parseJsonText } from '../network/jsonText';

// Other products' codes also have a `v` field, so a later version is recognised by `fp` as well.
const newerPayloadSchema = z.object({ v: z.int().gt(PROTOCOL_VERSION), fp: z.string() });

type QrPayloadResult =
  | { isValid: true; payload: QrPayload }
  | { isValid: false; reason: 'foreign_code' | 'newer_version' | 'not_home_network' };

export function parseQrPayload(text: string): QrPayloadResult {
  const json = parseJsonText(text.trim());
  if (newerPayloadSchema.safeParse(json).success)
    return { isValid: false, reason: 'newer_version' };

  const { data: payload } = qrPayloadSchema.safeParse(json);
  if (!payload) return { isValid: false, reason: 'foreign_code' };
  if (!isHomeNetworkIp(payload.ip)) return { isValid: false, reason: 'not_home_network' };
  return { isValid: true, payload };
}
