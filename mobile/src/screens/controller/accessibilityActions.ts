import { t } from 'i18next';
import type { AccessibilityProps } from 'react-native';
import { DIRECTIONS } from '../../components/Icon';
import type { InputChannel } from '../../services/input/inputChannel';

interface CustomAction {
  name: string;
  label: string;
  onPerform: () => void;
}

/** A screen reader intercepts touches, so a control that handles raw touches needs these actions. */
export function buildAccessibilityActions(
  onActivate: () => void,
  customActions: CustomAction[] = [],
): AccessibilityProps {
  const actions = [
    { name: 'activate', label: t('controller.press'), onPerform: onActivate },
    ...customActions,
  ];
  return {
    // A VoiceOver double tap calls this, and a TalkBack double tap performs `activate`.
    onAccessibilityTap: onActivate,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      actions.find(({ name }) => name === actionName)?.onPerform();
    },
  };
}

/** One action per direction. The default action presses A. */
export function buildDirectionActions(channel: InputChannel): AccessibilityProps {
  return buildAccessibilityActions(
    () => channel.tapButton('A'),
    DIRECTIONS.map((button) => ({
      name: button,
      label: t(`controller.directions.${button}`),
      onPerform: () => channel.tapButton(button),
    })),
  );
}
