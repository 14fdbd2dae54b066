import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';
import { MIN_KEYPAD_HEIGHT_PT, planRemoteLayout, type Size } from './layoutRules';
import { MeasuredArea } from './MeasuredArea';
import type { DeviceControls } from './remote.types';
import { RemoteKeypad } from './RemoteKeypad';
import { HasInlineChannelPadContext } from './TvKeys';
import type { RemoteSheets } from './useRemoteSelection';

interface Props {
  tvBar: ReactNode;
  targetSelector?: ReactNode;
  controls: DeviceControls;
  /** Replaces `controls.extras` on a tablet. */
  tabletExtras?: ReactNode;
  /** Shown in a sheet, and beside or below the extras on a tablet. */
  channelPad?: ReactNode;
  sheets: RemoteSheets;
  onKeypadUse?: () => void;
}

/** Fills the screen without scrolling. The ring takes the height that the other rows leave. */
export function RemoteLayout(props: Props) {
  const { controls, channelPad, sheets } = props;
  const { t } = useTranslation();
  const marginBottom = useBottomPadding();

  function renderSheet(title: string, content: ReactNode) {
    return (
      <Sheet onClose={sheets.closeSheet}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {content}
      </Sheet>
    );
  }

  return (
    <>
      <MeasuredArea
        style={{ marginBottom }}
        renderContent={(size) => <RemoteRows size={size} {...props} />}
      />
      {sheets.openSheetName === 'extras' &&
        renderSheet(controls.extrasLabel, controls.extras ?? controls.notice)}
      {sheets.openSheetName === 'channels' && renderSheet(t('remote.channels.key'), channelPad)}
    </>
  );
}

function RemoteRows({
  size,
  tvBar,
  targetSelector,
  controls: { keypad, volume, notice, extras, extrasLabel, extrasIcon },
  tabletExtras = extras,
  channelPad,
  sheets,
  onKeypadUse,
}: Props & { size: Size }) {
  const { fontScale } = useWindowDimensions();
  const hasSelector = targetSelector !== undefined;
  const plan = planRemoteLayout(size, { hasSelector, fontScale });
  const fitsExtrasBelowNotice = plan.isTablet && !plan.isSideBySide && extras !== null;
  const showsExtras = plan.hasInlineExtras && (notice === null || fitsExtrasBelowNotice);
  const hasExtrasButton = !showsExtras && extras !== null;
  const keys = plan.hasInlineExtras ? keypad.keys : (keypad.compactKeys ?? keypad.keys);
  const openExtras = () => sheets.openSheet('extras');
  const selectorRow = hasSelector && (
    <View style={styles.selectorRow}>
      <View style={styles.fill}>{targetSelector}</View>
      {hasExtrasButton && <IconButton icon={extrasIcon} label={extrasLabel} onPress={openExtras} />}
    </View>
  );

  function renderKeypad({ height }: Size) {
    // The keypad is disabled below a notice, so the notice can take its labels and all its space.
    if (notice !== null && height < MIN_KEYPAD_HEIGHT_PT) return null;
    return (
      <RemoteKeypad
        keypad={{ ...keypad, keys }}
        volume={volume}
        hasKeyLabels={plan.hasKeyLabels && (notice === null || plan.isTablet)}
        onUse={onKeypadUse}
      />
    );
  }

  return (
    <View style={[styles.body, plan.isSideBySide && styles.sideBySideBody]}>
      <View style={[styles.panels, plan.isSideBySide && styles.sidePanels]}>
        {tvBar}
        {!plan.isTablet && selectorRow}
        {!hasSelector && hasExtrasButton && (
          <Button
            label={extrasLabel}
            icon={extrasIcon}
            variant="secondary"
            isCompact
            onPress={openExtras}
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
            <View style={styles.panels}>
              <HasInlineChannelPadContext value={plan.hasChannelPad}>
                {plan.isTablet ? tabletExtras : extras}
              </HasInlineChannelPadContext>
            </View>
            {plan.hasChannelPad && !plan.isSideBySide && channelPad}
          </EqualColumns>
        )}
        {showsExtras && plan.hasChannelPad && plan.isSideBySide && channelPad}
      </View>
      <View style={styles.keypadColumn}>
        {/* A tablet shows the extras of both devices, so its selector applies to the keypad alone. */}
        {plan.isTablet && selectorRow}
        <MeasuredArea renderContent={renderKeypad} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
  sideBySideBody: { flexDirection: 'row', gap: spacing.xl },
  panels: { flexShrink: 1, gap: spacing.gap },
  sidePanels: { width: '42%' },
  keypadColumn: { flex: 1, gap: spacing.gap },
  fill: { flex: 1 },
  selectorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flexGrow: 0 },
});
