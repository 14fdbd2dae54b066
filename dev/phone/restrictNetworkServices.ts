import type {
  ByteSocket,
  DiscoveredService,
  UdpSocket,
} from '@armrest/mobile/src/platform/network.types';
import { WAKE_ON_LAN_PORT } from '@armrest/shared';
import type { NetworkServices } from '../network/nodeNetworkServices';
import type { PhoneConditionsStore } from './phoneConditions';

const GROUP_ADDRESS_PATTERN = /^239\.|\.255$/;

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

  function restrictUdpSocket(socket: UdpSocket): UdpSocket {
    return {
      ...socket,
      async sendDatagram(bytes, address, port) {
        if (conditions.getState().isBroadcastRefused) {
          if (GROUP_ADDRESS_PATTERN.test(address))
            throw new Error(`No route to host: address=${address}`);
          // The send succeeds, but the packet is lost: a sleeping device's ARP entry has expired.
          if (port === WAKE_ON_LAN_PORT) return;
        }
        await socket.sendDatagram(bytes, address, port);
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
      return restrictUdpSocket(await openUdpSocket(onDatagram));
    },
    mdns: {
      browseServices(serviceType, onChange) {
        let advertisedServices: DiscoveredService[] = [];
        const reportServices = () => onChange(isNetworkReachable() ? advertisedServices : []);
        const unsubscribe = conditions.subscribe(reportServices);
        const stopBrowsing = mdns.browseServices(serviceType, (services) => {
          advertisedServices = services;
          reportServices();
        });
        return () => {
          unsubscribe();
          stopBrowsing();
        };
      },
      resolveService: (...query) =>
        isNetworkReachable() ? mdns.resolveService(...query) : Promise.resolve(null),
      checkLocalNetworkAccess: () =>
        Promise.resolve(conditions.getState().isLocalNetworkDenied ? 'denied' : 'granted'),
    },
  };
}
