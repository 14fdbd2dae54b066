import { Buffer } from 'buffer';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import { parseJsonText } from '../../network/jsonText';
import type { TvApp } from '../tv.types';

const APP_TYPE_WEB = 2;

const envelopeSchema = z.object({ event: z.string(), data: z.unknown().optional() });
const tokenSchema = z.object({ token: z.union([z.string().min(1), z.number()]).transform(String) });
const authorizationErrorSchema = z.object({ message: z.literal('No Authorized') });
const appListSchema = z.object({
  data: z.array(z.object({ appId: z.string(), name: z.string(), app_type: z.number().optional() })),
});
// A reply has `value`, and a change has `status`. Other settings use the same two fields.
const artModeSchema = z.object({
  event: z.enum(['artmode_status', 'get_artmode_status', 'art_mode_changed']),
  value: z.string().optional(),
  status: z.string().optional(),
});

export interface TizenApp extends TvApp {
  isWebApp: boolean;
}

export type TizenEvent =
  | { type: 'accepted'; token: string | null }
  | { type: 'not_accepted'; errorCode: 'denied' | 'timed_out' }
  | { type: 'apps'; apps: TizenApp[] }
  | { type: 'text_focus'; hasFocus: boolean }
  | { type: 'art_ready' }
  | { type: 'art_mode'; isShowingArt: boolean };

function parseAppList(data: unknown): TizenApp[] {
  const apps = appListSchema.safeParse(data).data?.data ?? [];
  return apps.map((app) => ({
    id: app.appId,
    name: app.name,
    isWebApp: app.app_type === APP_TYPE_WEB,
  }));
}

function parseArtMessage(data: unknown): TizenEvent | null {
  const message =
    typeof data === 'string' ? artModeSchema.safeParse(parseJsonText(data)).data : undefined;
  return message
    ? { type: 'art_mode', isShowingArt: (message.value ?? message.status) === 'on' }
    : null;
}

/** Returns null for an event that the client does not use. */
export function parseTizenEvent(text: string): TizenEvent | null {
  const { event, data } = envelopeSchema.safeParse(parseJsonText(text)).data ?? {};
  switch (event) {
    case 'ms.channel.connect':
      return { type: 'accepted', token: tokenSchema.safeParse(data).data?.token ?? null };
    case 'ms.channel.unauthorized':
      return { type: 'not_accepted', errorCode: 'denied' };
    case 'ms.channel.timeOut':
      return { type: 'not_accepted', errorCode: 'timed_out' };
    case 'ms.error':
      return authorizationErrorSchema.safeParse(data).success
        ? { type: 'not_accepted', errorCode: 'denied' }
        : null;
    case 'ed.installedApp.get':
      return { type: 'apps', apps: parseAppList(data) };
    case 'ms.remote.imeStart':
    case 'ms.remote.imeUpdate':
      return { type: 'text_focus', hasFocus: true };
    case 'ms.remote.imeEnd':
      return { type: 'text_focus', hasFocus: false };
    case 'ms.channel.ready':
      return { type: 'art_ready' };
    case 'd2d_service_message':
      return parseArtMessage(data);
    default:
      return null;
  }
}

function buildRemoteCommand(params: object): string {
  return JSON.stringify({ method: 'ms.remote.control', params });
}

function buildEmitCommand(event: string, to: 'host' | 'broadcast', data?: unknown): string {
  return JSON.stringify({ method: 'ms.channel.emit', params: { event, to, data } });
}

export const APP_LIST_COMMAND = buildEmitCommand('ed.installedApp.get', 'host');

export function buildKeyCommand(keyName: string, action: 'Click' | 'Press' | 'Release'): string {
  return buildRemoteCommand({
    Cmd: action,
    DataOfCmd: keyName,
    Option: 'false',
    TypeOfRemote: 'SendRemoteKey',
  });
}

export function buildTextCommands(text: string): string[] {
  const base64Text = Buffer.from(text).toString('base64');
  return [
    // Some TVs drop text that this event has not announced.
    buildEmitCommand('custom.remote.textReceived', 'broadcast'),
    buildRemoteCommand({ Cmd: base64Text, DataOfCmd: 'base64', TypeOfRemote: 'SendInputString' }),
    buildRemoteCommand({ TypeOfRemote: 'SendInputEnd' }),
  ];
}

export function buildLaunchCommand({ id, isWebApp }: TizenApp): string {
  const actionType = isWebApp ? 'DEEP_LINK' : 'NATIVE_LAUNCH';
  return buildEmitCommand('ed.apps.launch', 'host', { appId: id, action_type: actionType });
}

export function buildArtStatusCommand(): string {
  // Older firmware reads `id`, and newer firmware `request_id`.
  const id = createUuid();
  const request = { request: 'get_artmode_status', id, request_id: id };
  return buildEmitCommand('art_app_request', 'host', JSON.stringify(request));
}
