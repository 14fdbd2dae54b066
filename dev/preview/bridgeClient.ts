import type {
  ByteSocket,
  DiscoveredService,
  MdnsBrowser,
} from '@armrest/mobile/src/platform/network.types';
import { SocketEventBuffer } from '@armrest/mobile/src/platform/socketEventBuffer';
import { runBestEffort } from '@armrest/mobile/src/utils/runBestEffort';
import type { NetworkServices } from '../network/nodeNetworkServices';
import type { PhoneConditions, PhoneConditionsStore } from '../phone/phoneConditions';
import type { BridgeDatagram, BridgeRequest, ConnectResult } from './bridge.types';
import { getControlPort } from './previewPorts';

// Each browser test passes the port of its own simulated home.
const controlPort = Number(
  new URLSearchParams(location.search).get('controlPort') ?? getControlPort(Number(location.port)),
);

function openBridge(request: BridgeRequest, onJson: (json: unknown) => void): Promise<WebSocket> {
  const webSocket = new WebSocket(`ws://127.0.0.1:${controlPort}/bridge`);
  webSocket.binaryType = 'arraybuffer';
  webSocket.addEventListener('message', ({ data }) => {
    if (typeof data === 'string') onJson(JSON.parse(data));
  });
  return new Promise((resolve, reject) => {
    webSocket.onopen = () => {
      webSocket.send(JSON.stringify(request));
      resolve(webSocket);
    };
    webSocket.onerror = () =>
      reject(new Error(`Bridge is unreachable: controlPort=${controlPort}`));
  });
}

async function connectThroughBridge(request: BridgeRequest) {
  const { promise, resolve } = Promise.withResolvers<ConnectResult>();
  const webSocket = await openBridge(request, (json) => resolve(json as ConnectResult));
  const events = new SocketEventBuffer();
  webSocket.addEventListener('message', ({ data }) => {
    if (data instanceof ArrayBuffer) events.emitData(new Uint8Array(data));
  });
  webSocket.onclose = () => {
    resolve({ isConnected: false, reason: 'Bridge closed before the connection opened' });
    events.emitClose();
  };

  const result = await promise;
  if (!result.isConnected) throw new Error(result.reason);
  const socket: ByteSocket = {
    setListener: (listener) => events.setListener(listener),
    write(bytes) {
      if (webSocket.readyState === WebSocket.OPEN) webSocket.send(new Uint8Array(bytes));
    },
    close() {
      events.discardEvents();
      webSocket.close();
    },
  };
  return { socket, peerPublicKey: result.peerPublicKey };
}

const browseServices: MdnsBrowser['browseServices'] = (serviceType, onChange) => {
  const bridge = openBridge({ kind: 'mdns', serviceType }, (json) =>
    onChange(json as DiscoveredService[]),
  );
  bridge.catch(() => onChange([]));
  return () => runBestEffort(bridge.then((webSocket) => webSocket.close()));
};

/** A browser cannot open TCP or UDP, so each socket is relayed through a loopback WebSocket. */
export const BRIDGED_NETWORK_SERVICES: NetworkServices = {
  sockets: {
    connectTcp: async (options) => (await connectThroughBridge({ kind: 'tcp', options })).socket,
    async connectTls(options) {
      const { socket, peerPublicKey } = await connectThroughBridge({ kind: 'tls', options });
      if (!peerPublicKey) throw new Error(`Bridge sent no peerPublicKey: host=${options.host}`);
      return { socket, peerPublicKey };
    },
  },

  async openUdpSocket(onDatagram) {
    const webSocket = await openBridge({ kind: 'udp' }, (json) => {
      const { bytes, address } = json as BridgeDatagram;
      onDatagram?.(Uint8Array.from(bytes), address);
    });
    return {
      sendDatagram(bytes, address, port) {
        webSocket.send(
          JSON.stringify({ bytes: [...bytes], address, port } satisfies BridgeDatagram),
        );
        return Promise.resolve();
      },
      close: () => webSocket.close(),
    };
  },

  mdns: {
    browseServices,
    resolveService: (serviceType, serviceName) =>
      new Promise((resolve) => {
        const stopBrowsing = browseServices(serviceType, (services) => {
          stopBrowsing();
          resolve(services.find(({ name }) => name === serviceName) ?? null);
        });
      }),
    checkLocalNetworkAccess: () => Promise.resolve('granted'),
  },
};

/** Keeps `conditions` equal to the control page's. Resolves when the first values have arrived. */
export function mirrorPhoneConditions(conditions: PhoneConditionsStore): Promise<void> {
  return new Promise((resolve, reject) => {
    openBridge({ kind: 'conditions' }, (json) => {
      conditions.setState(json as PhoneConditions);
      resolve();
    }).catch(reject);
  });
}
