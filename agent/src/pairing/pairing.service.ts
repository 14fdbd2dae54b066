import type {
  FinishPairingRequest,
  FinishPairingResponse,
  QrPayload,
  StartPairingResponse,
} from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { DeviceRegistry } from './deviceRegistry';
import type { PairingCode, PinOutcome } from './pairing.types';
import type { PinLockout } from './pinLockout';
import { PinSession } from './pinSession';

/** The rules of pairing. At most one PIN is open at a time. */
export class PairingService {
  private session: PinSession | null = null;

  constructor(
    private readonly host: LinuxHost,
    private readonly devices: DeviceRegistry,
    private readonly lockout: PinLockout,
    private readonly buildQrPayload: (pin: string) => QrPayload,
  ) {}

  /** For the CLI and a paired phone: replaces the open PIN, and enables pairing if it was disabled. */
  openSession(): PinSession {
    if (this.lockout.isDisabled) this.lockout.clearFailures();
    return this.replaceSession();
  }

  openPairing(): PairingCode {
    return this.openSession().pairingCode;
  }

  /** For a phone without a token: reuses the open PIN, so it cannot invalidate a displayed one. */
  requestPin(): PinSession {
    this.lockout.assertEnabled();
    return this.session?.isOpen ? this.session : this.replaceSession();
  }

  startPairing(appShare: string): StartPairingResponse {
    this.lockout.assertUnlocked();
    const { remainingAttemptCount } = this.lockout;
    return { ...this.getOpenSession().startExchange(appShare), remainingAttemptCount };
  }

  finishPairing(request: FinishPairingRequest): FinishPairingResponse {
    this.lockout.assertUnlocked();
    const session = this.getOpenSession();
    const confirmationMac = session.finishExchange(request.pairingId, request.confirmationMac);
    if (confirmationMac === null) {
      this.lockout.recordFailure();
      if (this.lockout.isDisabled) session.closePin({ status: 'disabled' });
      const message = 'confirmationMac does not match the open PIN';
      throw new ApiError('incorrect_pin', message, this.lockout.remainingLockS);
    }

    const { deviceName, token } = this.devices.addDevice(request.deviceName, 'full');
    this.lockout.clearFailures();
    session.closePin({ status: 'paired', deviceName });
    return { confirmationMac, token };
  }

  /** Resolves when the most recent PIN has closed. */
  waitForOutcome(): Promise<PinOutcome> {
    return this.session?.outcome ?? Promise.resolve({ status: 'cancelled' });
  }

  cancelPin(): void {
    this.session?.closePin({ status: 'cancelled' });
  }

  private replaceSession(): PinSession {
    this.cancelPin();
    this.session = new PinSession(this.host, this.buildQrPayload(this.host.generatePin()));
    return this.session;
  }

  private getOpenSession(): PinSession {
    if (!this.session?.isOpen) throw new ApiError('pin_expired', 'No PIN is open');
    return this.session;
  }
}
