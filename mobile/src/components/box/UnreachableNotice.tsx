import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDeepReset } from '../../hooks/useInputChannel';
import { useLastSeenText } from '../../hooks/useLastSeenText';
import type { Box } from '../../types/box.types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';
import { NoticeCard } from '../NoticeCard';
import { ReinstallHint } from './ReinstallHint';

interface Props {
  box: Box;
}

export function UnreachableNotice({ box }: Props) {
  const { t } = useTranslation();
  const { playController } = useAppRuntime();
  const lastSeenText = useLastSeenText(box.id);
  const retry = useDeepReset();

  return (
    <NoticeCard
      icon="wifi-off"
      title={t('box.unreachable', { name: box.name })}
      message={lastSeenText}
    >
      <AppText variant="secondary">{t('power.mayBeAsleep')}</AppText>
      <EqualColumns>
        <Button
          label={t('power.turnOn')}
          icon="power"
          accessibilityLabel={t('power.turnOnBox', { name: box.name })}
          isCompact
          onPress={() => playController.turnOnBox(box.id)}
        />
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="secondary"
          isCompact
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </EqualColumns>
      <ReinstallHint box={box} />
    </NoticeCard>
  );
}
