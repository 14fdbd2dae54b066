import { CEC_AUDIO_KEYS, cecKeySchema } from '@armrest/shared';
import { openCecSession, readCecTvPower } from './cec/cecSession';
import { probeGoogleTv } from './googleTv/googleTvChannel';
import { GOOGLE_TV_KEY_CODES } from './googleTv/googleTvKeyCodes';
import { pairGoogleTv } from './googleTv/googleTvPairing';
import { openGoogleTvSession } from './googleTv/googleTvSession';
import { TIZEN_KEYS } from './tizen/tizenKeys';
import { pairTizenTv, probeTizenTv } from './tizen/tizenPairing';
import { openTizenSession } from './tizen/tizenSession';
import type { TvKind } from './tv.types';
import { createUnsupportedError } from './tvError';
import { listMappedKeys } from './tvKeyMap';
import type { TvProtocol } from './tvProtocol.types';
import { WEBOS_BUTTONS } from './webOs/webOsButtons';
import { pairWebOsTv, probeWebOsTv } from './webOs/webOsRegistration';
import { openWebOsSession } from './webOs/webOsSession';

export const TV_PROTOCOLS: Record<TvKind, TvProtocol> = {
  webos: {
    features: { keys: listMappedKeys(WEBOS_BUTTONS), canSelectInput: true, canSendText: true },
    probeTv: probeWebOsTv,
    pairTv: pairWebOsTv,
    openSession: openWebOsSession,
  },
  googletv: {
    // The protocol's text feature would replace the TV's own keyboard with a prompt.
    features: {
      keys: listMappedKeys(GOOGLE_TV_KEY_CODES),
      canSelectInput: true,
      canSendText: false,
    },
    probeTv: probeGoogleTv,
    pairTv: pairGoogleTv,
    openSession: openGoogleTvSession,
  },
  tizen: {
    // The TVs ignore `KEY_HDMI1` to `KEY_HDMI4`, and `KEY_HDMI` cycles from an unknown input.
    features: { keys: listMappedKeys(TIZEN_KEYS), canSelectInput: false, canSendText: true },
    probeTv: probeTizenTv,
    pairTv: pairTizenTv,
    openSession: openTizenSession,
  },
  cec: {
    features: {
      keys: cecKeySchema.exclude(CEC_AUDIO_KEYS).options,
      canSelectInput: true,
      canSendText: false,
    },
    async probeTv(context) {
      await readCecTvPower(context);
      return {};
    },
    // The box's token is the only credential.
    pairTv: () => Promise.reject(createUnsupportedError('pairTv')),
    openSession: openCecSession,
  },
};
