import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { IconButton } from '../../components/IconButton';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';
import { planRemoteLayout, type Size } from './layoutRules';
import { MeasuredArea } from './MeasuredArea';
import type { DeviceControls } from './remote.types';
import { RemoteKeypad } from './RemoteKeypad';

interface Props {
  tvBar: ReactNode;
  targetSelector?: ReactNode;
  controls: DeviceControls;
  /** Replaces `controls.extras` on a tablet. */
  tabletExtras?: ReactNode;
  /** A second column of extras, for a tablet in portrait. */
  tabletAside?: ReactNode;
  onOpenExtras: () => void;
  onKeypadUse?: () => void;
}

/** Fills the screen without scrolling. The ring takes the height that the other rows leave. */
export function RemoteLayout(props: Props) {
  const marginBottom = useBottomPadding();
  return (
    <MeasuredArea
      style={{ marginBottom }}
      renderContent={(size) => <RemoteRows size={size} {...props} />}
    />
  );
}

function RemoteRows({
  size,
  tvBar,
  targetSelector,
  controls: { keypad, volume, notice, extras, extrasLabel, extrasIcon },
  tabletExtras = extras,
  tabletAside,
  onOpenExtras,
  onKeypadUse,
}: Props & { size: Size }) {
  const { fontScale } = useWindowDimensions();
  const hasSelector = targetSelector !== undefined;
  const plan = planRemoteLayout(size, { hasSelector, fontScale });
  const showsExtras = plan.hasInlineExtras && notice === null;
  const hasExtrasButton = !showsExtras && extras !== null;
  const keys = plan.hasInlineExtras ? keypad.keys : (keypad.compactKeys ?? keypad.keys);
  const selectorRow = hasSelector && (
    <View style={styles.selectorRow}>
      <View style={styles.fill}>{targetSelector}</View>
      {hasExtrasButton && (
        <IconButton icon={extrasIcon} label={extrasLabel} onPress={onOpenExtras} />
      )}
    </View>
  );

  return (
    <View style={[styles.body, plan.isSideBySide && styles.sideBySideBody]}>
      <View style={[styles.panels, plan.isSideBySide && styles.fill]}>
        {tvBar}
        {!plan.isTablet && selectorRow}
        {!hasSelector && hasExtrasButton && (
          <Button
            label={extrasLabel}
            icon={extrasIcon}
            variant="secondary"
            isCompact
            onPress={onOpenExtras}
          />
        )}
        {/* A long message in large text can exceed a small screen. */}
        {notice !== null && (
          <ScrollView alwaysBounceVertical={false} style={styles.notice}>
            {notice}
          </ScrollView>
        )}
        {showsExtras && (
          <EqualColumns gap={spacing.xl}>
            <View style={styles.panels}>{plan.isTablet ? tabletExtras : extras}</View>
            {plan.isTablet && !plan.isSideBySide && tabletAside}
          </EqualColumns>
        )}
        {/* A tablet shows the extras of both devices, so there the selector applies to the keypad alone. */}
        {plan.isTablet && selectorRow}
      </View>
      <RemoteKeypad
        keypad={{ ...keypad, keys }}
        volume={volume}
        hasKeyLabels={plan.hasKeyLabels}
        onUse={onKeypadUse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
  sideBySideBody: { flexDirection: 'row', gap: spacing.xl },
  panels: { flexShrink: 1, gap: spacing.gap },
  fill: { flex: 1 },
  selectorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flexGrow: 0 },
});
