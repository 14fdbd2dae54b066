import fc from 'fast-check';
import { createTestHost } from '../testing/createTestHost';
import { readUptimeS } from './uptime';

test.each([
  ['273600.97 4012345.10\n', 273_600],
  ['0.42 0.10\n', 0],
  ['', null],
])('reads %j as %j', (text, expected) => {
  expect(readUptimeS(createTestHost({ '/proc/uptime': text }))).toBe(expected);
});

test('reads the whole seconds of any uptime', () => {
  const property = fc.property(fc.nat(), fc.stringMatching(/^\d\d$/), (uptimeS, fraction) => {
    const host = createTestHost({ '/proc/uptime': `${uptimeS}.${fraction} 4012345.10\n` });

    expect(readUptimeS(host)).toBe(uptimeS);
  });

  fc.assert(property, { seed: 1 });
});
