import { createTestHost } from '../testing/createTestHost';
import { readPowerProfile } from './powerProfile';

test.each([
  ['low-power\n', 'low-power'],
  ['\n', null],
])('reads %j as %j', async (text, expected) => {
  const host = createTestHost({ '/sys/firmware/acpi/platform_profile': text });

  expect(await readPowerProfile(host)).toBe(expected);
});
