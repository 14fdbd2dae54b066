import { StyleSheet, View } from 'react-native';

interface Props {
  color: string;
}

/** A coloured dot. The adjacent text must name the same state. */
export function StateIndicator({ color }: Props) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
