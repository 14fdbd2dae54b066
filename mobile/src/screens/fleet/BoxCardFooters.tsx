import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PairAgainButton } from '../../components/box/PairAgainButton';
import { ReinstallHint } from '../../components/box/ReinstallHint';
import { BoxIdContext } from '../../hooks/useActiveBox';
import { useDowntimeText } from '../../hooks/useDowntimeText';
import { useLiveState } from '../../hooks/useLiveState';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { colors, spacing } from '../../theme';
import type { Box, BoxStatus } from '../../types/box.types';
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
        <FooterRow message={session === 'unknown' ? '' : t(`box.session.${session}`)}>
          <SleepButton box={box} />
        </FooterRow>
      </View>
      {timerState && (
        <View style={styles.timer}>
          <SleepTimerRow state={timerState} />
        </View>
      )}
    </BoxIdContext>
  );
}

export function DownBoxFooter({ box, status }: Props & { status: BoxStatus }) {
  const downtimeText = useDowntimeText(box.id);
  const canTurnOn = usePhoneNetworkFault() === null && status !== 'restarting';
  return (
    <View style={styles.footer}>
      <FooterRow message={downtimeText}>{canTurnOn && <TurnOnButton box={box} />}</FooterRow>
      {(status === 'unreachable' || status === 'off') && <ReinstallHint box={box} />}
    </View>
  );
}

export function PairAgainFooter({ box, status }: Props & { status: 'revoked' | 'key_changed' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <FooterRow message={t(`box.${status}.title`)}>
        <PairAgainButton boxId={box.id} variant="secondary" />
      </FooterRow>
    </View>
  );
}

function FooterRow({ message, children }: { message: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap, padding: spacing.gutter, paddingTop: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  timer: { borderTopWidth: 1, borderTopColor: colors.divider },
  message: { flex: 1 },
});
