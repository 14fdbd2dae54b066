import '../../locales/i18n';
import { createTv, findSavedTv, getDefaultTvName } from './savedTvs';
import { createTvEndpoint } from './tvPairing';

const UNIDENTIFIED_ENDPOINT = createTvEndpoint({ kind: 'webos', ip: '127.0.1.20' });
const IDENTIFIERS = {
  deviceId: 'first',
  certFingerprint: 'shared',
  macAddresses: ['02:00:00:00:00:01'],
};
const SAVED_TV = createTv({ ...UNIDENTIFIED_ENDPOINT, ...IDENTIFIERS }, 'LG OLED');

test.each([
  ['its identifier at a new IP address', { ip: '127.0.1.99', deviceId: 'first' }],
  [
    'its MAC address at a new IP address',
    { ip: '127.0.1.99', macAddresses: SAVED_TV.macAddresses },
  ],
  ['its IP address when nothing else is known', {}],
])('recognizes a saved TV by %s', (_, changes) => {
  expect(findSavedTv([SAVED_TV], { ...UNIDENTIFIED_ENDPOINT, ...changes })).toBe(SAVED_TV);
});

test.each([
  ['another identifier', { deviceId: 'second' }],
  ['another MAC address', { macAddresses: ['02:00:00:00:00:02'] }],
  ['another kind', { kind: 'googletv' }],
  ["only its brand's certificate in common", { ip: '127.0.1.99', certFingerprint: 'shared' }],
])('treats a TV with %s as new', (_, changes) => {
  expect(findSavedTv([SAVED_TV], { ...UNIDENTIFIED_ENDPOINT, ...changes })).toBeUndefined();
});

test.each([
  [' Bedroom \n TV ', 'Bedroom TV'],
  ['📺'.repeat(41), '📺'.repeat(40)],
  ['[TV] Samsung Q80', 'Samsung Q80'],
  ['  ', 'Google TV'],
  [null, 'Google TV'],
])('names a TV that advertises %j', (name, expectedName) => {
  expect(getDefaultTvName({ kind: 'googletv', name })).toBe(expectedName);
});
