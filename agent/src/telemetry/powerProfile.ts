import { hasHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { readAttribute } from './sysfs';

const PROFILE_PATH = '/sys/firmware/acpi/platform_profile';

/** Resolves to null when the firmware has no profiles, and rejects when the read gives no value. */
export async function readPowerProfile(host: LinuxHost): Promise<string | null> {
  if (!hasHostPath(host, PROFILE_PATH)) return null;
  const profile = await readAttribute(host, PROFILE_PATH);
  if (profile === null) throw new Error(`Power profile is unreadable: path=${PROFILE_PATH}`);
  return profile;
}
