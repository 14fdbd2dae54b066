import { readSecret } from '../keychain/readSecret';
import type { TvEndpoint, TvIdentity } from './tv.types';
import { ApprovalRequiredError, TvError } from './tvError';
import type { TvContext } from './tvProtocol.types';

type TvComparison = 'same' | 'different' | 'unknown';

/** UPnP writes a UUID as `uuid:…`, and its case varies. */
export function normalizeDeviceId(text: string): string {
  return text.toLowerCase().replace(/^uuid:/, '');
}

export function hasIdentity({ deviceId, certFingerprint }: TvIdentity): boolean {
  return deviceId !== null || certFingerprint !== null;
}

function compareValues(first: (string | null)[], second: (string | null)[]): TvComparison {
  if (!first.some(Boolean) || !second.some(Boolean)) return 'unknown';
  return first.some((value) => second.includes(value)) ? 'same' : 'different';
}

/**
 * Uses the first identifier that both endpoints have. An IP address is none, because a router can
 * reassign it, and neither is an LG or Samsung certificate, which all sets of the brand share.
 */
export function compareTvs(first: TvEndpoint, second: TvEndpoint): TvComparison {
  if (first.kind !== second.kind || first.adapterBoxId !== second.adapterBoxId) return 'different';
  const hasOwnCertificate = first.kind === 'googletv';
  const comparisons = [
    compareValues([first.deviceId], [second.deviceId]),
    hasOwnCertificate
      ? compareValues([first.certFingerprint], [second.certFingerprint])
      : 'unknown',
    compareValues(first.macAddresses, second.macAddresses),
  ];
  return comparisons.find((comparison) => comparison !== 'unknown') ?? 'unknown';
}

export function createOtherDeviceError({ ip, deviceId }: TvEndpoint): TvError {
  return new TvError(
    'other_device',
    `Another device responds: ip=${ip} expectedDeviceId=${String(deviceId)}`,
  );
}

/** Accepts any identifier while `endpoint` has none. */
export function verifyDeviceId(endpoint: TvEndpoint, deviceId: string | null): void {
  if (endpoint.deviceId !== null && deviceId !== endpoint.deviceId)
    throw createOtherDeviceError(endpoint);
}

/** Accepts any certificate while `expectedFingerprint` is null. */
export function verifyCertificate(expectedFingerprint: string | null, fingerprint: string): void {
  if (expectedFingerprint !== null && fingerprint !== expectedFingerprint) {
    throw new ApprovalRequiredError('certificate_changed', { certFingerprint: fingerprint });
  }
}

export async function readClientKey({ platform, endpoint }: TvContext): Promise<string> {
  const { clientKeyRef } = endpoint;
  const clientKey = await readSecret(platform.keychain, clientKeyRef);
  if (clientKey) return clientKey;
  throw new TvError('pairing_required', `Keychain holds no key: clientKeyRef=${clientKeyRef}`);
}
