import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { PressableScale } from '../components/PressableScale';
import { useTabBarOffset } from '../hooks/useTabBarLayout';
import { applyOpacity, colors, motion, radii, shadows, sizes, spacing } from '../theme';

const ICON_SIZE = 20;
// Content fades out behind the bar, so none shows below it beside the system's own bar.
const SCRIM_COLORS = [applyOpacity(colors.panel, 0), colors.panel, colors.panel] as const;

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const paddingBottom = useTabBarOffset();
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({});
  const selectedLayout = tabLayouts[state.index];

  return (
    <View style={[styles.frame, { paddingBottom }]}>
      <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
      <View role="tablist" style={styles.bar}>
        <View style={styles.tabs}>
          {selectedLayout && <TabIndicator x={selectedLayout.x} width={selectedLayout.width} />}
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options;
            const focused = index === state.index;
            const color = focused ? colors.text : colors.textSecondary;
            return (
              <PressableScale
                key={route.key}
                role="tab"
                aria-selected={focused}
                onPress={() => navigation.navigate(route.name, route.params)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabLayouts((layouts) => ({ ...layouts, [index]: layout }))
                }
                style={styles.tab}
              >
                {options?.tabBarIcon?.({ focused, color, size: ICON_SIZE })}
                <AppText
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                  style={styles.label}
                >
                  {options?.title}
                </AppText>
              </PressableScale>
            );
          })}
        </View>
      </View>
    </View>
  );
}

function TabIndicator({ x, width }: Pick<LayoutRectangle, 'x' | 'width'>) {
  const positionStyle = useAnimatedStyle(() => ({
    left: withSpring(x, motion.spring),
    width: withSpring(width, motion.spring),
  }));
  return <Animated.View style={[styles.indicator, positionStyle]} />;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    width: '94%',
    maxWidth: sizes.formMaxWidth,
    height: sizes.tabBarHeight,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: `${shadows.floating}, ${shadows.litEdge}`,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.brand, 0.18),
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  label: { fontSize: 10, lineHeight: 13, fontWeight: '600' },
});
