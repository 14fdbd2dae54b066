import type { ByteSocket } from '@armrest/mobile/src/platform/network.types';
import type { NetworkServices } from '../network/nodeNetworkServices';
import type { PhoneConditionsStore } from './phoneConditions';

/** A phone that is offline or denied local network access sends nothing, also on an open socket. */
export function restrictNetworkServices(
  { sockets, openUdpSocket, mdns }: NetworkServices,
  conditions: PhoneConditionsStore,
): NetworkServices {
  function isNetworkReachable(): boolean {
    const { isOffline, isLocalNetworkDenied } = conditions.getState();
    return !isOffline && !isLocalNetworkDenied;
  }

  function assertNetworkReachable(): void {
    if (!isNetworkReachable())
      throw new Error('Network is unreachable: isOffline or isLocalNetworkDenied is true');
  }

  function restrictSocket(socket: ByteSocket): ByteSocket {
    return {
      ...socket,
      write(bytes) {
        if (isNetworkReachable()) socket.write(bytes);
      },
    };
  }

  return {
    sockets: {
      async connectTcp(options) {
        assertNetworkReachable();
        return restrictSocket(await sockets.connectTcp(options));
      },
      async connectTls(options) {
        assertNetworkReachable();
        const { socket, peerPublicKey } = await sockets.connectTls(options);
        return { socket: restrictSocket(socket), peerPublicKey };
      },
    },
    async openUdpSocket(onDatagram) {
      assertNetworkReachable();
      return openUdpSocket(onDatagram);
    },
    mdns: {
      ...mdns,
      checkLocalNetworkAccess: () =>
        Promise.resolve(conditions.getState().isLocalNetworkDenied ? 'denied' : 'granted'),
    },
  };
}
