import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from './layoutRules';

interface Props {
  style?: StyleProp<ViewStyle>;
  renderContent: (size: Size) => ReactNode;
}

/** Fills the remaining space, and renders its content once that size is known. */
export function MeasuredArea({ style, renderContent }: Props) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[styles.area, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size, and keeps its layout for the next visit.
        if (layout.width > 0) setSize(layout);
      }}
    >
      {size && renderContent(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
