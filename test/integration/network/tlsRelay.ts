import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import tls from 'node:tls';
import { loadStateStore } from '@armrest/agent/src/state/stateStore';
import { createTlsIdentity } from '@armrest/agent/src/state/tlsIdentity';
import type { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import type { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import { createSimulatedHost } from '@armrest/dev/simulatedBox/simulatedHost';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { registerCleanup } from '../../support/cleanup';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Runs in place of the agent, which does not receive the request. */
export type RequestInterceptor = (phoneSocket: Socket) => void;

/** Terminates TLS and forwards the plaintext to an agent, counting what passes. */
class TlsRelay {
  readonly openSockets = new Set<Socket>();
  connectionCount = 0;
  receivedByteCount = 0;

  private readonly interceptors = new Map<string, RequestInterceptor>();

  constructor(server: tls.Server, agentPort: number) {
    server.on('connection', (socket: Socket) => {
      this.connectionCount += 1;
      this.openSockets.add(socket);
      socket.on('close', () => this.openSockets.delete(socket));
    });
    server.on('secureConnection', (phoneSocket) => this.forwardConnection(phoneSocket, agentPort));
  }

  interceptNextRequest(path: string, interceptor: RequestInterceptor): void {
    this.interceptors.set(path, interceptor);
  }

  private forwardConnection(phoneSocket: Socket, agentPort: number): void {
    const agentSocket = tls.connect(agentPort, LOOPBACK_ADDRESS, { rejectUnauthorized: false });
    agentSocket.pipe(phoneSocket);
    agentSocket.on('error', () => phoneSocket.destroy());
    phoneSocket.on('error', () => agentSocket.destroy());
    phoneSocket.on('close', () => agentSocket.destroy());
    phoneSocket.on('data', (chunk) => {
      this.receivedByteCount += chunk.length;
      // The app writes a request as one TLS record, so a chunk starts with the request line.
      const [, path = ''] = chunk.toString().split(' ');
      const interceptor = this.interceptors.get(path);
      this.interceptors.delete(path);
      if (interceptor) interceptor(phoneSocket);
      else agentSocket.write(chunk);
    });
  }
}

/** Puts a relay at the address of `simulatedBox`. With the agent's key, the app cannot detect it. */
export async function startTlsRelay(
  { network, simulatedBox }: { network: SimulatedNetwork; simulatedBox: SimulatedBox },
  keySource: 'agent-key' | 'another-key',
): Promise<TlsRelay> {
  const { state } = await loadStateStore(createSimulatedHost(simulatedBox, network));
  const identity = keySource === 'agent-key' ? state.tlsIdentity : await createTlsIdentity();
  const server = tls.createServer({ key: identity.privateKey, cert: identity.certificate });
  const relay = new TlsRelay(server, simulatedBox.agent.port);
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  const { port } = server.address() as AddressInfo;
  network.registerTcpPort(simulatedBox.ip, DEFAULT_AGENT_PORT, port);
  registerCleanup(() => {
    for (const socket of relay.openSockets) socket.destroy();
    return once(server.close(), 'close');
  });
  return relay;
}

export function respondWithBody(
  body: string,
  contentLength = Buffer.byteLength(body),
): RequestInterceptor {
  return (socket) =>
    socket.write(`HTTP/1.1 200 OK\r\nContent-Length: ${contentLength}\r\n\r\n${body}`);
}
