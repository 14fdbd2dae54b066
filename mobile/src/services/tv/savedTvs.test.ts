import '../../locales/i18n';
import { createTv, findSavedTv, getDefaultTvName } from './savedTvs';
import { createTvEndpoint } from './tvPairing';

const MAC_ADDRESS = '02:00:00:00:00:01';
const TARGET = { kind: 'webos', ip: '127.0.1.20', macAddresses: [MAC_ADDRESS] };
const SAVED_TV = createTv(createTvEndpoint(TARGET), 'LG OLED');

test.each([
  ['its MAC address at a new IP address', { ip: '127.0.1.99' }],
  ['its IP address when no MAC address is known', { macAddresses: [] }],
])('recognizes a saved TV by %s', (_, changes) => {
  expect(findSavedTv([SAVED_TV], { ...TARGET, ...changes })).toBe(SAVED_TV);
});

test.each([
  ['MAC address', { macAddresses: ['02:00:00:00:00:02'] }],
  ['kind', { kind: 'googletv' }],
])('treats a TV at a saved IP address as new when its %s differs', (_, changes) => {
  expect(findSavedTv([SAVED_TV], { ...TARGET, ...changes })).toBeUndefined();
});

test.each([
  [' Bedroom \n TV ', 'Bedroom TV'],
  ['📺'.repeat(41), '📺'.repeat(40)],
  ['  ', 'Google TV'],
  [null, 'Google TV'],
])('names a TV that advertises %j', (name, expectedName) => {
  expect(getDefaultTvName({ kind: 'googletv', name })).toBe(expectedName);
});
