import type { ChannelStatus } from '../../services/input/channelStatus';
import { colors } from '../../theme';
import type { BoxStatus } from '../../types/box.types';

export const BOX_STATUS_COLORS: Record<BoxStatus, string> = {
  connecting: colors.textSecondary,
  online: colors.positive,
  asleep: colors.textSecondary,
  off: colors.textSecondary,
  restarting: colors.brand,
  agent_error: colors.caution,
  unreachable: colors.caution,
  key_changed: colors.danger,
  revoked: colors.danger,
};

export const CHANNEL_STATE_COLORS: Record<ChannelStatus['state'], string> = {
  closed: colors.textSecondary,
  connecting: colors.textSecondary,
  connected: colors.positive,
  reconnecting: colors.caution,
  unavailable: colors.caution,
};
