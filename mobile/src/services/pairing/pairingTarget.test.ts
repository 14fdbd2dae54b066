import type { DiscoveredService } from '../../platform/network.types';
import { buildPairingTarget, resolvePairingTarget } from './pairingTarget';

const FINGERPRINT = 'ab'.repeat(32);
const BAZZITE: DiscoveredService = {
  name: 'Bazzite-ababab',
  hostname: 'Bazzite.local',
  ip: '127.0.1.10',
  port: 9000,
  txt: { v: '1', fp: FINGERPRINT },
};

test.each([
  [' bazzite ', { ip: '127.0.1.10', port: 9000, expectedFingerprint: FINGERPRINT }],
  ['BAZZITE.local.:9001', { ip: '127.0.1.10', port: 9001, expectedFingerprint: FINGERPRINT }],
  ['127.0.1.10', { ip: '127.0.1.10', port: 9000 }],
  ['127.0.1.10:9001', { ip: '127.0.1.10', port: 9001 }],
  ['127.0.1.77', { ip: '127.0.1.77', port: 8747 }],
])('resolves %j', (text, target) => {
  expect(resolvePairingTarget(text, [BAZZITE])).toEqual({ isValid: true, target });
});

test.each(['bazzite.lan', '127.0.1.10'])(
  'matches the instance name when Android reports the hostname %s',
  (hostname) => {
    const result = resolvePairingTarget('bazzite.local', [{ ...BAZZITE, hostname }]);

    expect(result).toMatchObject({ target: { ip: '127.0.1.10' } });
  },
);

test('rejects a hostname that two boxes share', () => {
  const secondBox = { ...BAZZITE, name: 'bazzite-cdcdcd', ip: '127.0.1.11' };

  const result = resolvePairingTarget('bazzite', [BAZZITE, secondBox]);

  expect(result).toEqual({ isValid: false, reason: 'ambiguous_hostname' });
});

test.each([
  ['bazz', 'unknown_hostname'],
  ['203.0.113.7', 'not_home_network'],
])('rejects %j as %s', (text, reason) => {
  expect(resolvePairingTarget(text, [BAZZITE])).toEqual({ isValid: false, reason });
});

test('ignores a malformed fingerprint in the TXT record', () => {
  const target = buildPairingTarget({ ...BAZZITE, txt: { fp: 'abab' } });

  expect(target.expectedFingerprint).toBeUndefined();
});
