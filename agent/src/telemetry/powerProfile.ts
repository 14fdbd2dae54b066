import type { LinuxHost } from '../host/linuxHost.types';
import { readAttribute } from './sysfs';

export function readPowerProfile(host: LinuxHost): Promise<string | null> {
  return readAttribute(host, '/sys/firmware/acpi/platform_profile');
}
