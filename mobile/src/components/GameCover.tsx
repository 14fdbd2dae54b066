import { View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  boxId: string;
  appId: number | null;
  title: string;
  coverUrl: string | null;
  /** Sets the width; the height follows from the 2:3 ratio. */
  style?: StyleProp<ViewStyle>;
}

export function GameCover({ style }: Props) {
  return <View style={[{ aspectRatio: 2 / 3 }, style]} />;
}
