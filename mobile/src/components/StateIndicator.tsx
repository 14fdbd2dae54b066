import { StyleSheet, View } from 'react-native';

interface Props {
  color: string;
}

/** A coloured dot. It always stands beside text that states the same thing. */
export function StateIndicator({ color }: Props) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
