import { parseJsonText } from '@armrest/mobile/src/services/network/jsonText';
import * as z from 'zod';
import type { PairingPrompt } from '../pairingPrompt';
import type { SsapService, WebOsFirmware } from './ssapServices';

const messageSchema = z.object({
  id: z.union([z.string(), z.number()]),
  type: z.enum(['hello', 'register', 'request', 'subscribe', 'unsubscribe']),
  uri: z.string().default(''),
  payload: z.record(z.string(), z.unknown()).default({}),
});
type SsapMessage = z.infer<typeof messageSchema>;

const permissionsSchema = z.object({ permissions: z.array(z.string()) });
const registrationSchema = z.object({
  'client-key': z.string().optional(),
  manifest: permissionsSchema.extend({
    signed: permissionsSchema.optional(),
    signatures: z.array(z.unknown()).optional(),
  }),
});

const PERMISSION_RULES = [
  { uriPattern: /audio\//, permission: 'CONTROL_AUDIO' },
  { uriPattern: /turnOff$/, permission: 'CONTROL_POWER' },
  { uriPattern: /getPowerState$/, permission: 'READ_POWER_STATE' },
  { uriPattern: /getExternalInputList$/, permission: 'READ_INPUT_DEVICE_LIST' },
  { uriPattern: /listLaunchPoints$/, permission: 'READ_INSTALLED_APPS' },
  { uriPattern: /launch$/, permission: 'LAUNCH' },
  { uriPattern: /\.ime\//, permission: 'CONTROL_INPUT_TEXT' },
  { uriPattern: /getPointerInputSocket$/, permission: 'CONTROL_INPUT_TEXT' },
  { uriPattern: /getPointerInputSocket$/, permission: 'CONTROL_MOUSE_AND_KEYBOARD' },
];

interface SsapPeerOptions {
  firmware: WebOsFirmware;
  services: Map<string, SsapService>;
  tv: { deviceId: string; prompt: PairingPrompt; isBooting: boolean; refusalReason: string | null };
  sendMessage: (message: object) => void;
}

/** The TV's side of one client's main socket. */
export class SsapPeer {
  private readonly subscriptions = new Map<SsapMessage['id'], { uri: string; lastJson: string }>();
  private grantedPermissions: string[] | null = null;
  private dismissPrompt: (() => void) | null = null;

  constructor(private readonly options: SsapPeerOptions) {}

  handleText(text: string): void {
    const message = messageSchema.safeParse(parseJsonText(text)).data;
    switch (message?.type) {
      case undefined:
        this.options.sendMessage({ type: 'error', error: '400 bad request' });
        break;
      case 'hello':
        this.options.sendMessage({
          type: 'hello',
          payload: { deviceUUID: this.options.tv.deviceId, pairingTypes: ['PROMPT'] },
        });
        break;
      case 'register':
        this.handleRegistration(message);
        break;
      case 'unsubscribe':
        this.subscriptions.delete(message.id);
        break;
      case 'request':
      case 'subscribe':
        this.handleRequest(message);
    }
  }

  handleClose(): void {
    this.dismissPrompt?.();
  }

  sendSubscriptionUpdates(): void {
    for (const [id, subscription] of this.subscriptions) {
      const payload = this.options.services.get(subscription.uri)?.({});
      if (JSON.stringify(payload) === subscription.lastJson) continue;
      subscription.lastJson = JSON.stringify(payload);
      this.sendResponse(id, { subscribed: true, ...payload });
    }
  }

  private handleRegistration({ id, payload }: SsapMessage): void {
    const { prompt, isBooting, refusalReason } = this.options.tv;
    const registration = registrationSchema.safeParse(payload).data;
    if (!registration || isBooting) {
      this.sendError(id, '400 prevent registering your device with TV');
      return;
    }
    if (refusalReason !== null) {
      this.sendError(id, `403 ${refusalReason}`);
      return;
    }
    const { manifest, 'client-key': storedKey } = registration;
    if (this.options.firmware === 'new' && manifest.signed && manifest.signatures) {
      this.sendError(id, '403 Pairing rejected: blacklisted certificate detected');
      return;
    }
    const grantAccess = (clientKey: string) => {
      this.grantedPermissions = [...manifest.permissions, ...(manifest.signed?.permissions ?? [])];
      this.options.sendMessage({ id, type: 'registered', payload: { 'client-key': clientKey } });
    };
    if (storedKey && prompt.checkKey(storedKey)) {
      grantAccess(storedKey);
      return;
    }
    this.sendResponse(id, { pairingType: 'PROMPT' });
    this.dismissPrompt = prompt.show({
      onAccept: grantAccess,
      onDeny: () => this.sendError(id, '403 User denied access'),
    });
  }

  private handleRequest({ id, type, uri, payload }: SsapMessage): void {
    const service = this.options.services.get(uri);
    const accessError = this.findAccessError(uri);
    if (accessError !== null || !service) {
      this.sendError(id, accessError ?? '404 no such service or method');
      return;
    }
    const result = service(payload);
    if (type === 'subscribe') this.subscriptions.set(id, { uri, lastJson: JSON.stringify(result) });
    // A real TV often shuts down before it responds to this request.
    if (uri !== 'ssap://system/turnOff') this.sendResponse(id, result);
  }

  private findAccessError(uri: string): string | null {
    const { grantedPermissions } = this;
    if (!grantedPermissions) return '401 insufficient permissions (not registered)';
    const lacksPermission = PERMISSION_RULES.some(
      (rule) => rule.uriPattern.test(uri) && !grantedPermissions.includes(rule.permission),
    );
    return lacksPermission ? '401 insufficient permissions' : null;
  }

  private sendResponse(id: SsapMessage['id'], payload: object): void {
    this.options.sendMessage({ id, type: 'response', payload: { returnValue: true, ...payload } });
  }

  private sendError(id: SsapMessage['id'], error: string): void {
    this.options.sendMessage({ id, type: 'error', error, payload: {} });
  }
}
