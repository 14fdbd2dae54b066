import { CEC_PROTOCOL } from './cec/cecProtocol';
import { probeGoogleTv } from './googleTv/googleTvChannel';
import { GOOGLE_TV_KEY_CODES } from './googleTv/googleTvKeyCodes';
import { pairGoogleTv } from './googleTv/googleTvPairing';
import { openGoogleTvSession } from './googleTv/googleTvSession';
import type { TvKind } from './tv.types';
import { listMappedKeys } from './tvKeyMap';
import type { TvProtocol } from './tvProtocol.types';
import { WEBOS_BUTTONS } from './webOs/webOsButtons';
import { pairWebOsTv } from './webOs/webOsRegistration';
import { openWebOsSession } from './webOs/webOsSession';
import { probeWebOsTv } from './webOs/webOsSocket';

export const TV_PROTOCOLS: Record<TvKind, TvProtocol> = {
  webos: {
    features: { keys: listMappedKeys(WEBOS_BUTTONS), canSelectInput: true, canSendText: true },
    canRetryUnpaired: false,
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
    canRetryUnpaired: true,
    probeTv: probeGoogleTv,
    pairTv: pairGoogleTv,
    openSession: openGoogleTvSession,
  },
  cec: CEC_PROTOCOL,
};
