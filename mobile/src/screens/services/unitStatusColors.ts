import type { UnitStatus } from '../../services/units/unitStatus';
import { colors } from '../../theme';

export const UNIT_STATUS_COLORS: Record<UnitStatus, string> = {
  running: colors.positive,
  finished: colors.positive,
  starting: colors.caution,
  restarting: colors.caution,
  stopping: colors.caution,
  stopped: colors.textSecondary,
  failed: colors.danger,
  notInstalled: colors.textSecondary,
  unknown: colors.textSecondary,
};
