import { generateKeyPair } from 'react-native-quick-crypto';

export function generateRsaPrivateKey(modulusBits: number): Promise<string> {
  const options = {
    modulusLength: modulusBits,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  } as const;
  return new Promise((resolve, reject) => {
    generateKeyPair('rsa', options, (error, _publicKey, privateKey) => {
      if (typeof privateKey === 'string') {
        resolve(privateKey);
        return;
      }
      reject(
        new Error(`RSA key generation failed: modulusBits=${modulusBits} cause=${String(error)}`),
      );
    });
  });
}
