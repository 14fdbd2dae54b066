import { listSimilarBoxes } from './similarBoxes';

const BOX = {
  id: 'deck',
  hostname: 'steamdeck.local',
  lastIp: '127.0.0.2',
  macAddresses: ['wifi', 'dock'],
};
const OTHER_PROFILE = { hostname: 'bazzite.local', lastIp: '127.0.0.3', macAddresses: ['other'] };

function listBoxes(changes, expectedBoxId?) {
  return listSimilarBoxes([BOX], { ...OTHER_PROFILE, ...changes }, expectedBoxId);
}

test.each([
  ['shares a MAC address', { macAddresses: ['other', 'dock'] }, undefined],
  ['has the hostname and IP address', { hostname: BOX.hostname, lastIp: BOX.lastIp }, undefined],
  ['is being paired again', {}, 'deck'],
])('lists a box that %s', (_description, changes, expectedBoxId) => {
  expect(listBoxes(changes, expectedBoxId)).toEqual([BOX]);
});

test.each([{ hostname: BOX.hostname }, { lastIp: BOX.lastIp }])(
  'omits a box that shares only %j',
  (changes) => {
    expect(listBoxes(changes)).toEqual([]);
  },
);
