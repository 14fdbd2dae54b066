import { getWakeSupport } from './wake.service';

const MAC_ADDRESSES = ['02:00:00:00:00:01'];

test.each([
  ['enabled', { state: 'enabled', isWired: true }, MAC_ADDRESSES],
  ['disabled_wired', { state: 'disabled', isWired: true }, MAC_ADDRESSES],
  ['disabled_wireless', { state: 'disabled', isWired: false }, MAC_ADDRESSES],
  ['unsupported', { state: 'unsupported', isWired: false }, MAC_ADDRESSES],
  ['unknown', { state: 'enabled', isWired: true }, []],
])('wake support is %s for status=%j macAddresses=%j', (expected, status, macAddresses) => {
  expect(getWakeSupport(status, macAddresses)).toBe(expected);
});
