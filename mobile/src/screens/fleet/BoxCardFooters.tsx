import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PairAgainButton } from '../../components/box/PairAgainButton';
import { BoxIdContext } from '../../hooks/useActiveBox';
import { useLastSeenText } from '../../hooks/useLastSeenText';
import { useLiveState } from '../../hooks/useLiveState';
import { useShutdownText } from '../../hooks/useShutdownText';
import { usePhoneStore } from '../../hooks/useStores';
import { colors, spacing } from '../../theme';
import type { Box, ShutdownStatus } from '../../types/box.types';
import { SleepTimerRow } from '../sleep/SleepTimerRow';
import { SleepButton, TurnOnButton } from './PowerButtons';

interface Props {
  box: Box;
}

export function OnlineBoxFooter({ box }: Props) {
  const { t } = useTranslation();
  const session = useLiveState(box.id, ({ telemetry }) => telemetry?.session ?? 'unknown');
  const timerState = useLiveState(box.id, ({ telemetry }) => telemetry?.sleepTimer?.state);
  return (
    <BoxIdContext value={box.id}>
      <View style={styles.footer}>
        <AppText variant="secondary" style={styles.message}>
          {session !== 'unknown' && t(`box.session.${session}`)}
        </AppText>
        <SleepButton box={box} />
      </View>
      {timerState && (
        <View style={styles.timer}>
          <SleepTimerRow state={timerState} />
        </View>
      )}
    </BoxIdContext>
  );
}

export function ShutdownFooter({ box, status }: Props & { status: ShutdownStatus }) {
  const shutdownText = useShutdownText(box.id);
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" style={styles.message}>
        {shutdownText}
      </AppText>
      {status !== 'restarting' && <TurnOnButton box={box} />}
    </View>
  );
}

export function UnreachableBoxFooter({ box }: Props) {
  const lastSeenText = useLastSeenText(box.id);
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" style={styles.message}>
        {lastSeenText}
      </AppText>
      {isOnLocalNetwork && <TurnOnButton box={box} />}
    </View>
  );
}

export function PairAgainFooter({ box, status }: Props & { status: 'revoked' | 'key_changed' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" style={styles.message}>
        {t(`box.${status}.title`)}
      </AppText>
      <PairAgainButton boxId={box.id} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingTop: 0,
  },
  timer: { borderTopWidth: 1, borderTopColor: colors.divider },
  message: { flex: 1 },
});
