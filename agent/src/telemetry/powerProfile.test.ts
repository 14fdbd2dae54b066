import { createTestHost } from '../testing/createTestHost';
import { readPowerProfile } from './powerProfile';

test("reads the kernel's name of the profile", async () => {
  const host = createTestHost({ '/sys/firmware/acpi/platform_profile': 'low-power\n' });

  expect(await readPowerProfile(host)).toBe('low-power');
});
