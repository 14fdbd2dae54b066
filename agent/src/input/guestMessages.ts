import type { ChannelErrorEvent, InputMessage } from '@armrest/shared';
import { parseInputMessage } from './parseInputMessage';

/** The messages of a gamepad. A type that is not listed here is refused to guests. */
const GUEST_MESSAGE_TYPES = new Set<InputMessage['t']>([
  'btn',
  'axis',
  'pad_mode',
  'ping',
  'release_inputs',
  'recreate_devices',
]);

/** Returns the error event to respond with, or null when a guest may send `payload`. */
export function checkGuestPayload(payload: unknown): ChannelErrorEvent | null {
  const message = parseInputMessage(payload);
  if (message.t === 'error') return message;
  if (GUEST_MESSAGE_TYPES.has(message.t)) return null;
  return {
    t: 'error',
    errorCode: 'not_allowed',
    message: `Message is not allowed for a guest: t=${message.t}`,
  };
}
