import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import type { InterfaceAddress } from './linuxHost.types';

export function listInterfaceAddresses(): InterfaceAddress[] {
  return Object.entries(networkInterfaces()).flatMap(([interfaceName, addresses = []]) =>
    addresses.flatMap(({ internal, cidr, mac, family, address }) => {
      if (internal || cidr === null) return [];
      const prefixLength = Number(cidr.split('/')[1]);
      return { interfaceName, macAddress: mac, family, address, prefixLength };
    }),
  );
}

export async function sendBroadcast(
  payload: Uint8Array,
  broadcastAddress: string,
  port: number,
): Promise<void> {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(), 'listening');
    socket.setBroadcast(true);
    await new Promise<void>((resolve, reject) => {
      socket.send(payload, port, broadcastAddress, (error) => (error ? reject(error) : resolve()));
    });
  } finally {
    socket.close();
  }
}
