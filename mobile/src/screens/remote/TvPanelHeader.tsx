import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import { usePhoneStore } from '../../hooks/useStores';
import { useTvErrorToast } from '../../hooks/useTvCommands';
import { useTvState } from '../../hooks/useTvs';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { canControlTv, describeTvState } from '../../services/tv/tvStatus';
import { colors, spacing } from '../../theme';

const POWER_KEY_SIZE = 46;

interface Props {
  tv: Tv;
  client: TvClient;
  isTurningOn: boolean;
  onTurnOn: () => void;
  onSwitchTv: () => void;
}

export function TvPanelHeader({ tv, client, isTurningOn, onTurnOn, onSwitchTv }: Props) {
  const { t } = useTranslation();
  const showErrorToast = useTvErrorToast(tv.kind);
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const tvState = useTvState(client, (state) => state);
  const isOn = canControlTv(tvState);
  const hasPowerKey = isOnLocalNetwork && tvState.connection !== 'pairing_required';

  function getStatusText(): string {
    if (!isOnLocalNetwork) return t('tv.status.offline');
    return isTurningOn ? t('tv.status.turningOn') : describeTvState(tvState);
  }

  function togglePower() {
    if (isOn) client.setPower(false).catch(showErrorToast);
    else onTurnOn();
  }

  return (
    <View style={styles.header}>
      <PressableScale
        accessibilityHint={t('remote.tv.switchHint')}
        onPress={onSwitchTv}
        style={styles.summary}
      >
        <IconTile icon="tv" color={isOn ? colors.violet : colors.textSecondary} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <AppText variant="row" numberOfLines={1} style={styles.name}>
              {tv.name}
            </AppText>
            <Icon name="chevron-down" size={15} color={colors.textSecondary} />
          </View>
          <AppText variant="secondary" style={styles.status}>
            {getStatusText()}
          </AppText>
        </View>
      </PressableScale>
      {hasPowerKey && (
        <PressableScale
          aria-label={t(isOn ? 'remote.tv.turnOff' : 'remote.tv.turnOn')}
          aria-busy={isTurningOn}
          disabled={isTurningOn}
          onPress={togglePower}
          style={styles.powerKey}
        >
          {isTurningOn ? (
            <ActivityIndicator aria-hidden color={colors.positive} />
          ) : (
            <IconTile icon="power" color={isOn ? colors.danger : colors.positive} shape="ring" />
          )}
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: POWER_KEY_SIZE, flexDirection: 'row', gap: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  status: { fontVariant: ['tabular-nums'] },
  powerKey: { width: POWER_KEY_SIZE, justifyContent: 'center' },
});
