import { getLatestNativeSocket } from './testing/fakeTcpModule';
import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { TimeoutError } from '@armrest/shared';
import { Platform } from 'react-native';
import type { ClientIdentity } from '../network.types';
import { tcpSockets } from './tcpSockets';

const OPTIONS = { host: '192.168.1.40', port: 8747, timeoutMs: 1500 };
const RSA_CERTIFICATE = { modulus: 'C0FFEE', exponent: '0x10001' };
const EMPTY_CERTIFICATE = Platform.select({ ios: null, android: {} });
const getEllipticCurveCertificate = Platform.select({
  ios: () => Promise.resolve({ bits: 256, pubkey: 'BA==' }),
  android: () => Promise.reject(new Error('Error processing certificate')),
});

function completeHandshake(clientIdentity?: ClientIdentity) {
  const connection = tcpSockets.connectTls({ ...OPTIONS, clientIdentity });
  const nativeSocket = getLatestNativeSocket();
  nativeSocket.getPeerCertificate.mockResolvedValue(RSA_CERTIFICATE);
  nativeSocket.emitConnect();
  return { connection, nativeSocket };
}

async function runTimersUntilSettled<T>(promise: Promise<T>): Promise<T> {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

beforeEach(() => jest.useFakeTimers());

test("returns the peer's key in lowercase hex before any byte is written", async () => {
  const { connection, nativeSocket } = completeHandshake();

  expect((await connection).peerPublicKey).toEqual({ modulusHex: 'c0ffee', exponentHex: '10001' });
  expect(nativeSocket.writtenChunks).toEqual([]);
});

test('passes no ca, interface or connectTimeout option', async () => {
  const { connection, nativeSocket } = completeHandshake();
  await connection;

  expect(nativeSocket.tlsOptions).toEqual({
    host: '192.168.1.40',
    port: 8747,
    rejectUnauthorized: false,
  });
});

test('reads the certificate again when it is empty at first', async () => {
  const { connection, nativeSocket } = completeHandshake();
  nativeSocket.getPeerCertificate.mockResolvedValueOnce(EMPTY_CERTIFICATE);

  const { peerPublicKey } = await runTimersUntilSettled(connection);

  expect(peerPublicKey.modulusHex).toBe('c0ffee');
});

test('fails and closes the socket when the certificate stays empty', async () => {
  const { connection, nativeSocket } = completeHandshake();
  nativeSocket.getPeerCertificate.mockResolvedValue(EMPTY_CERTIFICATE);

  await expect(runTimersUntilSettled(connection)).rejects.toThrow('has no RSA key');
  expect(nativeSocket.isClosed).toBe(true);
});

test("fails and closes the socket when the peer's key is not RSA", async () => {
  const { connection, nativeSocket } = completeHandshake();
  nativeSocket.getPeerCertificate.mockImplementation(getEllipticCurveCertificate);

  await expect(runTimersUntilSettled(connection)).rejects.toThrow('certificate');
  expect(nativeSocket.isClosed).toBe(true);
});

test('counts the certificate read toward timeoutMs', async () => {
  const { connection, nativeSocket } = completeHandshake();
  nativeSocket.getPeerCertificate.mockReturnValue(new Promise(() => undefined));

  await expect(runTimersUntilSettled(connection)).rejects.toBeInstanceOf(TimeoutError);
});

describe('with a client identity', () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientIdentity = {
    certificatePem: '-----BEGIN CERTIFICATE-----',
    privateKeyPem: privateKey.export({ type: 'pkcs1', format: 'pem' }).toString(),
  };

  test('passes the same key as PKCS#1 on iOS and PKCS#8 on Android', async () => {
    const { connection, nativeSocket } = completeHandshake(clientIdentity);
    await connection;
    const keyPem = String(nativeSocket.tlsOptions?.key);

    expect(keyPem).toContain(
      Platform.select({ ios: 'BEGIN RSA PRIVATE KEY', android: 'BEGIN PRIVATE KEY' }),
    );
    expect(createPrivateKey(keyPem).equals(privateKey)).toBe(true);
  });

  test('passes the certificate inline with fixed keychain labels', async () => {
    const { connection, nativeSocket } = completeHandshake(clientIdentity);
    await connection;

    expect(nativeSocket.tlsOptions).toMatchObject({
      cert: clientIdentity.certificatePem,
      certAlias: 'armrest-client-certificate',
      keyAlias: 'armrest-client-key',
    });
  });
});
