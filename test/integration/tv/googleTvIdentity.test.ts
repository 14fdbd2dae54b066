import { createPrivateKey, X509Certificate } from 'node:crypto';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import type { ClientIdentity } from '@armrest/mobile/src/platform/network.types';
import { ensureClientIdentity } from '@armrest/mobile/src/services/tv/googleTv/clientIdentity';
import { TvTestPhone } from './tvTestPhone';

const { keychain } = new TvTestPhone(new SimulatedNetwork()).platform;
const { signal } = new AbortController();
const progressValues: number[] = [];
let identity: ClientIdentity;

// The only RSA key that the test suite generates in JavaScript.
beforeAll(async () => {
  const onProgress = (progress: number) => progressValues.push(progress);
  identity = await ensureClientIdentity(keychain, { signal, onProgress });
});

test('is a self-signed RSA-2048 certificate for its private key', () => {
  const certificate = new X509Certificate(identity.certificatePem);

  expect(certificate.publicKey.asymmetricKeyDetails?.modulusLength).toBe(2048);
  expect(certificate.verify(certificate.publicKey)).toBe(true);
  expect(certificate.checkPrivateKey(createPrivateKey(identity.privateKeyPem))).toBe(true);
  expect(certificate.subjectAltName).toBe('DNS:armrest');
  expect(certificate.ca).toBe(true);
});

test.each(['p', 'q'] as const)('has the top two bits of prime %s set', (primeName) => {
  const prime = createPrivateKey(identity.privateKeyPem).export({ format: 'jwk' })[primeName];

  expect(Buffer.from(prime ?? '', 'base64url')[0]).toBeGreaterThanOrEqual(0xc0);
});

test('reports progress that starts at 0 and rises to at most 1', () => {
  expect(progressValues[0]).toBe(0);
  expect(progressValues).toEqual(progressValues.toSorted((first, second) => first - second));
  expect(progressValues.at(-1)).toBeLessThanOrEqual(1);
});

test('is generated once per phone', async () => {
  const onProgress = jest.fn();

  await expect(ensureClientIdentity(keychain, { signal, onProgress })).resolves.toEqual(identity);
  expect(onProgress).not.toHaveBeenCalled();
});
