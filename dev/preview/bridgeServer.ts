import type { WebSocket } from 'ws';
import { createNodeNetworkServices, type NetworkServices } from '../network/nodeNetworkServices';
import type { SimulatedHome } from '../simulatedHome';
import type { BridgeDatagram, BridgeRequest, ConnectResult } from './bridge.types';

function sendJsonMessage(webSocket: WebSocket, value: unknown): void {
  webSocket.send(JSON.stringify(value));
}

async function relayStream(
  webSocket: WebSocket,
  { sockets }: NetworkServices,
  { kind, options }: Extract<BridgeRequest, { kind: 'tcp' | 'tls' }>,
): Promise<void> {
  try {
    const { socket, peerPublicKey } =
      kind === 'tls'
        ? await sockets.connectTls(options)
        : { socket: await sockets.connectTcp(options), peerPublicKey: null };
    sendJsonMessage(webSocket, { isConnected: true, peerPublicKey } satisfies ConnectResult);
    socket.setListener({
      onData: (bytes) => webSocket.send(bytes),
      onClose: () => webSocket.close(),
    });
    webSocket.on('message', (bytes: Buffer) => socket.write(bytes));
    webSocket.on('close', () => socket.close());
    if (webSocket.readyState !== webSocket.OPEN) socket.close();
  } catch (error) {
    sendJsonMessage(webSocket, {
      isConnected: false,
      reason: String(error),
    } satisfies ConnectResult);
    webSocket.close();
  }
}

function relayDatagrams(webSocket: WebSocket, { network }: SimulatedHome): void {
  webSocket.on('message', (message: Buffer) => {
    const { bytes, address, port } = JSON.parse(message.toString()) as BridgeDatagram;
    network.sendDatagram(Uint8Array.from(bytes), address, port, (reply, senderAddress) => {
      sendJsonMessage(webSocket, {
        bytes: [...reply],
        address: senderAddress,
        port,
      } satisfies BridgeDatagram);
    });
  });
}

/** Serves one WebSocket of the preview. Its first message selects the service. */
export function serveBridgeConnection(webSocket: WebSocket, home: SimulatedHome): void {
  const services = createNodeNetworkServices(home.network);
  const sendUpdate = (value: unknown) => sendJsonMessage(webSocket, value);

  webSocket.once('message', (message: Buffer) => {
    const request = JSON.parse(message.toString()) as BridgeRequest;
    switch (request.kind) {
      case 'tcp':
      case 'tls':
        void relayStream(webSocket, services, request);
        break;
      case 'udp':
        relayDatagrams(webSocket, home);
        break;
      case 'mdns':
        webSocket.on('close', services.mdns.browseServices(request.serviceType, sendUpdate));
        break;
      case 'conditions':
        sendUpdate(home.conditions.getState());
        webSocket.on('close', home.conditions.subscribe(sendUpdate));
        break;
    }
  });
}
