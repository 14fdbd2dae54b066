import { createECDH, createHash, ECDH } from 'node:crypto';
import fs from 'node:fs';
import { startSpake2 } from '@armrest/shared';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import type { RunningAgent } from '../startAgent';
import { createTestHost } from '../testing/createTestHost';
import { failFileWrites } from '../testing/failFileWrites';
import { pairDevice, sendRequest, startExchange, startTestAgent } from '../testing/startTestAgent';

const PIN = '135790';
const INCORRECT_PIN = '000000';
const PUBLIC_SHARE = startSpake2('app', PIN, '').publicShare;
const PIN_REJECTED = { status: 403, body: { errorCode: 'incorrect_pin' } };
const PIN_EXPIRED = { status: 410, body: { errorCode: 'pin_expired' } };
const LOCKED = { status: 429, body: { errorCode: 'pairing_locked' } };
const DISABLED = { status: 403, body: { errorCode: 'pairing_disabled' } };
const SUCCESS = { status: 200 };

let nowMs: number;
let host: LinuxHost;
let agent: RunningAgent;

beforeEach(async () => {
  nowMs = Date.parse('2027-01-10T20:00:00Z');
  host = createTestHost({}, { getTimeMs: () => nowMs, generatePin: () => PIN });
  agent = await startTestAgent(host);
  await agent.openPairing();
});

afterEach(() => jest.restoreAllMocks());

function sendStart(publicShare = PUBLIC_SHARE) {
  return sendRequest(agent, 'POST /v1/pairing/start', { body: { publicShare } });
}

async function submitPin(pin: string) {
  return (await startExchange(agent, pin)).finishExchange();
}

/** The agent cannot tell this from an incorrect PIN, and it omits the app's half of SPAKE2. */
async function submitIncorrectConfirmation(): Promise<void> {
  const { pairingId } = (await sendStart()).body;
  await sendRequest(agent, 'POST /v1/pairing/finish', {
    body: { pairingId, confirmationMac: '0'.repeat(64), deviceName: 'Test phone' },
  });
}

async function submitIncorrectPins(attemptCount: number): Promise<void> {
  await Promise.all(Array.from({ length: attemptCount }, submitIncorrectConfirmation));
}

async function submitFifteenIncorrectPins(): Promise<void> {
  for (let lockIndex = 0; lockIndex < 3; lockIndex++) {
    await submitIncorrectPins(5);
    nowMs += 60_000;
  }
}

async function restartAgent(): Promise<void> {
  await agent.stop();
  agent = await startTestAgent(host);
}

/** Computes w·M or its negation, depending on `parityPrefix`: ECDH yields only the x coordinate. */
function computeMaskShare(parityPrefix: string): string {
  const groupOrder = 0xffffffff00000000ffffffffffffffffbce6faada7179e84f3b9cac2fc632551n;
  const pointM = '02886e2f97ace46e55ba9dd7242579f2993b64e16ef3dcab95afd497333d8fa12f';
  const pinHash = createHash('sha512').update(`armrest-pin:${PIN}`).digest('hex');
  const ecdh = createECDH('prime256v1');
  ecdh.setPrivateKey((BigInt(`0x${pinHash}`) % groupOrder).toString(16).padStart(64, '0'), 'hex');
  const point = parityPrefix + ecdh.computeSecret(pointM, 'hex', 'hex');
  return ECDH.convertKey(point, 'prime256v1', 'hex', 'hex', 'uncompressed').toString();
}

describe('exchange', () => {
  test('returns a 256-bit token and a valid confirmation for the correct PIN', async () => {
    const { finishExchange, verifyPeerMac } = await startExchange(agent, PIN);

    const { body } = await finishExchange();

    expect(body.token).toMatch(/^[0-9a-f]{64}$/);
    expect(verifyPeerMac(body.confirmationMac)).toBe(true);
  });

  test('returns no confirmation for an incorrect PIN', async () => {
    expect(await submitPin(INCORRECT_PIN)).toEqual({
      status: 403,
      body: { errorCode: 'incorrect_pin', message: expect.any(String) },
    });
    expect(agent.listDevices()).toEqual([]);
  });

  test('rejects the correct PIN from a phone that saw another key', async () => {
    const { finishExchange } = await startExchange({ ...agent, fingerprint: '0'.repeat(64) }, PIN);

    expect(await finishExchange()).toMatchObject(PIN_REJECTED);
  });

  test.each(['02', '03'])('does not reveal that a share is the mask (%s)', async (parityPrefix) => {
    const { pairingId } = (await sendStart(computeMaskShare(parityPrefix))).body;

    const body = { pairingId, confirmationMac: '0'.repeat(64), deviceName: 'Phone' };
    const response = await sendRequest(agent, 'POST /v1/pairing/finish', { body });

    expect(response).toEqual(await submitPin(INCORRECT_PIN));
  });

  test.each(['', 'zz', `04${'01'.repeat(64)}`])('rejects the share "%s"', async (publicShare) => {
    expect((await sendStart(publicShare)).body).toMatchObject({ errorCode: 'invalid_request' });
  });

  test('finishes a pairingId once', async () => {
    const { finishExchange } = await startExchange(agent, INCORRECT_PIN);
    await finishExchange();

    expect(await finishExchange()).toMatchObject(PIN_EXPIRED);
  });

  test.each([
    [29_999, { status: 429, body: { errorCode: 'rate_limited', retryAfterS: 30 } }],
    [30_000, SUCCESS],
  ])('%i ms after 16 unfinished exchanges, responds with %j', async (elapsedMs, expected) => {
    await Promise.all(Array.from({ length: 16 }, () => sendStart()));

    nowMs += elapsedMs;

    expect(await sendStart()).toMatchObject(expected);
  });

  test('neither logs nor saves the PIN or the token', async () => {
    const token = await pairDevice(agent);

    const state = fs.readFileSync(resolveHostPath(host, '/home/deck/.config/armrest/state.json'));
    const secretPattern = new RegExp(`\\b${PIN}\\b|${token}`);
    expect(state.toString()).not.toMatch(secretPattern);
    expect(jest.mocked(host.writeLogLine).mock.calls.join()).not.toMatch(secretPattern);
  });

  test('keeps a device name in any script, without control characters', async () => {
    await pairDevice(agent, ' Zoë’s\n電話\u001b[2J ');

    expect(agent.listDevices()).toMatchObject([{ name: 'Zoë’s 電話 [2J' }]);
  });
});

describe('PIN', () => {
  test.each([
    [299_999, SUCCESS],
    [300_000, PIN_EXPIRED],
  ])('after %i ms, start responds with %j', async (elapsedMs, expected) => {
    nowMs += elapsedMs;

    expect(await sendStart()).toMatchObject(expected);
  });

  test.each([
    ['expired', () => (nowMs += 300_000)],
    ['paired another phone', () => submitPin(PIN)],
    ['was replaced', () => agent.openPairing()],
  ])('cannot finish an exchange after it %s', async (_cause, closePin) => {
    const { finishExchange } = await startExchange(agent, PIN);

    await closePin();

    expect(await finishExchange()).toMatchObject(PIN_EXPIRED);
  });

  test.each([
    ['reused while it is open', 60_000, '2027-01-10T20:05:00.000Z'],
    ['replaced when it has expired', 600_000, '2027-01-10T20:15:00.000Z'],
  ])('is %s', async (_description, elapsedMs, expiresAt) => {
    nowMs += elapsedMs;

    const { body } = await sendRequest(agent, 'POST /v1/pairing/pin');

    expect(body).toMatchObject({ expiresAt });
  });

  test('is not open after a restart', async () => {
    await restartAgent();

    expect(await sendStart()).toMatchObject(PIN_EXPIRED);
  });
});

describe('lockout', () => {
  test('reports the lock with the fifth incorrect PIN', async () => {
    await submitIncorrectPins(4);

    const { body } = await submitPin(INCORRECT_PIN);

    expect(body).toMatchObject({ errorCode: 'incorrect_pin', retryAfterS: 60 });
  });

  test('reports the remaining attempts at the start of an exchange', async () => {
    await submitIncorrectPins(2);

    expect((await sendStart()).body).toMatchObject({ remainingAttemptCount: 13 });
  });

  test('locks start after five incorrect PINs, and gives the remaining time', async () => {
    await submitIncorrectPins(5);

    nowMs += 18_500;

    expect((await sendStart()).body).toMatchObject({
      errorCode: 'pairing_locked',
      retryAfterS: 42,
    });
  });

  test('locks the finish of an exchange that started earlier', async () => {
    const { finishExchange } = await startExchange(agent, PIN);

    await submitIncorrectPins(5);

    expect(await finishExchange()).toMatchObject(LOCKED);
  });

  test('unlocks after 60 s', async () => {
    await submitIncorrectPins(5);

    nowMs += 60_000;

    expect(await submitPin(PIN)).toMatchObject(SUCCESS);
  });

  test('counts across PINs and restarts', async () => {
    await submitIncorrectPins(3);
    await restartAgent();
    await agent.openPairing();

    await submitIncorrectPins(2);

    expect(await sendStart()).toMatchObject(LOCKED);
  });

  test('counts from zero after a success', async () => {
    await submitIncorrectPins(4);
    await submitPin(PIN);
    await agent.openPairing();

    await submitIncorrectPins(1);

    expect(await sendStart()).toMatchObject(SUCCESS);
  });

  test('stays disabled after 15 incorrect PINs and a restart', async () => {
    await submitFifteenIncorrectPins();

    await restartAgent();

    expect(await sendRequest(agent, 'POST /v1/pairing/pin')).toMatchObject(DISABLED);
    expect(await sendStart()).toMatchObject(DISABLED);
  });

  test('is lifted by opening a PIN on the box', async () => {
    await submitFifteenIncorrectPins();

    await agent.openPairing();

    expect(await submitPin(PIN)).toMatchObject(SUCCESS);
  });
});

describe('on a full disk', () => {
  test.each([
    ['ENOSPC', 'disk_full'],
    ['EDQUOT', 'disk_full'],
    ['EROFS', 'disk_read_only'],
  ])('issues no token after %s, and responds with %s', async (systemErrorCode, errorCode) => {
    failFileWrites(systemErrorCode);

    expect(await submitPin(PIN)).toMatchObject({ status: 507, body: { errorCode } });
    expect(agent.listDevices()).toEqual([]);
  });

  test('accepts the same PIN once space is free', async () => {
    const writeSpy = failFileWrites();
    await submitPin(PIN);

    writeSpy.mockRestore();

    expect(await submitPin(PIN)).toMatchObject(SUCCESS);
  });

  test('still locks after five incorrect PINs', async () => {
    failFileWrites();

    await submitIncorrectPins(5);

    expect(await sendStart()).toMatchObject(LOCKED);
  });

  test('restarts and serves a paired phone', async () => {
    const token = await pairDevice(agent);
    failFileWrites();

    await restartAgent();

    expect(await sendRequest(agent, 'GET /v1/info', { token })).toMatchObject(SUCCESS);
  });

  test('revokes a token at once', async () => {
    const token = await pairDevice(agent);
    failFileWrites();

    expect((await sendRequest(agent, 'DELETE /v1/pairing', { token })).status).toBe(204);
    expect((await sendRequest(agent, 'GET /v1/info', { token })).status).toBe(401);
  });

  test('starts for the first time, and saves its key with the first pairing', async () => {
    const writeSpy = failFileWrites();
    host = createTestHost();
    await restartAgent();
    const expectedFingerprint = agent.fingerprint;
    writeSpy.mockRestore();

    await pairDevice(agent);
    await restartAgent();

    expect(agent.fingerprint).toBe(expectedFingerprint);
  });
});
