import type { ActionId, DangerLevel } from '@armrest/shared';
import type { IconName } from '../../components/Icon';
import { colors } from '../../theme';

export const ACTION_ICONS: Record<ActionId, IconName> = {
  'open-big-picture': 'airplay',
  'close-big-picture': 'layout',
  'switch-to-game-mode': 'play-circle',
  'restart-display-session': 'refresh-cw',
  'restart-audio': 'volume-2',
  'switch-to-desktop': 'layout',
  suspend: 'moon',
  reboot: 'rotate-cw',
  'power-off': 'power',
  'roll-back-os': 'rotate-ccw',
};

export const DANGER_COLORS: Record<DangerLevel, string> = {
  safe: colors.positive,
  disruptive: colors.caution,
  destructive: colors.danger,
};
