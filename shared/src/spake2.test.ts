import { createHash } from 'node:crypto';
import { p256 } from '@noble/curves/nist.js';
import fc from 'fast-check';
import { createSpake2Party, startSpake2 } from './spake2';

const PROPERTY_OPTIONS = { seed: 9382, numRuns: 5 };
const FINGERPRINT = 'ab'.repeat(32);
const POINT_M = '02886e2f97ace46e55ba9dd7242579f2993b64e16ef3dcab95afd497333d8fa12f';
// RFC 9382, appendix B, first vector.
const VECTOR = {
  identities: { app: 'server', agent: 'client' },
  passwordScalar: 0x2ee57912099d31560b3a44b1184b9b4866e904c49d12ac5042c97dca461b1a5fn,
  app: {
    secretScalar: 0x43dd0fd7215bdcb482879fca3220c6a968e66d70b1356cac18bb26c84a78d729n,
    share:
      '04a56fa807caaa53a4d28dbb9853b9815c61a411118a6fe516a8798434751470f9010153ac33d0d5f2047ffdb1a3e42c9b4e6be662766e1eeb4116988ede5f912c',
    mac: '58ad4aa88e0b60d5061eb6b5dd93e80d9c4f00d127c65b3b35b1b5281fee38f0',
  },
  agent: {
    secretScalar: 0xdcb60106f276b02606d8ef0a328c02e4b629f84f89786af5befb0bc75b6e66ben,
    share:
      '0406557e482bd03097ad0cbaa5df82115460d951e3451962f1eaf4367a420676d09857ccbc522686c83d1852abfa8ed6e4a1155cf8f1543ceca528afb591a1e0b7',
    mac: 'd3e2e547f1ae04f2dbdbf0fc4b79f8ecff2dff314b5d32fe9fcef2fb26dc459b',
  },
};

const pinArbitrary = fc.stringMatching(/^\d{6}$/);
const fingerprintArbitrary = fc.stringMatching(/^[0-9a-f]{64}$/);

type Credentials = [pin: string, fingerprint: string];

function runExchange(appCredentials: Credentials, agentCredentials: Credentials) {
  const app = startSpake2('app', ...appCredentials);
  const agent = startSpake2('agent', ...agentCredentials);
  const appConfirmation = app.deriveConfirmation(agent.publicShare);
  const agentConfirmation = agent.deriveConfirmation(app.publicShare);
  return {
    isAppVerified: agentConfirmation.verifyPeerMac(appConfirmation.confirmationMac),
    isAgentVerified: appConfirmation.verifyPeerMac(agentConfirmation.confirmationMac),
  };
}

test.each([
  ['app', 'agent'],
  ['agent', 'app'],
] as const)('the %s reproduces the RFC vector', (role, peerRole) => {
  const party = createSpake2Party({ ...VECTOR, ...VECTOR[role], role });
  const confirmation = party.deriveConfirmation(VECTOR[peerRole].share);

  expect(party.publicShare).toBe(VECTOR[role].share);
  expect(confirmation.confirmationMac).toBe(VECTOR[role].mac);
  expect(confirmation.verifyPeerMac(VECTOR[peerRole].mac)).toBe(true);
});

test('derives w and the identities as the protocol defines them', () => {
  const pinHash = createHash('sha512').update('armrest-pin:007123').digest('hex');
  const app = createSpake2Party({
    role: 'app',
    identities: { app: 'armrest-app', agent: FINGERPRINT },
    passwordScalar: BigInt(`0x${pinHash}`) % p256.Point.Fn.ORDER,
    secretScalar: VECTOR.app.secretScalar,
  });
  const agent = startSpake2('agent', '007123', FINGERPRINT);

  const { confirmationMac } = app.deriveConfirmation(agent.publicShare);

  expect(agent.deriveConfirmation(app.publicShare).verifyPeerMac(confirmationMac)).toBe(true);
});

test('both sides verify with the same PIN and fingerprint', () => {
  fc.assert(
    fc.property(pinArbitrary, fingerprintArbitrary, (pin, fingerprint) => {
      const result = runExchange([pin, fingerprint], [pin, fingerprint]);
      expect(result).toEqual({ isAppVerified: true, isAgentVerified: true });
    }),
    PROPERTY_OPTIONS,
  );
});

test('neither side verifies with different PINs', () => {
  fc.assert(
    fc.property(pinArbitrary, pinArbitrary, (appPin, agentPin) => {
      fc.pre(appPin !== agentPin);
      const result = runExchange([appPin, FINGERPRINT], [agentPin, FINGERPRINT]);
      expect(result).toEqual({ isAppVerified: false, isAgentVerified: false });
    }),
    PROPERTY_OPTIONS,
  );
});

test('neither side verifies when the app observed another fingerprint', () => {
  fc.assert(
    fc.property(pinArbitrary, fingerprintArbitrary, (pin, observedFingerprint) => {
      const result = runExchange([pin, observedFingerprint], [pin, FINGERPRINT]);
      expect(result).toEqual({ isAppVerified: false, isAgentVerified: false });
    }),
    PROPERTY_OPTIONS,
  );
});

test('uses a new share for each exchange', () => {
  const firstParty = startSpake2('app', '007123', FINGERPRINT);
  const secondParty = startSpake2('app', '007123', FINGERPRINT);

  expect(firstParty.publicShare).not.toBe(secondParty.publicShare);
});

test('rejects its own confirmation as that of the peer', () => {
  const agent = startSpake2('agent', '007123', FINGERPRINT);
  const { confirmationMac, verifyPeerMac } = agent.deriveConfirmation(agent.publicShare);

  expect(verifyPeerMac(confirmationMac)).toBe(false);
});

test.each([
  ['is not on the curve', `04${'01'.repeat(64)}`],
  ['has zero coordinates', `04${'00'.repeat(64)}`],
  ['equals the mask', p256.Point.fromHex(POINT_M).multiply(VECTOR.passwordScalar).toHex(false)],
])('rejects a share that %s', (_description, peerShare) => {
  const agent = createSpake2Party({ ...VECTOR, ...VECTOR.agent, role: 'agent' });

  expect(() => agent.deriveConfirmation(peerShare)).toThrow(/point/);
});
