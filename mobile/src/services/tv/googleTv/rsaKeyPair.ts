import { waitForDelay } from '@armrest/shared';
import { randomBytes } from '@noble/hashes/utils.js';
import { pki } from 'node-forge';
import { createCancelledError } from '../cancellation';

const MODULUS_BITS = 2048;
const PUBLIC_EXPONENT = 65_537;
/** node-forge checks it between primality tests, so a step lasts for at least one test. */
const STEP_DURATION_MS = 10;
/** About one step for each candidate that passes trial division, for two 1024-bit primes. */
const MEAN_STEP_COUNT = 130;
const TOP_TWO_BITS = 0xc0;

export interface KeyGenerationOptions {
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/**
 * Sets the top two bits of each prime candidate, as OpenSSL does. node-forge sets only one and
 * discards primes until their product has 2048 bits, which can take minutes on a phone. Its first
 * byte is a sign byte, so the candidate starts at index 1.
 */
function createCandidateBytes(byteCount: number): string {
  const bytes = randomBytes(byteCount).map((byte, index) =>
    index === 1 ? byte | TOP_TWO_BITS : byte,
  );
  return String.fromCharCode(...bytes);
}

/** Yields to the event loop between steps, because the whole search takes many seconds on Hermes. */
export async function generateRsaKeyPair({
  signal,
  onProgress,
}: KeyGenerationOptions): Promise<pki.rsa.KeyPair> {
  const prng = { getBytesSync: createCandidateBytes };
  const state = pki.rsa.createKeyPairGenerationState(MODULUS_BITS, PUBLIC_EXPONENT, { prng });
  for (let stepCount = 0; !state.keys; stepCount += 1) {
    // A prime search has no known length, so the estimate approaches 1 without reaching it.
    onProgress(Math.tanh(stepCount / MEAN_STEP_COUNT));
    await waitForDelay(0);
    if (signal.aborted) throw createCancelledError();
    pki.rsa.stepKeyPairGenerationState(state, STEP_DURATION_MS);
  }
  return state.keys;
}
