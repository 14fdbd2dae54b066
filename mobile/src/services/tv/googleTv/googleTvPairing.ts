import { raceWithTimeout, TimeoutError } from '@armrest/shared';
import { computeFingerprint } from '../../network/fingerprint';
import type { TvEndpointChanges, TvPairingOptions } from '../tv.types';
import { hasTvErrorCode, TvError, wrapTransportError } from '../tvError';
import type { TvContext } from '../tvProtocol.types';
import { PAIRING_TIMEOUT_MS, REPLY_TIMEOUT_MS } from '../tvTimeouts';
import { ensureClientIdentity, readClientPublicKey } from './clientIdentity';
import {
  openGoogleTvChannel,
  PAIRING_PORT,
  probeGoogleTv,
  type GoogleTvChannel,
} from './googleTvChannel';
import {
  buildRequestMessage,
  buildSecretMessage,
  CONFIGURATION_MESSAGE,
  OPTIONS_MESSAGE,
  PAIRING_FIELD,
  STATUS_BAD_SECRET,
  STATUS_OK,
} from './pairingMessages';
import { computePairingSecret } from './pairingSecret';

async function readReply(
  channel: GoogleTvChannel,
  expectedField: number,
  timeoutMs = REPLY_TIMEOUT_MS,
): Promise<void> {
  const reply = await channel.readMessage(timeoutMs);
  const status = reply.getVarint(PAIRING_FIELD.status);
  if (status === STATUS_OK && reply.getMessage(expectedField)) return;
  throw new TvError(
    status === STATUS_BAD_SECRET ? 'wrong_code' : 'rejected',
    `Google TV rejected a pairing message: status=${status} expectedField=${expectedField}`,
  );
}

async function requestCodeDialog(channel: GoogleTvChannel, context: TvContext): Promise<void> {
  try {
    channel.writeMessage(buildRequestMessage(context.platform.deviceName));
    await readReply(channel, PAIRING_FIELD.requestAck);
    channel.writeMessage(OPTIONS_MESSAGE);
    await readReply(channel, PAIRING_FIELD.options);
    channel.writeMessage(CONFIGURATION_MESSAGE);
    await readReply(channel, PAIRING_FIELD.configurationAck);
  } catch (error) {
    throw wrapTransportError(error, context.endpoint.ip);
  }
}

/** Describes a code dialog that ended with `error` before a code was submitted. */
async function classifyDialogError(error: unknown, context: TvContext): Promise<unknown> {
  const hasExpired = error instanceof TimeoutError;
  if (!hasExpired && !hasTvErrorCode(error, 'unreachable')) return error;
  // Cancel on the TV only closes the socket, as a loss of power does. The probe then rejects.
  await probeGoogleTv(context);
  return new TvError(hasExpired ? 'timed_out' : 'denied', error.message);
}

export async function pairGoogleTv(
  context: TvContext,
  onStep: TvPairingOptions['onStep'],
): Promise<TvEndpointChanges> {
  const identity = await ensureClientIdentity(context.platform);
  const clientPublicKey = readClientPublicKey(identity);
  const channel = await openGoogleTvChannel(context, PAIRING_PORT, identity);
  await requestCodeDialog(channel, context);
  const acknowledgement = readReply(channel, PAIRING_FIELD.secretAck, PAIRING_TIMEOUT_MS);
  const submission = new Promise<void>((resolve) => {
    onStep({
      name: 'awaiting_code',
      submitCode(code) {
        const secret = computePairingSecret(clientPublicKey, channel.serverPublicKey, code);
        channel.writeMessage(buildSecretMessage(secret));
        resolve();
      },
    });
  });
  await Promise.race([submission, acknowledgement]).catch(async (error: unknown) => {
    throw await classifyDialogError(error, context);
  });
  await raceWithTimeout(acknowledgement, REPLY_TIMEOUT_MS, 'Pairing secret').catch(
    (error: unknown) => {
      throw wrapTransportError(error, context.endpoint.ip);
    },
  );
  return { certFingerprint: computeFingerprint(channel.serverPublicKey) };
}
