import { getEnvironmentData, setEnvironmentData } from 'node:worker_threads';
import type * as TlsIdentityModule from '@armrest/agent/src/state/tlsIdentity';

let usedCount = 0;

/**
 * An RSA key and its certificate take about 500 ms. The nth agent of each test gets the same
 * identity, so the agents within one test still differ.
 */
async function mockReuseIdentity(createIdentity: typeof TlsIdentityModule.createTlsIdentity) {
  const key = `agentTlsIdentity.${usedCount++}`;
  // Environment data outlives a suite's modules. An object would retain the suite's sandbox.
  const json = (getEnvironmentData(key) as string) || JSON.stringify(await createIdentity());
  setEnvironmentData(key, json);
  return JSON.parse(json) as TlsIdentityModule.TlsIdentity;
}

jest.mock('@armrest/agent/src/state/tlsIdentity', () => {
  const actual = jest.requireActual<typeof TlsIdentityModule>(
    '@armrest/agent/src/state/tlsIdentity',
  );
  return { ...actual, createTlsIdentity: () => mockReuseIdentity(actual.createTlsIdentity) };
});

beforeEach(() => {
  usedCount = 0;
});
