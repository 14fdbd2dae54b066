import { computeFingerprint } from '../../network/fingerprint';
import { FakeByteSocket } from '../../network/testing/fakeByteSocket';
import { createAgentClient } from '../agentClient';
import type { AgentRequest } from '../agentClient.types';

export const PUBLIC_KEY = { modulusHex: 'c1'.repeat(256), exponentHex: '10001' };
export const ENDPOINT = {
  serviceName: 'bazzite-0a1b2c',
  lastIp: '127.0.1.10',
  port: 8747,
  certFingerprint: computeFingerprint(PUBLIC_KEY),
};
export const REQUEST: AgentRequest = { method: 'GET', path: '/v1/info' };

export function createTestClient(token: string | null = 'test-token') {
  const socket = new FakeByteSocket();
  const connectTls = jest.fn().mockResolvedValue({ socket, peerPublicKey: PUBLIC_KEY });
  const resolveService = jest.fn().mockResolvedValue(null);
  const callbacks = { onConnected: jest.fn(), onUnauthorized: jest.fn() };
  const platform = {
    sockets: { connectTls, connectTcp: jest.fn() },
    mdns: { resolveService, browseServices: jest.fn(), checkLocalNetworkAccess: jest.fn() },
  };
  const client = createAgentClient({ platform, getEndpoint: () => ENDPOINT, token, ...callbacks });

  async function emitResponse(statusCode: number, body: string) {
    await jest.advanceTimersByTimeAsync(0);
    socket.emitData(`HTTP/1.1 ${statusCode} \r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  }
  return { client, socket, connectTls, resolveService, emitResponse, ...callbacks };
}
