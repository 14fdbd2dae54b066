import { t } from 'i18next';
import type { AccessibilityProps } from 'react-native';
import type { InputChannel } from '../../services/input/inputChannel';

export const DIRECTIONS = [
  { button: 'UP', icon: 'chevron-up' },
  { button: 'DOWN', icon: 'chevron-down' },
  { button: 'LEFT', icon: 'chevron-left' },
  { button: 'RIGHT', icon: 'chevron-right' },
] as const;

export type Direction = (typeof DIRECTIONS)[number];

/** Screen reader actions for the four directions. The default action presses A. */
export function buildDirectionActions(channel: InputChannel): AccessibilityProps {
  return {
    accessibilityActions: [
      { name: 'activate' },
      ...DIRECTIONS.map(({ button }) => ({
        name: button,
        label: t(`controller.directions.${button}`),
      })),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      channel.tapButton(DIRECTIONS.find(({ button }) => button === actionName)?.button ?? 'A');
    },
  };
}
