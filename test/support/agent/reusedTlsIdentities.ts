import type * as TlsIdentityModule from '@armrest/agent/src/state/tlsIdentity';

const mockIdentities: ReturnType<typeof TlsIdentityModule.createTlsIdentity>[] = [];
let mockUsedCount = 0;

// An RSA key and its certificate take about 300 ms. The nth agent of each test in a file gets the
// same identity, so the agents within one test still differ.
jest.mock('@armrest/agent/src/state/tlsIdentity', () => {
  const actual = jest.requireActual<typeof TlsIdentityModule>(
    '@armrest/agent/src/state/tlsIdentity',
  );
  return {
    ...actual,
    createTlsIdentity() {
      const index = mockUsedCount++;
      mockIdentities[index] ??= actual.createTlsIdentity();
      return mockIdentities[index];
    },
  };
});

beforeEach(() => {
  mockUsedCount = 0;
});
