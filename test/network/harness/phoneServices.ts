import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { NetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { createRoutedSockets } from '@armrest/dev/network/nodeSockets';
import type { DatagramListener, UdpSocket } from '@armrest/mobile/src/platform/network.types';
import { createAvahiBrowser, startAvahi } from './avahi';
import type { HomeNetwork } from './homeNetwork';

/** What the app's client needs from the phone: the kernel's sockets, and Avahi for mDNS. */
export async function startPhoneServices({ phone }: HomeNetwork): Promise<NetworkServices> {
  await startAvahi(phone);
  return {
    sockets: createRoutedSockets((address) => address),
    openUdpSocket,
    mdns: createAvahiBrowser(phone),
  };
}

async function openUdpSocket(onDatagram?: DatagramListener): Promise<UdpSocket> {
  const socket = createSocket('udp4', (bytes, sender) => onDatagram?.(bytes, sender.address));
  await once(socket.bind(), 'listening');
  socket.setBroadcast(true);
  return {
    sendDatagram: (bytes, address, port) =>
      new Promise((resolve, reject) => {
        socket.send(bytes, port, address, (error) => (error ? reject(error) : resolve()));
      }),
    close: () => socket.close(),
  };
}
