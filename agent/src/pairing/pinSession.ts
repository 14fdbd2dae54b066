import { randomUUID } from 'node:crypto';
import {
  isCurvePoint,
  startSpake2,
  type QrPayload,
  type Spake2Party,
  type StartPairingResponse,
} from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { PairingCode, PinOutcome } from './pairing.types';

export const PIN_LIFETIME_MS = 5 * 60_000;
const EXCHANGE_LIFETIME_MS = 30_000;
// An exchange blocks the event loop for milliseconds and needs no token. Finished ones are bounded
// by the lockout, and unfinished ones by this limit.
const MAX_PENDING_EXCHANGES = 16;

interface PendingExchange {
  party: Spake2Party;
  appShare: string;
  expiresAtMs: number;
}

/** One PIN, from its opening to its outcome, with the SPAKE2 exchanges started for it. */
export class PinSession {
  readonly pairingCode: PairingCode;
  readonly outcome: Promise<PinOutcome>;

  private readonly exchanges = new Map<string, PendingExchange>();
  private readonly expiresAtMs: number;
  private readonly expiryTimer: NodeJS.Timeout;
  private resolveOutcome: ((outcome: PinOutcome) => void) | null = null;

  constructor(
    private readonly host: LinuxHost,
    qrPayload: QrPayload,
  ) {
    this.expiresAtMs = host.getTimeMs() + PIN_LIFETIME_MS;
    this.pairingCode = { qrPayload, expiresAt: new Date(this.expiresAtMs).toISOString() };
    this.outcome = new Promise((resolve) => {
      this.resolveOutcome = resolve;
    });
    this.expiryTimer = setTimeout(() => this.closePin({ status: 'expired' }), PIN_LIFETIME_MS);
  }

  get remainingMs(): number {
    return this.expiresAtMs - this.host.getTimeMs();
  }

  /** Checks the clock too, because timers do not advance while the box is suspended. */
  get isOpen(): boolean {
    return this.resolveOutcome !== null && this.remainingMs > 0;
  }

  closePin(outcome: PinOutcome): void {
    clearTimeout(this.expiryTimer);
    this.resolveOutcome?.(outcome);
    this.resolveOutcome = null;
  }

  startExchange(appShare: string): StartPairingResponse {
    if (!isCurvePoint(appShare)) {
      throw new ApiError('invalid_request', `Share is not on P-256: publicShare=${appShare}`);
    }
    const nowMs = this.host.getTimeMs();
    this.assertExchangeCapacity(nowMs);

    const { code, fp } = this.pairingCode.qrPayload;
    const party = startSpake2('agent', code, fp);
    const pairingId = randomUUID();
    this.exchanges.set(pairingId, { party, appShare, expiresAtMs: nowMs + EXCHANGE_LIFETIME_MS });
    return { pairingId, publicShare: party.publicShare };
  }

  /** Returns the agent's confirmation, or null when `appMac` does not prove the PIN. */
  finishExchange(pairingId: string, appMac: string): string | null {
    const exchange = this.exchanges.get(pairingId);
    if (!exchange) {
      throw new ApiError(
        'pin_expired',
        `The open PIN has no such exchange: pairingId=${pairingId}`,
      );
    }
    this.exchanges.delete(pairingId);

    try {
      const confirmation = exchange.party.deriveConfirmation(exchange.appShare);
      return confirmation.verifyPeerMac(appMac) ? confirmation.confirmationMac : null;
    } catch {
      // The derivation fails exactly when the share is the PIN's mask. Any response other than
      // `incorrect_pin` would confirm the guess.
      return null;
    }
  }

  private assertExchangeCapacity(nowMs: number): void {
    for (const [pairingId, { expiresAtMs }] of this.exchanges) {
      if (expiresAtMs <= nowMs) this.exchanges.delete(pairingId);
    }
    if (this.exchanges.size < MAX_PENDING_EXCHANGES) return;
    throw new ApiError(
      'rate_limited',
      `Too many unfinished pairing exchanges: limit=${MAX_PENDING_EXCHANGES}`,
      EXCHANGE_LIFETIME_MS / 1000,
    );
  }
}
