import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import { formatTypedAddress } from '../discovery/agentEndpoint';
import type { PairingCode } from './pairing.types';

const QR_QUIET_ZONE_MODULES = 2;

export function formatPairingCode({ qrPayload, expiresAt }: PairingCode): string {
  const qrCode = renderUnicodeCompact(JSON.stringify(qrPayload), { border: QR_QUIET_ZONE_MODULES });
  const expiryTime = new Date(expiresAt).toTimeString().slice(0, 'HH:MM'.length);
  return [
    '',
    // The terminal's own colours would invert the code on a light theme.
    ...qrCode.split('\n').map((row) => `  ${styleText(['whiteBright', 'bgBlack'], row)}`),
    '',
    '  Open Armrest on your phone, then scan the code or enter this PIN.',
    '',
    `  PIN      ${styleText('bold', qrPayload.code)}`,
    `  Box      ${qrPayload.host} (${formatTypedAddress(qrPayload)})`,
    `  Expires  ${expiryTime}`,
    '',
  ].join('\n');
}
