import type { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import { saveGuestPass, type GuestPass } from '@armrest/mobile/src/services/guest/guestPass';
import { DEFAULT_AGENT_PORT, GUEST_ACCESS_HOURS } from '@armrest/shared';
import { addDeviceToState } from '../agent/seedPairedAgent';
import type { TestPhone } from './seedPhone';

export const GUEST_ACCESS_MS = GUEST_ACCESS_HOURS * 3_600_000;

/** Makes the phone a guest on "Living room", before the app starts. */
export async function seedGuestPass(
  { platform }: TestPhone,
  simulatedBox: SimulatedBox,
): Promise<GuestPass> {
  const token = await addDeviceToState(simulatedBox, platform.deviceName, 'guest');
  const pass = {
    boxName: 'Living room',
    serviceName: simulatedBox.agent.advertisement.name,
    lastIp: simulatedBox.ip,
    port: DEFAULT_AGENT_PORT,
    certFingerprint: simulatedBox.agent.fingerprint,
    token,
    expiresAtMs: platform.getTimeMs() + GUEST_ACCESS_MS,
  };
  await saveGuestPass(platform.keychain, pass);
  return pass;
}
