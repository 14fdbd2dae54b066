import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { AppText, MAX_TILE_FONT_SCALE } from '../../components/AppText';
import { BOX_STATUS_COLORS } from '../../components/box/statusColors';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { useLiveState } from '../../hooks/useLiveState';
import { useBoxesStore } from '../../hooks/useStores';
import { getLastTelemetry } from '../../services/polling/liveState';
import { isBoxDown } from '../../services/polling/shutdown';
import { applyOpacity, colors, spacing } from '../../theme';
import type { Box } from '../../types/box.types';
import { BoxActivity } from './BoxActivity';
import { DownBoxFooter, OnlineBoxFooter, PairAgainFooter } from './BoxCardFooters';

interface Props {
  box: Box;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function BoxCard({ box, onOpen, onRename, onDelete }: Props) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const status = useBoxStatus(box.id);
  const isActive = useBoxesStore((state) => state.activeBoxId === box.id);
  const isHandheld = useLiveState(
    box.id,
    (state) => typeof getLastTelemetry(state)?.batteryPct === 'number',
  );
  const onlineColor = isHandheld ? colors.violet : colors.brand;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'rename') onRename();
    if (nativeEvent.actionName === 'delete') onDelete();
  }

  return (
    <Card style={[styles.card, isActive && styles.activeCard]}>
      <PressableScale
        aria-selected={isActive}
        accessibilityActions={[
          { name: 'rename', label: t('common.rename') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onOpen}
        style={styles.body}
      >
        <View style={styles.identity}>
          {!isNarrowWindow && (
            <IconTile
              icon={isHandheld ? 'handheld' : 'monitor'}
              color={status === 'online' ? onlineColor : colors.textSecondary}
              shape="ring"
            />
          )}
          <View style={isNarrowWindow ? styles.wrappingNames : styles.names}>
            {isActive && (
              <AppText variant="caption" color={colors.brand}>
                {t('fleet.active')}
              </AppText>
            )}
            <AppText variant="subheading">{box.name}</AppText>
            <AppText variant="mono" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} numberOfLines={2}>
              {box.hostname}
            </AppText>
          </View>
          <Chip label={t(`box.status.${status}`)} color={BOX_STATUS_COLORS[status]} />
        </View>
        {(status === 'online' || status === 'connecting') && <BoxActivity boxId={box.id} />}
        {status === 'agent_error' && (
          <AppText variant="secondary">{t('box.agent_error.title')}</AppText>
        )}
      </PressableScale>
      {status === 'online' && <OnlineBoxFooter box={box} />}
      {isBoxDown(status) && <DownBoxFooter box={box} status={status} />}
      {(status === 'revoked' || status === 'key_changed') && (
        <PairAgainFooter box={box} status={status} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  activeCard: { borderColor: applyOpacity(colors.brand, 0.5) },
  body: { gap: spacing.gap, padding: spacing.gutter },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.gap },
  names: { flex: 1, gap: 1 },
  // A long name takes the whole row, and the status moves below it.
  wrappingNames: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
