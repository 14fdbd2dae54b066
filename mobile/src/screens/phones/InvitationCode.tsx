import type { PhoneAccess } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { QrCode } from '../../components/QrCode';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { colors, radii, spacing } from '../../theme';
import type { InvitationState } from './useInvitation';

const QR_SIZE_PT = 220;

interface Props {
  access: PhoneAccess;
  state: InvitationState;
  onRenew: () => void;
}

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function InvitationCode({ access, state, onRenew }: Props) {
  const { t } = useTranslation();

  if (state.status === 'failed') {
    return <ErrorState title={t('phones.code.failed')} error={state.error} onRetry={onRenew} />;
  }
  if (state.status === 'paired') {
    return (
      <EmptyState
        icon="check"
        color={colors.positive}
        title={t('phones.code.joined', { name: state.deviceName })}
        message={t(`phones.${access}.joined`)}
        action={{ label: t(`phones.${access}.another`), onPress: onRenew }}
      />
    );
  }
  if (state.status === 'closed') {
    return (
      <EmptyState
        icon="clock"
        color={colors.caution}
        title={t('phones.code.closedTitle')}
        message={t('phones.code.closedMessage')}
        action={{ label: t('phones.code.renew'), onPress: onRenew }}
      />
    );
  }
  return (
    <View style={styles.code}>
      <AppText color={colors.textSecondary} isCentered>
        {t(`phones.${access}.hint`)}
      </AppText>
      {state.status === 'open' ? (
        <>
          <QrCode text={state.qrText} size={QR_SIZE_PT} label={t('phones.code.label')} />
          <View style={styles.chips}>
            {access === 'full' && <Chip label={t('phones.code.pin', { pin: state.code })} />}
            <Chip label={t('phones.code.countdown', { time: formatCountdown(state.remainingS) })} />
          </View>
        </>
      ) : (
        <SkeletonGroup style={styles.code}>
          <Skeleton style={styles.codePlaceholder} />
          <Skeleton style={styles.chipPlaceholder} />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: spacing.gap },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  codePlaceholder: { width: QR_SIZE_PT, height: QR_SIZE_PT, borderRadius: radii.list },
  chipPlaceholder: { width: 140, height: 26, borderRadius: radii.pill },
});
