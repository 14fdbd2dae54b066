import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { ControlId, GamepadControl } from '../../../services/input/gestures/gamepadLayout';
import { STICKS, type GamepadInput } from '../../../services/input/gestures/gamepadRules';
import type { InputChannel } from '../../../services/input/inputChannel';
import { buildAccessibilityActions, buildDirectionActions } from '../accessibilityActions';
import { Dpad } from './Dpad';
import { FaceButton } from './FaceButton';
import { FlatButton } from './FlatButton';
import type { HighlightId } from './PressHighlight';
import { Stick, type StickOffsets } from './Stick';
import { Trigger } from './Trigger';

const TRIGGER_TAP_DURATION_MS = 100;

function tapControl(id: Exclude<ControlId, 'dpad'>, channel: InputChannel): void {
  if (id === 'LT' || id === 'RT') {
    channel.setAxes({ [id]: 1 });
    setTimeout(() => channel.setAxes({ [id]: 0 }), TRIGGER_TAP_DURATION_MS);
  } else if (id === 'quickMenu') {
    channel.openQuickAccess();
  } else {
    channel.tapButton(id === 'leftStick' || id === 'rightStick' ? STICKS[id].button : id);
  }
}

interface Props {
  control: GamepadControl;
  channel: InputChannel;
  pressedButtons: SharedValue<HighlightId[]>;
  axes: SharedValue<GamepadInput['axes']>;
  stickOffsets: SharedValue<StickOffsets>;
}

export function GamepadControlView({
  control,
  channel,
  pressedButtons,
  axes,
  stickOffsets,
}: Props) {
  const { t } = useTranslation();
  const { id, center, width, height } = control;
  const label = t(`controller.controls.${id}`);
  const accessibilityActions =
    id === 'dpad'
      ? buildDirectionActions(channel)
      : buildAccessibilityActions(() => tapControl(id, channel));

  function renderControl() {
    switch (id) {
      case 'leftStick':
      case 'rightStick':
        return <Stick stickId={id} size={width} axes={axes} offsets={stickOffsets} />;
      case 'LT':
      case 'RT':
        return <Trigger axis={id} label={label} axes={axes} />;
      case 'dpad':
        return <Dpad pressedButtons={pressedButtons} />;
      case 'A':
      case 'B':
      case 'X':
      case 'Y':
        return <FaceButton button={id} label={label} pressedButtons={pressedButtons} />;
      default:
        return <FlatButton button={id} label={label} pressedButtons={pressedButtons} />;
    }
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      {...accessibilityActions}
      style={[
        styles.frame,
        { left: center.x - width / 2, top: center.y - height / 2, width, height },
      ]}
    >
      {renderControl()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
