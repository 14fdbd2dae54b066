import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { AppText } from '../../components/AppText';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { NoticeCard } from '../../components/NoticeCard';
import { SkeletonText } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useToast } from '../../hooks/useToast';
import { describeReadError } from '../../services/agent/describeError';
import { colors } from '../../theme';
import { useReport } from './useReport';

/** Shows the exact text that Share passes to the phone's share sheet. */
export function ReportScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isAvailable = useIsBoxAvailable();
  const { text, hasCapability, error, refetch } = useReport();
  const { mutate: shareText } = useMutation({
    mutationFn: (message: string) => Share.share({ message }),
    onError: () => showToast('error', t('report.shareFailed')),
  });

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('report.title')} />
      <ScreenScrollView>
        <BoxStatusBanner />
        {isAvailable && !hasCapability && (
          <UpdateAgentNotice message={t('report.needsNewerAgent')} />
        )}
        {isAvailable && error && (
          <NoticeCard
            icon="alert-triangle"
            title={t('report.loadFailed')}
            message={describeReadError(error)}
          >
            <Button
              label={t('common.retry')}
              variant="secondary"
              isCompact
              onPress={() => void refetch()}
            />
          </NoticeCard>
        )}
        <AppText color={colors.textSecondary}>{t('report.privacyNote')}</AppText>
        {text === null ? (
          <SkeletonText paragraphCount={6} />
        ) : (
          <Card>
            <AppText selectable variant="mono" color={colors.text}>
              {text}
            </AppText>
          </Card>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('report.share')}
          icon="share"
          isDisabled={text === null}
          onPress={() => shareText(text ?? '')}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
