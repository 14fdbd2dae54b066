import type { GamepadButton } from '@armrest/shared';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { colors } from '../../../theme';
import { keyStyles } from '../keyStyles';
import { PressHighlight } from './PressHighlight';

const ICONS: Partial<Record<GamepadButton, { name: IconName; size: number; color?: string }>> = {
  BACK: { name: 'copy', size: 17 },
  GUIDE: { name: 'home', size: 22, color: colors.brand },
  START: { name: 'menu', size: 18 },
};

interface Props {
  button: GamepadButton;
  label: string;
  pressedButtons: SharedValue<GamepadButton[]>;
}

/** A bumper with its label, or a round system button with its icon. */
export function FlatButton({ button, label, pressedButtons }: Props) {
  const icon = ICONS[button];
  const shapeStyle = [keyStyles.key, icon && keyStyles.roundKey];
  return (
    <>
      <View style={shapeStyle}>
        {icon ? (
          <Icon {...icon} />
        ) : (
          <AppText variant="label" allowFontScaling={false}>
            {label}
          </AppText>
        )}
      </View>
      <PressHighlight
        button={button}
        pressedButtons={pressedButtons}
        style={[shapeStyle, keyStyles.pressedKey]}
      />
    </>
  );
}
