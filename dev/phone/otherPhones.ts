import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import { createInvitation } from '@armrest/mobile/src/services/agent/api/phones.api';
import { pairAsGuest, pairWithAgent } from '@armrest/mobile/src/services/pairing/pairing.service';
import { formatInvitationQrText } from '@armrest/mobile/src/services/pairing/qrPayload';
import { GUEST_ACCESS_HOURS, guestQrPayloadSchema } from '@armrest/shared';
import { createNodeNetworkServices } from '../network/nodeNetworkServices';
import type { SimulatedHome } from '../simulatedHome';

const HOST_PHONE_NAME = "Sam's iPhone";
const GUEST_PHONE_NAME = 'Pixel 9';
const GUEST_CODE_LABEL = 'Scan guest code';

function createPlatform({ network }: SimulatedHome, deviceName: string) {
  return { ...createNodeNetworkServices(network), deviceName, getTimeMs: Date.now };
}

/** Pairs a second phone with the PC, and resolves to the text of its QR code for a guest. */
async function inviteFromOtherPhone(home: SimulatedHome): Promise<string> {
  const { agent } = home.pc;
  const earlierPairing = agent.listDevices().find(({ name }) => name === HOST_PHONE_NAME);
  if (earlierPairing) agent.revokeDevice(earlierPairing.id);

  const platform = createPlatform(home, HOST_PHONE_NAME);
  const { ip, port, code } = await home.pc.openPairing();
  const pairedAgent = await pairWithAgent(platform, { ip, port }, code);
  const client = createAgentClient({
    platform,
    token: pairedAgent.token,
    getEndpoint: () => pairedAgent,
  });
  const invitation = await createInvitation(client, 'guest').finally(client.closeConnections);
  return formatInvitationQrText({ ...pairedAgent, name: 'Living room' }, invitation);
}

/** Puts another phone's code for a guest in front of the camera. Resolves to its text. */
export async function showGuestCode(home: SimulatedHome): Promise<string> {
  const text = await inviteFromOtherPhone(home);
  home.conditions.setState(({ visibleQrCodes }) => ({
    visibleQrCodes: [
      ...visibleQrCodes.filter(({ label }) => label !== GUEST_CODE_LABEL),
      { label: GUEST_CODE_LABEL, text },
    ],
  }));
  return text;
}

/** A friend's phone scans `qrText`, or else a new code from another phone. */
export async function addGuestPhone(home: SimulatedHome, qrText?: string): Promise<void> {
  const payload: unknown = JSON.parse(qrText ?? (await inviteFromOtherPhone(home)));
  await pairAsGuest(createPlatform(home, GUEST_PHONE_NAME), guestQrPayloadSchema.parse(payload));
}

/** Advances the PC's clock to the end of every guest's access. */
export function expireGuests({ pc }: SimulatedHome): void {
  pc.clockOffsetMs += GUEST_ACCESS_HOURS * 3_600_000;
}
