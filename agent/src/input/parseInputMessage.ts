import {
  timedInputMessageSchema,
  type ChannelErrorEvent,
  type TimedInputMessage,
} from '@armrest/shared';

const MAX_MESSAGE_BYTES = 16 * 1024;

/** Returns the message, or the error event to respond with. No error quotes a value of `payload`. */
export function parseInputMessage(payload: unknown): TimedInputMessage | ChannelErrorEvent {
  if (typeof payload !== 'string') return createInvalidRequestError('Message is not a text frame');
  const byteCount = Buffer.byteLength(payload);
  if (byteCount > MAX_MESSAGE_BYTES) {
    const message = `Message is too large: byteCount=${byteCount} maxBytes=${MAX_MESSAGE_BYTES}`;
    return { t: 'error', errorCode: 'payload_too_large', message };
  }

  let json: unknown;
  try {
    json = JSON.parse(payload);
  } catch {
    // The SyntaxError quotes its input, which can be a password.
    return createInvalidRequestError(`Message is not JSON: byteCount=${byteCount}`);
  }

  const result = timedInputMessageSchema.safeParse(json);
  if (result.success) return result.data;
  const reasons = result.error.issues.map(
    ({ path, message }) => `field=${path.join('.')} ${message}`,
  );
  return createInvalidRequestError(`Invalid message: ${reasons.join('; ')}`);
}

function createInvalidRequestError(message: string): ChannelErrorEvent {
  return { t: 'error', errorCode: 'invalid_request', message };
}
