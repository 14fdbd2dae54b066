import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../theme';
import { Icon, type IconName } from './Icon';

const SHAPES = {
  row: { size: 38, borderRadius: radii.tile, iconSize: 19 },
  ring: { size: 46, borderRadius: radii.pill, iconSize: 20 },
  large: { size: 64, borderRadius: 20, iconSize: 30 },
};

interface Props {
  icon: IconName;
  color?: string;
  shape?: keyof typeof SHAPES;
}

export function IconTile({ icon, color = colors.brand, shape = 'row' }: Props) {
  const { size, borderRadius, iconSize } = SHAPES[shape];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius },
        { backgroundColor: applyOpacity(color, 0.17), borderColor: applyOpacity(color, 0.28) },
        shape !== 'row' && { boxShadow: `0 0 14px ${applyOpacity(color, 0.22)}` },
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
