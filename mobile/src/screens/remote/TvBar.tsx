import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PressableScale } from '../../components/PressableScale';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore } from '../../hooks/useStores';
import { useSavedTvs, useTvState, useTvPowerOn } from '../../hooks/useTvs';
import { requestTvPowerOff } from '../../runtime/tvPowerOff';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { canControlTv, describeTvState, needsUserAction } from '../../services/tv/tvStatus';
import { findBox } from '../../store/boxesStore';
import { colors, spacing } from '../../theme';
import { keyStyles } from './RemoteKeys';

const POWER_KEY_SIZE_PT = 46;
// Remote does not scroll, so a taller bar would take its height from the ring.
const MAX_FONT_SCALE = 1.25;

interface Props {
  tv: Tv;
  client: TvClient;
  onSwitchTv: () => void;
  onChooseInput: () => void;
  onTurnOn: () => void;
}

export function TvBar({ tv, client, onSwitchTv, onChooseInput, onTurnOn }: Props) {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const isNarrowWindow = useIsNarrowWindow();
  const linkedBoxName = useBoxesStore((state) => findBox(state, tv.linkedBoxId)?.name);
  const tvState = useTvState(client, (state) => state);
  const networkFault = usePhoneNetworkFault({ isEnabled: tvState.connection === 'unreachable' });
  const { turnOnTv, isTurningOn } = useTvPowerOn(tv, client);
  const powerOff = useMutation({ mutationFn: () => requestTvPowerOff(runtime, { ...tv, client }) });
  const isChangingPower = isTurningOn || powerOff.isPending;
  const hasPowerKey = !needsUserAction(tvState) && networkFault === null;
  const isOn = canControlTv(tvState);
  const powerColor = isOn ? colors.danger : colors.positive;

  /** Names the box instead of its input, and leaves the volume to the rocker. */
  function getStatusText(): string {
    if (networkFault) return t(`tv.status.${networkFault}`);
    if (isTurningOn) return t('tv.status.turningOn');
    if (powerOff.isPending) return t('tv.status.turningOff');
    const inputs = tvState.inputs.map((input) =>
      input.id === tv.linkedInputId ? { ...input, label: linkedBoxName ?? input.label } : input,
    );
    return describeTvState({ ...tvState, inputs, volume: null, isMuted: null });
  }

  function togglePower() {
    if (isOn) {
      powerOff.mutate();
      return;
    }
    turnOnTv();
    onTurnOn();
  }

  return (
    <Card style={styles.bar}>
      <PressableScale
        accessibilityHint={t('remote.tv.switchHint')}
        onPress={onSwitchTv}
        style={styles.summary}
      >
        {!isNarrowWindow && (
          <IconTile icon="tv" color={isOn ? colors.violet : colors.textSecondary} />
        )}
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <AppText
              variant="row"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.name}
            >
              {tv.name}
            </AppText>
            <Icon name="chevron-down" size={15} color={colors.textSecondary} />
          </View>
          <AppText
            variant="secondary"
            numberOfLines={isOn ? 1 : 2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getStatusText()}
          </AppText>
        </View>
      </PressableScale>
      <Button
        label={t('remote.tv.input')}
        variant="secondary"
        isCompact
        isDisabled={!isOn}
        onPress={onChooseInput}
      />
      {hasPowerKey && (
        <PressableScale
          aria-label={t(isOn ? 'remote.tv.turnOff' : 'remote.tv.turnOn')}
          aria-busy={isChangingPower}
          disabled={isChangingPower}
          onPress={togglePower}
          style={[styles.powerKey, keyStyles.centered]}
        >
          {isChangingPower ? (
            <ActivityIndicator aria-hidden color={powerColor} />
          ) : (
            <IconTile icon="power" color={powerColor} shape="ring" />
          )}
        </PressableScale>
      )}
    </Card>
  );
}

/** Replaces `TvBar` under a box that has no linked TV. */
export function NoTvBar({ onChooseTv }: { onChooseTv: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasTvs = useSavedTvs().length > 0;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="tv" color={colors.violet} />}
        title={t(hasTvs ? 'remote.tv.choose' : 'tv.addTv')}
        subtitle={t(hasTvs ? 'remote.tv.chooseHint' : 'remote.tv.addHint')}
        subtitleLineLimit={1}
        onPress={hasTvs ? onChooseTv : () => navigation.navigate('AddTv')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
  summary: {
    flex: 1,
    minHeight: POWER_KEY_SIZE_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  powerKey: { width: POWER_KEY_SIZE_PT, height: POWER_KEY_SIZE_PT },
});
