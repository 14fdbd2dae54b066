import 'node-forge';

// node-forge documents stepwise key generation, but its typings omit it.
declare module 'node-forge' {
  namespace pki.rsa {
    interface KeyPairGenerationState {
      keys: KeyPair | null;
    }

    function createKeyPairGenerationState(
      bits: number,
      exponent: number,
      options: { prng: { getBytesSync: (byteCount: number) => string } },
    ): KeyPairGenerationState;

    function stepKeyPairGenerationState(state: KeyPairGenerationState, durationMs: number): boolean;
  }
}
