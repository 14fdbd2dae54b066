import { CEC_AUDIO_KEYS, cecKeySchema } from '@armrest/shared';
import { createUnsupportedError } from '../tvError';
import type { TvProtocol } from '../tvProtocol.types';
import { openCecSession, readCecTvPower } from './cecSession';

export const CEC_PROTOCOL: TvProtocol = {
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
};
