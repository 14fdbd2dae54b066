import { hexToBytes } from '@noble/hashes/utils.js';

export const WAKE_ON_LAN_PORT = 9;

const SYNC_BYTE_COUNT = 6;
const MAC_REPETITION_COUNT = 16;

/** Builds the Wake-on-LAN payload for `macAddress`, given as `aa:bb:cc:dd:ee:ff`. */
export function buildMagicPacket(macAddress: string): Uint8Array {
  const macHex = macAddress.replaceAll(':', '');
  return hexToBytes('ff'.repeat(SYNC_BYTE_COUNT) + macHex.repeat(MAC_REPETITION_COUNT));
}
