import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName, PAD_ICONS } from '../../../components/Icon';
import { colors } from '../../../theme';
import { keyStyles } from '../keyStyles';
import { PressHighlight, type HighlightId } from './PressHighlight';

const ICONS: Partial<Record<HighlightId, { name: IconName; size: number; color?: string }>> = {
  BACK: { name: PAD_ICONS.BACK, size: 17 },
  GUIDE: { name: PAD_ICONS.GUIDE, size: 22, color: colors.brand },
  START: { name: PAD_ICONS.START, size: 18 },
  quickMenu: { name: PAD_ICONS.quickMenu, size: 20 },
};

interface Props {
  button: HighlightId;
  label: string;
  pressedButtons: SharedValue<HighlightId[]>;
}

/** A bumper or a round stick button with its label, or a round system button with its icon. */
export function FlatButton({ button, label, pressedButtons }: Props) {
  const icon = ICONS[button];
  const isBumper = button === 'LB' || button === 'RB';
  const shapeStyle = [keyStyles.key, !isBumper && keyStyles.roundKey];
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
