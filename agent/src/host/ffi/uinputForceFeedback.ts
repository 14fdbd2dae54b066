import { EV_FF } from '../evdevCodes';
import type { ForceFeedbackListener, ForceFeedbackRequest, InputEvent } from '../inputHost.types';
import type { UinputRequestSender } from './uinputRequests';
import {
  packEraseRequest,
  packUploadRequest,
  unpackErasedEffectId,
  unpackEvents,
  unpackUploadedEffect,
} from './uinputStructs';

const EV_UINPUT = 0x101;
const UI_FF_UPLOAD = 1;

/** The part of a `ReadableStreamDefaultReader` that a device uses. */
export interface EventReader {
  read: () => Promise<{ value?: Uint8Array }>;
  cancel: () => Promise<void>;
}

/**
 * Completes each request before `listener` sees it, because the kernel blocks the game's thread until
 * then. Resolves when `reader` is cancelled.
 */
export async function serveForceFeedback(
  reader: EventReader,
  sendRequest: UinputRequestSender,
  listener: ForceFeedbackListener,
): Promise<void> {
  // A read from uinput returns whole events only.
  for (let chunk = await reader.read(); chunk.value; chunk = await reader.read()) {
    for (const event of unpackEvents(Buffer.from(chunk.value))) {
      try {
        const request = completeRequest(event, sendRequest);
        if (request) listener.onRequest(request);
      } catch (error) {
        // A request expires after 30 s, as when the agent was stopped. Later ones are still served.
        listener.onError(error);
      }
    }
  }
}

function completeRequest(
  { type, code, value }: InputEvent,
  sendRequest: UinputRequestSender,
): ForceFeedbackRequest | null {
  if (type === EV_FF) return { kind: 'play', effectId: code, repeatCount: value };
  if (type !== EV_UINPUT) return null;
  if (code === UI_FF_UPLOAD) {
    const struct = packUploadRequest(value);
    sendRequest('UI_BEGIN_FF_UPLOAD', struct);
    sendRequest('UI_END_FF_UPLOAD', struct);
    return { kind: 'upload', ...unpackUploadedEffect(struct) };
  }
  const struct = packEraseRequest(value);
  sendRequest('UI_BEGIN_FF_ERASE', struct);
  sendRequest('UI_END_FF_ERASE', struct);
  return { kind: 'erase', effectId: unpackErasedEffectId(struct) };
}
