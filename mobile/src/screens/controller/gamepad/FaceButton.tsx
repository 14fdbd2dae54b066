import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import type { FaceButtonId } from '../../../services/input/gestures/gamepadLayout';
import { applyOpacity, colors } from '../../../theme';
import { keyStyles } from '../keyStyles';
import { PressHighlight, type HighlightId } from './PressHighlight';

const BUTTON_COLORS = { A: colors.positive, B: colors.danger, X: colors.brand, Y: colors.caution };

interface Props {
  button: FaceButtonId;
  label: string;
  pressedButtons: SharedValue<HighlightId[]>;
}

export function FaceButton({ button, label, pressedButtons }: Props) {
  const color = BUTTON_COLORS[button];
  const boxShadow = `0 0 22px ${applyOpacity(color, 0.4)}`;
  return (
    <>
      <View style={[keyStyles.key, keyStyles.roundKey, { borderColor: applyOpacity(color, 0.35) }]}>
        <AppText variant="heading" color={color} allowFontScaling={false}>
          {label}
        </AppText>
      </View>
      <PressHighlight
        button={button}
        pressedButtons={pressedButtons}
        style={[keyStyles.key, keyStyles.roundKey, { backgroundColor: color, boxShadow }]}
      >
        <AppText variant="heading" color={colors.textOnAccent} allowFontScaling={false}>
          {label}
        </AppText>
      </PressHighlight>
    </>
  );
}
