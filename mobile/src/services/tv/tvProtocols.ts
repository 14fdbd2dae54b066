import { CEC_AUDIO_KEYS, cecKeySchema } from '@armrest/shared';
import { openCecSession, readCecTvPower } from './cec/cecSession';
import { probeGoogleTv } from './googleTv/googleTvChannel';
import { pairGoogleTv } from './googleTv/googleTvPairing';
import { openGoogleTvSession } from './googleTv/googleTvSession';
import { pairTizenTv, probeTizenTv } from './tizen/tizenPairing';
import { openTizenSession } from './tizen/tizenSession';
import type { TvKind } from './tv.types';
import { createUnsupportedError } from './tvError';
import { listSupportedKeys } from './tvKeyCodes';
import type { TvProtocol } from './tvProtocol.types';
import { pairWebOsTv, probeWebOsTv } from './webOs/webOsRegistration';
import { openWebOsSession } from './webOs/webOsSession';

export const TV_PROTOCOLS: Record<TvKind, TvProtocol> = {
  webos: {
    features: {
      keys: listSupportedKeys('webos'),
      canSelectInput: true,
      reportsInput: true,
      canSendText: true,
    },
    probeTv: probeWebOsTv,
    pairTv: pairWebOsTv,
    openSession: openWebOsSession,
  },
  googletv: {
    // The protocol's text feature would replace the TV's own keyboard with a prompt.
    features: {
      keys: listSupportedKeys('googletv'),
      canSelectInput: true,
      reportsInput: false,
      canSendText: false,
    },
    probeTv: probeGoogleTv,
    pairTv: pairGoogleTv,
    openSession: openGoogleTvSession,
  },
  tizen: {
    // The TVs ignore `KEY_HDMI1` to `KEY_HDMI4`, and `KEY_HDMI` cycles from an unknown input.
    features: {
      keys: listSupportedKeys('tizen'),
      canSelectInput: false,
      reportsInput: false,
      canSendText: true,
    },
    probeTv: probeTizenTv,
    pairTv: pairTizenTv,
    openSession: openTizenSession,
  },
  cec: {
    features: {
      keys: cecKeySchema.exclude(CEC_AUDIO_KEYS).options,
      canSelectInput: true,
      reportsInput: false,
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
