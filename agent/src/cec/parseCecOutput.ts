import type { CecPower } from '@armrest/shared';

const INVALID_PHYSICAL_ADDRESS = 'f.f.f.f';
// cec-ctl prints a status line only for a failure. One that starts with "Tx, OK" concerns the reply.
const TRANSMIT_FAILURE_PATTERN = /^\s*Tx, (?!OK)/m;

export interface CecAdapterInfo {
  /** The adapter's position in the HDMI tree, such as `1.0.0.0`. Null while it detects no TV. */
  physicalAddress: string | null;
  isConfigured: boolean;
}

/** Returns null for output that is not an adapter's description. */
export function parseAdapterInfo(output: string): CecAdapterInfo | null {
  const physicalAddress = /^\s*Physical Address\s*: ((?:[\da-f]\.){3}[\da-f])/m.exec(output)?.[1];
  // The address mask is 0 while the TV is unplugged, but the count keeps the owner's request.
  const addressCount = /^\s*Logical Addresses\s*: (\d+)/m.exec(output)?.[1];
  if (physicalAddress === undefined || addressCount === undefined) return null;
  return {
    physicalAddress: physicalAddress === INVALID_PHYSICAL_ADDRESS ? null : physicalAddress,
    isConfigured: Number(addressCount) > 0,
  };
}

/** cec-ctl exits with 0 in every case. A message that the kernel refused has no sequence number. */
export function isMessageDelivered(output: string): boolean {
  return /^\s*Sequence: /m.test(output) && !TRANSMIT_FAILURE_PATTERN.test(output);
}

/** A TV in transition, `to-on` or `to-standby`, counts as off because it accepts no key. */
export function parseTvPower(output: string): CecPower {
  if (!isMessageDelivered(output)) return 'unreachable';
  const state = /pwr-state: ([\w-]+)/.exec(output)?.[1];
  if (state === undefined) return 'unknown';
  return state === 'on' ? 'on' : 'off';
}

export function isSystemAudioOn(output: string): boolean {
  return output.includes('sys-aud-status: on');
}
