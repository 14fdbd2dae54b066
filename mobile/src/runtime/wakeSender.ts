import { createCallDeduplicator } from '@armrest/shared';
import type { AgentClient } from '../services/agent/agentClient.types';
import { requestWakePacket } from '../services/agent/api/wakeOnLan.api';
import { sendWakePackets } from '../services/network/wakeOnLan';
import type { WakeSender } from '../services/wake/wake.service';
import type { CoreRuntime } from './coreRuntime';

/**
 * Sends from the phone and through every paired agent, since iOS can refuse a phone's broadcasts.
 */
export function createWakeSender({ platform, boxesStore, phoneStore }: CoreRuntime): WakeSender {
  const startOrJoinRequest = createCallDeduplicator<string>();

  /** Joins a pending request, because repeated requests to a sleeping box would delay its polls. */
  function relayPacket(boxId: string, client: AgentClient, macAddress: string): Promise<void> {
    return startOrJoinRequest(`${boxId} ${macAddress}`, () =>
      requestWakePacket(client, macAddress),
    );
  }

  return async function sendWakeOnLan({ macAddresses, targetIp }) {
    const { boxes, agentClients } = boxesStore.getState();
    const { subnet } = phoneStore.getState();
    // Every box is tried regardless of its status, because only the active box is polled.
    const relayedRequests = boxes.flatMap((box) => {
      const client = agentClients[box.id];
      if (!client) return [];
      return macAddresses
        .filter((macAddress) => !box.macAddresses.includes(macAddress))
        .map((macAddress) => relayPacket(box.id, client, macAddress));
    });
    const phoneDelivery = sendWakePackets(platform, { macAddresses, targetIp, subnet });
    const relayDelivery = Promise.any(relayedRequests).then(() => 'broadcast' as const);
    const firstDelivery = await Promise.any([phoneDelivery, relayDelivery]);
    return firstDelivery === 'broadcast' ? firstDelivery : relayDelivery.catch(() => firstDelivery);
  };
}
