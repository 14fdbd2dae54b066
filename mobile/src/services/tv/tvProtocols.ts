import { probeGoogleTv } from './googleTv/googleTvChannel';
import { pairGoogleTv } from './googleTv/googleTvPairing';
import { openGoogleTvSession } from './googleTv/googleTvSession';
import type { TvKind } from './tv.types';
import type { TvProtocol } from './tvProtocol.types';
import { pairWebOsTv } from './webOs/webOsRegistration';
import { openWebOsSession } from './webOs/webOsSession';
import { probeWebOsTv } from './webOs/webOsSocket';

export const TV_PROTOCOLS: Record<TvKind, TvProtocol> = {
  webos: {
    canRetryUnpaired: false,
    probeTv: probeWebOsTv,
    pairTv: pairWebOsTv,
    openSession: openWebOsSession,
  },
  googletv: {
    canRetryUnpaired: true,
    probeTv: probeGoogleTv,
    pairTv: pairGoogleTv,
    openSession: openGoogleTvSession,
  },
};
