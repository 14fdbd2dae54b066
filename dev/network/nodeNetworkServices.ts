import type { PlatformServices } from '@armrest/mobile/src/platform/platform.types';
import { createNodeSockets } from './nodeSockets';
import type { SimulatedNetwork } from './simulatedNetwork';

export type NetworkServices = Pick<PlatformServices, 'sockets' | 'openUdpSocket' | 'mdns'>;

/** The phone's view of `network`, for app code that runs in Node. */
export function createNodeNetworkServices(network: SimulatedNetwork): NetworkServices {
  return {
    sockets: createNodeSockets(network),

    openUdpSocket(onDatagram) {
      let listener = onDatagram;
      return Promise.resolve({
        sendDatagram(bytes, address, port) {
          network.sendDatagram(bytes, address, port, (reply, sender) => listener?.(reply, sender));
          return Promise.resolve();
        },
        close() {
          listener = undefined;
        },
      });
    },

    mdns: {
      browseServices(serviceType, onChange) {
        const reportServices = () => onChange(network.listServices(serviceType));
        reportServices();
        network.on('servicesChanged', reportServices);
        return () => network.off('servicesChanged', reportServices);
      },
      resolveService(serviceType, serviceName) {
        const service = network.listServices(serviceType).find(({ name }) => name === serviceName);
        return Promise.resolve(service ?? null);
      },
      checkLocalNetworkAccess: () => Promise.resolve('granted'),
    },
  };
}
