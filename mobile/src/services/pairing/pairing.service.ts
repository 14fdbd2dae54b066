import {
  finishPairingResponseSchema,
  guestPairingResponseSchema,
  MAX_DEVICE_NAME_LENGTH,
  showPinResponseSchema,
  startPairingResponseSchema,
  startSpake2,
  type AgentInfo,
  type FinishPairingRequest,
  type FinishPairingResponse,
  type GuestQrPayload,
  type ShowPinResponse,
} from '@armrest/shared';
import type * as z from 'zod';
import type { PlatformServices } from '../../platform/platform.types';
import type { PairedAgent } from '../../types/box.types';
import type { AgentClient } from '../agent/agentClient.types';
import { AgentError } from '../agent/agentError';
import {
  buildAuthorizationHeader,
  parseJsonResponse,
  sendAgentRequest,
} from '../agent/agentRequest';
import { connectToTarget, type AgentTarget } from '../agent/agentSocket';
import { fetchAgentInfo } from '../agent/api/info.api';
import type { GuestPass } from '../guest/guestPass';
import { formatMdnsHostname } from '../network/hostAddress';
import { HttpConnection } from '../network/httpConnection';

interface PairingConnection extends Pick<AgentClient, 'requestJson'> {
  /** The fingerprint that this connection observed. */
  fingerprint: string;
}

/** Runs before the agent tests the PIN. When it throws, the attempt is not counted. */
type AttemptCheck = (remainingAttemptCount: number | undefined) => void;

interface ExchangeOptions {
  code: string;
  deviceName: string;
  invitationId?: string;
  checkAttempt?: AttemptCheck;
}

async function runWithConnection<T>(
  platform: Pick<PlatformServices, 'sockets'>,
  target: AgentTarget,
  operation: (connection: PairingConnection) => Promise<T>,
): Promise<T> {
  const { socket, host, fingerprint } = await connectToTarget(platform.sockets, target);
  const httpConnection = new HttpConnection(socket, host);
  try {
    return await operation({
      fingerprint,
      requestJson: async (request, responseSchema) =>
        parseJsonResponse(await sendAgentRequest(httpConnection, request), responseSchema),
    });
  } finally {
    httpConnection.close();
  }
}

function deriveConfirmation(party: ReturnType<typeof startSpake2>, agentShare: string) {
  try {
    return party.deriveConfirmation(agentShare);
  } catch (error) {
    throw new AgentError('invalid_response', `Invalid publicShare: cause=${String(error)}`);
  }
}

/** Runs SPAKE2, and returns the response only when the agent has proved that it knows `code`. */
async function runExchange<T extends FinishPairingResponse>(
  connection: PairingConnection,
  { code, deviceName, invitationId, checkAttempt }: ExchangeOptions,
  responseSchema: z.ZodType<T>,
): Promise<T> {
  const party = startSpake2('app', code, connection.fingerprint);
  const { pairingId, publicShare, remainingAttemptCount } = await connection.requestJson(
    {
      method: 'POST',
      path: '/v1/pairing/start',
      body: { publicShare: party.publicShare, invitationId },
    },
    startPairingResponseSchema,
  );
  checkAttempt?.(remainingAttemptCount);

  const { confirmationMac, verifyPeerMac } = deriveConfirmation(party, publicShare);
  const body: FinishPairingRequest = {
    pairingId,
    confirmationMac,
    deviceName: deviceName.trim().slice(0, MAX_DEVICE_NAME_LENGTH),
    invitationId,
  };
  const response = await connection.requestJson(
    { method: 'POST', path: '/v1/pairing/finish', body },
    responseSchema,
  );
  if (!verifyPeerMac(response.confirmationMac)) {
    const message = `Agent's confirmationMac does not verify: fingerprint=${connection.fingerprint}`;
    throw new AgentError('fingerprint_mismatch', message);
  }
  return response;
}

/** Asks the agent to show its PIN and QR code on the box's screen. Rejects with an `AgentError`. */
export function requestPinDisplay(
  platform: Pick<PlatformServices, 'sockets'>,
  target: AgentTarget,
): Promise<ShowPinResponse> {
  return runWithConnection(platform, target, (connection) =>
    connection.requestJson({ method: 'POST', path: '/v1/pairing/pin' }, showPinResponseSchema),
  );
}

/** `pin` is six ASCII digits. Rejects with an `AgentError`. */
export function pairWithAgent(
  platform: Pick<PlatformServices, 'sockets' | 'deviceName'>,
  target: AgentTarget,
  pin: string,
  checkAttempt?: AttemptCheck,
): Promise<PairedAgent> {
  return runWithConnection(platform, target, async (connection) => {
    const { fingerprint } = connection;
    const options = { code: pin, deviceName: platform.deviceName, checkAttempt };
    const { token } = await runExchange(connection, options, finishPairingResponseSchema);

    const fetchInfo = (client: PairingConnection): Promise<AgentInfo> =>
      fetchAgentInfo(client, { headers: buildAuthorizationHeader(token) });
    // The PIN is used up, so a failed request is repeated on a new connection with the same token.
    const info = await fetchInfo(connection).catch(() =>
      runWithConnection(platform, { ...target, expectedFingerprint: fingerprint }, fetchInfo),
    );

    return {
      ...info,
      hostname: formatMdnsHostname(info.hostname),
      lastIp: target.ip,
      port: target.port,
      certFingerprint: fingerprint,
      token,
    };
  });
}

/** Rejects with an `AgentError`. */
export async function pairAsGuest(
  platform: Pick<PlatformServices, 'sockets' | 'deviceName' | 'getTimeMs'>,
  { name, ip, port, fp, code, invitationId }: GuestQrPayload,
): Promise<GuestPass> {
  const options = { code, invitationId, deviceName: platform.deviceName };
  const { token, serviceName, remainingS } = await runWithConnection(
    platform,
    { ip, port, expectedFingerprint: fp },
    (connection) => runExchange(connection, options, guestPairingResponseSchema),
  );
  const expiresAtMs = platform.getTimeMs() + remainingS * 1000;
  return { boxName: name, serviceName, lastIp: ip, port, certFingerprint: fp, token, expiresAtMs };
}
