import { colors } from '../../theme';
import type { BoxStatus } from '../../types/box.types';

export const BOX_STATUS_COLORS: Record<BoxStatus, string> = {
  connecting: colors.textSecondary,
  online: colors.positive,
  unreachable: colors.caution,
  revoked: colors.danger,
};
