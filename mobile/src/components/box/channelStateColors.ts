import type { ChannelStatus } from '../../services/input/channelStatus';
import { colors } from '../../theme';

export const CHANNEL_STATE_COLORS: Record<ChannelStatus['state'], string> = {
  closed: colors.textSecondary,
  connecting: colors.textSecondary,
  connected: colors.positive,
  reconnecting: colors.caution,
  unavailable: colors.caution,
};
