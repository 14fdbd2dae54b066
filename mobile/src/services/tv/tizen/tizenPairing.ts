import { createCancelledError } from '../cancellation';
import type { TvEndpointChanges, TvIdentity, TvPairingOptions } from '../tv.types';
import { TvError } from '../tvError';
import type { TvContext } from '../tvProtocol.types';
import { PAIRING_TIMEOUT_MS } from '../tvTimeouts';
import { NO_TOKEN, openTizenChannel, REMOTE_CHANNEL_NAME } from './tizenChannel';
import { fetchDeviceInfo } from './tizenDeviceInfo';

/** The models of 2014 and 2015 report their device info, but take keys through another protocol. */
const UNSUPPORTED_MODEL_PATTERN = /^1[45]_/;

export async function probeTizenTv(context: TvContext): Promise<Partial<TvIdentity>> {
  const { deviceId } = await fetchDeviceInfo(context);
  return { deviceId };
}

export async function pairTizenTv(
  context: TvContext,
  onStep: TvPairingOptions['onStep'],
): Promise<TvEndpointChanges> {
  const { platform, endpoint, signal } = context;
  const { deviceId, model, macAddress, usesToken } = await fetchDeviceInfo(context);
  if (UNSUPPORTED_MODEL_PATTERN.test(model)) {
    throw new TvError('unsupported_model', `TV is older than 2016: model=${model}`);
  }
  const requiresTls = usesToken || endpoint.requiresTls;
  onStep({ name: 'awaiting_acceptance' });
  const { certFingerprint, newToken } = await openTizenChannel(
    { ...context, endpoint: { ...endpoint, requiresTls, certFingerprint: null } },
    { channelName: REMOTE_CHANNEL_NAME, token: NO_TOKEN, timeoutMs: PAIRING_TIMEOUT_MS },
  );
  if (signal.aborted) throw createCancelledError('pairTizenTv');
  await platform.keychain.setSecret(endpoint.clientKeyRef, newToken ?? NO_TOKEN);
  const changes = { deviceId, certFingerprint, requiresTls };
  return macAddress ? { ...changes, macAddresses: [macAddress] } : changes;
}
