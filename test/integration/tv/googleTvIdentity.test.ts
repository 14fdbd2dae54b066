import { createPrivateKey, X509Certificate } from 'node:crypto';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import type { ClientIdentity } from '@armrest/mobile/src/platform/network.types';
import { ensureClientIdentity } from '@armrest/mobile/src/services/tv/googleTv/clientIdentity';
import { TvTestPhone } from './tvTestPhone';

const { platform } = new TvTestPhone(new SimulatedNetwork());
let identity: ClientIdentity;

beforeAll(async () => {
  identity = await ensureClientIdentity(platform);
});

test('is a self-signed RSA-2048 certificate for its private key', () => {
  const certificate = new X509Certificate(identity.certificatePem);

  expect(certificate.publicKey.asymmetricKeyDetails?.modulusLength).toBe(2048);
  expect(certificate.verify(certificate.publicKey)).toBe(true);
  expect(certificate.checkPrivateKey(createPrivateKey(identity.privateKeyPem))).toBe(true);
  expect(certificate.subjectAltName).toBe('DNS:armrest');
  expect(certificate.ca).toBe(true);
});

test('is generated once per phone', async () => {
  await expect(ensureClientIdentity(platform)).resolves.toEqual(identity);
});

test('is generated once for concurrent pairings', async () => {
  const otherPhone = new TvTestPhone(new SimulatedNetwork());

  const [firstIdentity, secondIdentity] = await Promise.all([
    ensureClientIdentity(otherPhone.platform),
    ensureClientIdentity(otherPhone.platform),
  ]);

  expect(secondIdentity).toEqual(firstIdentity);
});
