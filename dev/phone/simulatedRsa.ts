import { pki } from 'node-forge';

/** With a callback, node-forge uses the native generator of Node or of the browser. */
export function generateRsaPrivateKey(modulusBits: number): Promise<string> {
  return new Promise((resolve, reject) => {
    pki.rsa.generateKeyPair({ bits: modulusBits }, (error: Error | null, keyPair) => {
      if (error) reject(error);
      else resolve(pki.privateKeyToPem(keyPair.privateKey));
    });
  });
}
