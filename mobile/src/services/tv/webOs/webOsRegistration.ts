import { raceWithTimeout, TimeoutError } from '@armrest/shared';
import { createCancelledError } from '../cancellation';
import { queryWakeAddress } from '../discovery/learnWakeAddress';
import type { TvEndpointChanges, TvIdentity, TvPairingOptions } from '../tv.types';
import {
  ApprovalRequiredError,
  KeyRevokedError,
  RegistrationRefusedError,
  TvError,
} from '../tvError';
import {
  createOtherDeviceError,
  hasIdentity,
  verifyCertificate,
  verifyDeviceId,
} from '../tvIdentity';
import type { TvContext } from '../tvProtocol.types';
import { PAIRING_TIMEOUT_MS, REPLY_TIMEOUT_MS } from '../tvTimeouts';
import { openSsapConnection, type SsapConnection } from './ssapConnection';
import { SSAP_URI } from './ssapMessages';
import { parseDeviceId, parseMacAddresses } from './webOsPayloads';

/** Unsigned, because webOS 26 rejects the signed test manifest that older clients send. */
const MANIFEST = {
  manifestVersion: 1,
  permissions: [
    'LAUNCH',
    'CONTROL_AUDIO',
    'CONTROL_DISPLAY',
    'CONTROL_POWER',
    'CONTROL_TV_SCREEN',
    'CONTROL_INPUT_TV',
    'CONTROL_INPUT_JOYSTICK',
    'CONTROL_INPUT_MEDIA_PLAYBACK',
    'READ_APP_STATUS',
    'READ_INSTALLED_APPS',
    'READ_RUNNING_APPS',
    'READ_INPUT_DEVICE_LIST',
    'READ_NETWORK_STATE',
    'READ_POWER_STATE',
    // The pointer socket, which carries the D-pad keys, needs both of these.
    'CONTROL_INPUT_TEXT',
    'CONTROL_MOUSE_AND_KEYBOARD',
  ],
};

const MAX_REASON_LENGTH = 120;

function createRegistrationError(errorText: string, hasPrompted: boolean): TvError {
  const message = `Registration failed: error=${errorText}`;
  // A TV that is booting or shutting down responds like this, and accepts the same key later.
  if (/^400|^403 .*power state/i.test(errorText)) return new TvError('unreachable', message);
  const reason = /^403 (.+)/.exec(errorText)?.[1];
  if (!reason) return new TvError('rejected', message);
  if (hasPrompted && /denied|cancel|user rejected/i.test(reason))
    return new TvError('denied', message);
  return new RegistrationRefusedError(reason.slice(0, MAX_REASON_LENGTH));
}

/** Resolves to the client key. `onPrompt` is called when the TV shows its pairing prompt. */
function registerClient(
  connection: SsapConnection,
  storedKey: string | undefined,
  onPrompt: () => void,
): Promise<string> {
  const payload = {
    forcePairing: false,
    pairingType: 'PROMPT',
    manifest: MANIFEST,
    'client-key': storedKey,
  };
  let hasPrompted = false;
  return new Promise((resolve, reject) => {
    connection.sendMessage(
      { type: 'register', payload },
      {
        onReply({ errorText, payload: { 'client-key': clientKey, pairingType } }) {
          if (errorText !== null) {
            reject(createRegistrationError(errorText, hasPrompted));
          } else if (typeof clientKey === 'string') {
            resolve(clientKey);
          } else if (pairingType === 'PROMPT') {
            hasPrompted = true;
            onPrompt();
          }
        },
        onClose: reject,
      },
    );
  });
}

/** Throws `pairing_required` as soon as the TV prompts, which means that it lost `storedKey`. */
export function registerStoredKey(connection: SsapConnection, storedKey: string): Promise<string> {
  const registration = new Promise<string>((resolve, reject) => {
    const onPrompt = () => reject(new KeyRevokedError(connection.context.endpoint.ip));
    registerClient(connection, storedKey, onPrompt).then(resolve, reject);
  });
  return raceWithTimeout(registration, REPLY_TIMEOUT_MS, 'Registration');
}

export async function readIdentity(connection: SsapConnection): Promise<TvIdentity> {
  return {
    deviceId: parseDeviceId(await connection.sendHello()),
    certFingerprint: connection.certFingerprint,
  };
}

/** Rejects unless the device that has `identity` may receive the stored key. */
export async function verifyWebOsTv(context: TvContext, identity: TvIdentity): Promise<void> {
  const { endpoint } = context;
  verifyDeviceId(endpoint, identity.deviceId);
  if (identity.certFingerprint !== null) {
    verifyCertificate(endpoint.certFingerprint, identity.certFingerprint);
  }
  if (hasIdentity(endpoint) || !hasIdentity(identity)) return;

  // Release 1.1.0 stored only MAC addresses. LG's DIAL response holds one, and needs no key.
  const macAddress = await queryWakeAddress(context).catch(() => null);
  if (macAddress === null || endpoint.macAddresses.length === 0) {
    throw new ApprovalRequiredError('unverified', identity);
  }
  if (!endpoint.macAddresses.includes(macAddress)) throw createOtherDeviceError(endpoint);
}

export async function probeWebOsTv(context: TvContext): Promise<TvIdentity> {
  const connection = await openSsapConnection(context);
  return readIdentity(connection).finally(() => connection.close());
}

export async function readEndpointChanges(connection: SsapConnection): Promise<TvEndpointChanges> {
  const requiresTls = connection.certFingerprint !== null;
  // Some firmware lacks this service. The TV is usable without Wake-on-LAN.
  const networkInfo = await connection.sendRequest(SSAP_URI.getNetworkInfo).catch(() => null);
  const macAddresses = parseMacAddresses(networkInfo);
  return macAddresses.length > 0 ? { requiresTls, macAddresses } : { requiresTls };
}

export async function pairWebOsTv(
  context: TvContext,
  onStep: TvPairingOptions['onStep'],
): Promise<TvEndpointChanges> {
  const connection = await openSsapConnection(context);
  const identity = await readIdentity(connection);
  const onPrompt = () => onStep({ name: 'awaiting_acceptance' });
  try {
    const registration = registerClient(connection, undefined, onPrompt);
    const clientKey = await raceWithTimeout(registration, PAIRING_TIMEOUT_MS, 'Pairing prompt');
    const changes = await readEndpointChanges(connection);
    if (context.signal.aborted) throw createCancelledError('pairWebOsTv');
    await context.platform.keychain.setSecret(context.endpoint.clientKeyRef, clientKey);
    return { ...identity, ...changes };
  } catch (error) {
    throw error instanceof TimeoutError ? new TvError('timed_out', error.message) : error;
  }
}
