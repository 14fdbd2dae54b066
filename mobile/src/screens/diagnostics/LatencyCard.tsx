import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/Sparkline';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { useLiveState } from '../../hooks/useLiveState';
import { colors, spacing } from '../../theme';

const SPARKLINE_MIN_RANGE_MS = 20;

interface Props {
  boxId: string;
}

/** The round-trip times of the input channel, or of the polls while the channel is down. */
export function LatencyCard({ boxId }: Props) {
  const { t } = useTranslation();
  const isOnline = useBoxStatus(boxId) === 'online';
  const { state, latencyHistoryMs } = useChannelStatus((status) => status);
  const polls = useLiveState(boxId, ({ history }) => history);

  const hasChannelLatency = state === 'connected' && latencyHistoryMs.length > 0;
  const valuesMs = hasChannelLatency ? latencyHistoryMs : polls.map(({ latencyMs }) => latencyMs);
  const isLive = hasChannelLatency || isOnline;

  return (
    <Card style={styles.card}>
      <AppText variant="label" color={colors.textSecondary}>
        {t(hasChannelLatency ? 'diagnostics.controllerLatency' : 'diagnostics.pollLatency')}
      </AppText>
      <AppText variant="reading">
        {isLive ? t('common.milliseconds', { value: valuesMs.at(-1) }) : t('diagnostics.noLatency')}
      </AppText>
      <Sparkline
        values={valuesMs}
        minRange={SPARKLINE_MIN_RANGE_MS}
        color={isLive ? colors.brand : colors.textSecondary}
      />
      {valuesMs.length > 0 && (
        <AppText variant="secondary">
          {t('diagnostics.latencyRange', {
            minimumMs: Math.min(...valuesMs),
            maximumMs: Math.max(...valuesMs),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
