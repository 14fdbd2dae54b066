import { Buffer } from 'buffer';
import { v4 as createUuid } from 'uuid';
import type { TizenApp } from './tizenEvents';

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
