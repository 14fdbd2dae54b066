import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon, DIRECTION_ICONS, DIRECTIONS } from '../../../components/Icon';
import { colors, radii } from '../../../theme';
import { keyStyles } from '../keyStyles';
import { PressHighlight, type HighlightId } from './PressHighlight';

const CROSS_PATH =
  'M59 1h26a11 11 0 0 1 11 11v36h36a11 11 0 0 1 11 11v26a11 11 0 0 1-11 11H96v36a11 11 0 0 1-11 11H59a11 11 0 0 1-11-11V96H12A11 11 0 0 1 1 85V59a11 11 0 0 1 11-11h36V12A11 11 0 0 1 59 1z';

interface Props {
  pressedButtons: SharedValue<HighlightId[]>;
}

export function Dpad({ pressedButtons }: Props) {
  return (
    <>
      <Svg width="100%" height="100%" viewBox="0 0 144 144">
        <Path d={CROSS_PATH} fill={colors.key} stroke={colors.borderStrong} />
      </Svg>
      {DIRECTIONS.map((button) => (
        <View key={button} style={[styles.cell, styles[button]]}>
          <PressHighlight
            button={button}
            pressedButtons={pressedButtons}
            style={[keyStyles.key, keyStyles.pressedKey, styles.highlight]}
          />
          <Icon name={DIRECTION_ICONS[button]} size={22} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    width: '34%',
    height: '34%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: { borderRadius: radii.tile },
  UP: { left: '33%', top: 0 },
  DOWN: { left: '33%', bottom: 0 },
  LEFT: { left: 0, top: '33%' },
  RIGHT: { right: 0, top: '33%' },
});
