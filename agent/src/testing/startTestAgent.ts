import type { IncomingMessage } from 'node:http';
import { request, type RequestOptions } from 'node:https';
import { text } from 'node:stream/consumers';
import {
  finishPairingResponseSchema,
  invitationSchema,
  startPairingResponseSchema,
  startSpake2,
  type PhoneAccess,
} from '@armrest/shared';
import { LOOPBACK_IP } from '../http/peerAddress';
import { startAgent, type RunningAgent } from '../startAgent';
import { createTestHost } from './createTestHost';

interface TestRequest extends RequestOptions {
  token?: string;
  /** A string is sent as it is, and an object as JSON. */
  body?: string | object;
}

interface TestResponse {
  status: number | undefined;
  body: unknown;
}

const runningAgents: RunningAgent[] = [];

afterEach(() => Promise.all(runningAgents.splice(0).map((agent) => agent.stop())));

/** Starts the agent on an ephemeral loopback port, and stops it after the test. */
export async function startTestAgent(host = createTestHost()): Promise<RunningAgent> {
  const agent = await startAgent(host, { bindAddress: LOOPBACK_IP, port: 0 });
  runningAgents.push(agent);
  return agent;
}

/** `route` is a method and a path, such as `GET /v1/info`. */
export async function sendRequest(
  { port }: Pick<RunningAgent, 'port'>,
  route: string,
  { token, body, ...options }: TestRequest = {},
): Promise<TestResponse> {
  const [method, path] = route.split(' ');
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const target = { host: LOOPBACK_IP, port, rejectUnauthorized: false, agent: false };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request({ ...target, method, path, headers, ...options }, resolve)
      .on('error', reject)
      .end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  const responseText = await text(response);
  return { status: response.statusCode, body: responseText ? JSON.parse(responseText) : null };
}

/** Sends the app's `start` request. `finishExchange` sends the matching `finish`. */
export async function startExchange(
  agent: Pick<RunningAgent, 'port' | 'fingerprint'>,
  pin: string,
  invitationId?: string,
) {
  const party = startSpake2('app', pin, agent.fingerprint);
  const { body } = await sendRequest(agent, 'POST /v1/pairing/start', {
    body: { publicShare: party.publicShare, invitationId },
  });
  const { pairingId, publicShare } = startPairingResponseSchema.parse(body);
  const { confirmationMac, verifyPeerMac } = party.deriveConfirmation(publicShare);
  return {
    pairingId,
    confirmationMac,
    verifyPeerMac,
    finishExchange: (deviceName = 'Test phone') =>
      sendRequest(agent, 'POST /v1/pairing/finish', {
        body: { pairingId, confirmationMac, deviceName, invitationId },
      }),
  };
}

/** Resolves to the new device's token. */
export async function pairDevice(agent: RunningAgent, deviceName?: string): Promise<string> {
  const { qrPayload } = await agent.openPairing();
  const { finishExchange } = await startExchange(agent, qrPayload.code);
  const { body } = await finishExchange(deviceName);
  return finishPairingResponseSchema.parse(body).token;
}

export async function requestInvitation(agent: RunningAgent, token: string, access: PhoneAccess) {
  const { body } = await sendRequest(agent, 'POST /v1/invitation', { token, body: { access } });
  return invitationSchema.parse(body);
}

/** Resolves to the token of a guest that the phone with `inviterToken` has invited. */
export async function pairGuest(agent: RunningAgent, inviterToken: string): Promise<string> {
  const { code, invitationId } = await requestInvitation(agent, inviterToken, 'guest');
  const { finishExchange } = await startExchange(agent, code, invitationId);
  const { body } = await finishExchange('Guest phone');
  return finishPairingResponseSchema.parse(body).token;
}
