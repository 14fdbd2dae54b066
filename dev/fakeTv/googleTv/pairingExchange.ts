import { createHash, randomBytes, type X509Certificate } from 'node:crypto';
import type { TLSSocket } from 'node:tls';
import { encodeMessage, findField, readFrames, type FrameWriter } from './frameStream';

// Field numbers of the pairing protocol's outer message. Nested numbers are named where used.
const PROTOCOL_VERSION = 1;
const STATUS = 2;
const PAIRING_REQUEST = 10;
const PAIRING_REQUEST_ACK = 11;
const OPTIONS = 20;
const CONFIGURATION = 30;
const CONFIGURATION_ACK = 31;
const SECRET = 40;
const SECRET_ACK = 41;

const STATUS_CODE = { ok: 200, badConfiguration: 401, badSecret: 402 };
const ROLE_INPUT = 1;
const NONCE_BYTES = 2;
/** `{type: HEXADECIMAL, symbol_length: 6}` */
const HEXADECIMAL_ENCODING = Buffer.from('08031006', 'hex');

function offersHexadecimalInput(message: Buffer, bodyField: number, roleField: number): boolean {
  const encoding = findField(message, bodyField, 1)?.readBytes();
  const role = findField(message, bodyField, roleField)?.readVarint();
  return encoding !== undefined && HEXADECIMAL_ENCODING.equals(encoding) && role === ROLE_INPUT;
}

const NEGOTIATION_STEPS = [
  {
    isValid: (message: Buffer) => findField(message, PAIRING_REQUEST) !== null,
    replyField: PAIRING_REQUEST_ACK,
    replyBody: encodeMessage(),
  },
  {
    isValid: (message: Buffer) => offersHexadecimalInput(message, OPTIONS, 3),
    replyField: OPTIONS,
    replyBody: encodeMessage((writer) => {
      writer.writeBytesField(2, HEXADECIMAL_ENCODING); // output_encodings
      writer.writeVarintField(3, ROLE_INPUT); // preferred_role
    }),
  },
  {
    isValid: (message: Buffer) => offersHexadecimalInput(message, CONFIGURATION, 2),
    replyField: CONFIGURATION_ACK,
    replyBody: encodeMessage(),
  },
];

function hashSecret(certificates: X509Certificate[], nonce: Buffer): Buffer {
  const hash = createHash('sha256');
  for (const certificate of certificates) {
    const { n: modulus = '', e: exponent = '' } = certificate.publicKey.export({ format: 'jwk' });
    hash.update(modulus, 'base64url').update(exponent, 'base64url');
  }
  return hash.update(nonce).digest();
}

interface PairingListener {
  onCode: (code: string) => void;
  onPaired: (clientCertificate: X509Certificate) => void;
}

/** Runs the TV's side of one pairing. Resolves when it succeeds, fails, or the client leaves. */
export async function runPairingExchange(
  socket: TLSSocket,
  frameWriter: FrameWriter,
  listener: PairingListener,
): Promise<void> {
  const clientCertificate = socket.getPeerX509Certificate();
  const serverCertificate = socket.getX509Certificate();
  if (!clientCertificate || !serverCertificate) return;

  const frames = readFrames(socket);
  const sendReply = (statusCode: number, bodyField?: number, body = encodeMessage()) =>
    frameWriter.writeFrame((writer) => {
      writer.writeVarintField(PROTOCOL_VERSION, 2);
      writer.writeVarintField(STATUS, statusCode);
      if (bodyField) writer.writeBytesField(bodyField, body);
    });

  for (const { isValid, replyField, replyBody } of NEGOTIATION_STEPS) {
    const { done, value: message } = await frames.next();
    if (done) return;
    if (findField(message, STATUS)?.readVarint() !== STATUS_CODE.ok || !isValid(message)) {
      return sendReply(STATUS_CODE.badConfiguration);
    }
    // Not awaited, so that the code is visible before the client sees the last reply.
    void sendReply(STATUS_CODE.ok, replyField, replyBody);
  }

  const nonce = randomBytes(NONCE_BYTES);
  const expectedSecret = hashSecret([clientCertificate, serverCertificate], nonce);
  listener.onCode((expectedSecret.toString('hex', 0, 1) + nonce.toString('hex')).toUpperCase());

  const { done, value: secretMessage } = await frames.next();
  if (done) return;
  const secret = findField(secretMessage, SECRET, 1)?.readBytes();
  if (!secret || !expectedSecret.equals(secret)) return sendReply(STATUS_CODE.badSecret);
  listener.onPaired(clientCertificate);
  const acknowledgement = encodeMessage((writer) => writer.writeBytesField(1, secret));
  return sendReply(STATUS_CODE.ok, SECRET_ACK, acknowledgement);
}
