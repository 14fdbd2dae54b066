import { randomBytes } from 'node:crypto';
import {
  GUEST_ACCESS_HOURS,
  type FinishPairingRequest,
  type GuestPairingResponse,
  type Invitation,
  type InvitationStatus,
  type PhoneAccess,
  type QrPayload,
  type StartPairingResponse,
} from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { buildServiceName } from '../discovery/agentEndpoint';
import { logEvent } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import type { DeviceRegistry } from './deviceRegistry';
import type { PairingService } from './pairing.service';
import { PinSession } from './pinSession';

const SECRET_BYTES = 8;

interface IssuedInvitation {
  session: PinSession;
  /** Only for a guest. */
  invitationId?: string;
}

/**
 * The latest invitation of each phone. One for full access is the box's PIN. One for a guest has a
 * session of its own, so no exchange that uses its code can end in a token with full access.
 */
export class InvitationService {
  private readonly invitationsByInviterId = new Map<string, IssuedInvitation>();

  constructor(
    private readonly context: AgentContext,
    private readonly devices: DeviceRegistry,
    private readonly pairing: PairingService,
    private readonly buildQrPayload: (code: string) => QrPayload,
  ) {
    // A removed phone could otherwise pair again with a code that it requested earlier.
    context.events.on('deviceRevoked', (deviceId) => this.cancelInvitation(deviceId));
  }

  createInvitation(inviter: Requester, access: PhoneAccess): Invitation {
    const { host } = this.context;
    // The token is checked before the request's body arrives, and can be revoked in between.
    if (!this.devices.listDevices().some(({ id }) => id === inviter.id)) {
      throw new ApiError('unauthorized', `The inviter was revoked: deviceId=${inviter.id}`);
    }
    this.cancelInvitation(inviter.id);
    const invitation: IssuedInvitation =
      access === 'full'
        ? { session: this.pairing.openSession() }
        : {
            session: new PinSession(host, this.buildQrPayload(generateSecret())),
            invitationId: generateSecret(),
          };
    this.invitationsByInviterId.set(inviter.id, invitation);
    logEvent(host, 'Created invitation', { deviceId: inviter.id, access });

    const { session, invitationId } = invitation;
    const remainingS = Math.ceil(session.remainingMs / 1000);
    return { code: session.pairingCode.qrPayload.code, invitationId, remainingS };
  }

  async readStatus(inviterId: string): Promise<InvitationStatus> {
    const session = this.invitationsByInviterId.get(inviterId)?.session;
    if (session?.isOpen) return { status: 'open' };
    // After a suspend the session has expired, but its timer has not fired yet.
    session?.closePin({ status: 'expired' });
    const outcome = await session?.outcome;
    return outcome?.status === 'paired' ? outcome : { status: 'closed' };
  }

  private cancelInvitation(inviterId: string): void {
    this.invitationsByInviterId.get(inviterId)?.session.closePin({ status: 'cancelled' });
    this.invitationsByInviterId.delete(inviterId);
  }

  cancelAllInvitations(): void {
    for (const inviterId of this.invitationsByInviterId.keys()) this.cancelInvitation(inviterId);
  }

  startGuestPairing(invitationId: string, appShare: string): StartPairingResponse {
    return this.getGuestSession(invitationId).startExchange(appShare);
  }

  /** A guest's code is never typed, so one incorrect attempt closes it and no lockout is needed. */
  finishGuestPairing(invitationId: string, request: FinishPairingRequest): GuestPairingResponse {
    const session = this.getGuestSession(invitationId);
    const confirmationMac = session.finishExchange(request.pairingId, request.confirmationMac);
    if (confirmationMac === null) {
      session.closePin({ status: 'disabled' });
      throw new ApiError('incorrect_pin', "confirmationMac does not match the invitation's code");
    }

    const { deviceName, token } = this.devices.addDevice(request.deviceName, 'guest');
    session.closePin({ status: 'paired', deviceName });
    return {
      confirmationMac,
      token,
      serviceName: buildServiceName(this.context.host.hostname, session.pairingCode.qrPayload.fp),
      remainingS: GUEST_ACCESS_HOURS * 3600,
    };
  }

  private getGuestSession(invitationId: string): PinSession {
    const invitations = [...this.invitationsByInviterId.values()];
    const session = invitations.find((entry) => entry.invitationId === invitationId)?.session;
    if (!session?.isOpen) throw new ApiError('pin_expired', 'No open invitation has invitationId');
    return session;
  }
}

function generateSecret(): string {
  return randomBytes(SECRET_BYTES).toString('hex');
}
