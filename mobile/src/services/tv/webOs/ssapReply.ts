import * as z from 'zod';
import { parseJsonText } from '../../network/jsonText';

const envelopeSchema = z.object({
  id: z.string(),
  type: z.string(),
  error: z.string().optional(),
  payload: z
    .looseObject({ returnValue: z.boolean().optional(), errorText: z.string().optional() })
    .catch({}),
});

export interface SsapReply {
  id: string;
  payload: Record<string, unknown>;
  /** Such as `404 no such service or method`. Null on success. */
  errorText: string | null;
}

/** Returns null for a message that is no reply to a request, such as an unsolicited `hello`. */
export function parseSsapReply(text: string): SsapReply | null {
  const envelope = envelopeSchema.safeParse(parseJsonText(text)).data;
  if (!envelope) return null;
  const { id, type, error, payload } = envelope;
  const hasFailed = type === 'error' || payload.returnValue === false;
  return { id, payload, errorText: hasFailed ? (error ?? payload.errorText ?? 'unknown') : null };
}
