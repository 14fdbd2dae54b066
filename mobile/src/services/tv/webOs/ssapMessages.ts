import * as z from 'zod';
import { parseJsonText } from '../../network/jsonText';

export const SSAP_URI = {
  turnOff: 'ssap://system/turnOff',
  getPowerState: 'ssap://com.webos.service.tvpower/power/getPowerState',
  turnOnScreen: 'ssap://com.webos.service.tvpower/power/turnOnScreen',
  volumeUp: 'ssap://audio/volumeUp',
  volumeDown: 'ssap://audio/volumeDown',
  getVolume: 'ssap://audio/getVolume',
  getAudioStatus: 'ssap://audio/getStatus',
  setMute: 'ssap://audio/setMute',
  getInputList: 'ssap://tv/getExternalInputList',
  switchInput: 'ssap://tv/switchInput',
  getForegroundApp: 'ssap://com.webos.applicationManager/getForegroundAppInfo',
  listApps: 'ssap://com.webos.applicationManager/listLaunchPoints',
  launchApp: 'ssap://system.launcher/launch',
  watchTextField: 'ssap://com.webos.service.ime/registerRemoteKeyboard',
  insertText: 'ssap://com.webos.service.ime/insertText',
  sendEnterKey: 'ssap://com.webos.service.ime/sendEnterKey',
  getNetworkInfo: 'ssap://com.webos.service.connectionmanager/getinfo',
  getPointerSocket: 'ssap://com.webos.service.networkinput/getPointerInputSocket',
};

/** The reply to `hello` repeats no id, so both use this one. */
export const HELLO_ID = 'hello';

const envelopeSchema = z.object({
  id: z.string().optional(),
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

/** Returns null for a message that is no reply to a request. */
export function parseSsapReply(text: string): SsapReply | null {
  const envelope = envelopeSchema.safeParse(parseJsonText(text)).data;
  const id = envelope?.type === 'hello' ? HELLO_ID : envelope?.id;
  if (!envelope || id === undefined) return null;
  const { type, error, payload } = envelope;
  const hasFailed = type === 'error' || payload.returnValue === false;
  return { id, payload, errorText: hasFailed ? (error ?? payload.errorText ?? 'unknown') : null };
}
