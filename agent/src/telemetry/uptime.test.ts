import { createTestHost } from '../testing/createTestHost';
import { readUptimeS } from './uptime';

test.each([
  ['273600.97 4012345.10\n', 273_600],
  ['0.42 0.10\n', 0],
  ['', null],
])('reads %j as %j', (text, expected) => {
  expect(readUptimeS(createTestHost({ '/proc/uptime': text }))).toBe(expected);
});
