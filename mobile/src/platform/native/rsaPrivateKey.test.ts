import './testing/fakeQuickCryptoModule';
import { pki } from 'node-forge';
import { generateRsaPrivateKey } from './rsaPrivateKey';

test('generates a PEM key of modulusBits that node-forge can read', async () => {
  const privateKey = pki.privateKeyFromPem(await generateRsaPrivateKey(2048));

  expect(privateKey.n.bitLength()).toBe(2048);
});

test('rejects with modulusBits when the generation fails', async () => {
  await expect(generateRsaPrivateKey(8)).rejects.toThrow('modulusBits=8');
});
