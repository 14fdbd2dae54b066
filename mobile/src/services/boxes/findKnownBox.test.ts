import { findKnownBox } from './findKnownBox';

const BOX = {
  id: 'deck',
  certFingerprint: 'saved',
  hostname: 'steamdeck.local',
  lastIp: '127.0.0.2',
  macAddresses: ['wifi', 'dock'],
};

function findBox(changes, expectedBoxId) {
  return findKnownBox([BOX], { ...BOX, certFingerprint: 'new', ...changes }, expectedBoxId);
}

test.each([
  ['its key', { certFingerprint: 'saved', macAddresses: ['other'] }, undefined],
  ['its MAC addresses', { hostname: 'bazzite.local', lastIp: '127.0.0.3' }, undefined],
  ['its own MAC address while undocked', { macAddresses: ['wifi'] }, undefined],
  ['its hostname and IP address after Pair again', { macAddresses: ['random'] }, 'deck'],
])('recognizes a box by %s', (_description, changes, expectedBoxId) => {
  expect(findBox(changes, expectedBoxId)).toBe(BOX);
});

test.each([
  ['another handheld in the same dock', { macAddresses: ['other', 'dock'] }, undefined],
  ['an agent without MAC addresses', { macAddresses: [] }, undefined],
  [
    'another agent chosen after Pair again',
    { macAddresses: ['other'], lastIp: '127.0.0.3' },
    'deck',
  ],
])('treats %s as a new box', (_description, changes, expectedBoxId) => {
  expect(findBox(changes, expectedBoxId)).toBeUndefined();
});
