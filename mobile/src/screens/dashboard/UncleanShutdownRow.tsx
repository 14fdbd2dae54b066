import type { UncleanShutdown } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors } from '../../theme';
import { formatClockTime } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

const CLOCK_INTERVAL_MS = 60_000;

interface Props {
  shutdown: UncleanShutdown;
  onDismiss: () => void;
}

export function UncleanShutdownRow({ shutdown, onDismiss }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { name } = useActiveBox();
  const currentTimeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { cause, causeLine, lastEntryAt, restartedAt } = shutdown;
  const causeTitle = t(`uncleanShutdown.causes.${cause}.title`);
  const formatTime = (time: string) => formatClockTime(time, currentTimeMs, 'minute');

  function openReport(): void {
    setIsSheetOpen(false);
    navigation.navigate('Report');
  }

  return (
    <>
      <ListRow
        title={t('uncleanShutdown.title')}
        subtitle={joinDetails([formatTime(causeLine?.ts ?? restartedAt), causeTitle])}
        leading={<IconTile icon="alert-triangle" color={colors.caution} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={() => setIsSheetOpen(false)}>
          <AppText role="heading" variant="heading">
            {causeTitle}
          </AppText>
          <AppText color={colors.textSecondary}>
            {t(`uncleanShutdown.causes.${cause}.explanation`)}
          </AppText>
          <AppText color={colors.textSecondary}>
            {t('uncleanShutdown.times', {
              name,
              lastEntryTime: formatTime(lastEntryAt),
              restartTime: formatTime(restartedAt),
            })}
          </AppText>
          {causeLine && (
            <Card>
              <AppText selectable variant="mono">
                {causeLine.message}
              </AppText>
            </Card>
          )}
          <Button label={t('uncleanShutdown.dismiss')} onPress={onDismiss} />
          <Button label={t('report.title')} variant="secondary" onPress={openReport} />
        </Sheet>
      )}
    </>
  );
}
