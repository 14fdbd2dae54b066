import { t } from 'i18next';
import { AgentError } from '../agent/agentError';
import { describeError } from '../agent/describeError';
import { AlreadyPairedError } from '../guest/guestPass';

/** Returns null for a lock and a cancelled attempt, which have a countdown and a warning instead. */
export function describePairingError(error: Error | null, method: 'qr' | 'pin'): string | null {
  if (error === null) return null;
  if (!(error instanceof AgentError)) return t('pairing.saveFailed');
  switch (error.errorCode) {
    case 'cancelled':
    case 'pairing_locked':
      return null;
    case 'fingerprint_mismatch':
      return t('pairing.fingerprintMismatch');
    case 'incorrect_pin':
    case 'pin_expired':
      return method === 'qr' ? t('pairing.qr.outdated') : describeError(error);
    default:
      return describeError(error);
  }
}

/** A guest gets a new code from the host's phone, and not from the box. */
export function describeJoinError(error: Error | null): string | null {
  if (error === null) return null;
  if (error instanceof AlreadyPairedError) {
    return t('guest.join.alreadyPaired', { name: error.boxName });
  }
  if (!(error instanceof AgentError)) return t('guest.join.saveFailed');
  if (error.errorCode === 'pin_expired') return t('guest.join.outdated');
  return describePairingError(error, 'qr');
}
