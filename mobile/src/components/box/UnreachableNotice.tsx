import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDeepReset } from '../../hooks/useInputChannel';
import { useLastSeenText } from '../../hooks/useLastSeenText';
import { useLinkedTv } from '../../hooks/useTvs';
import { useWake } from '../../hooks/useWake';
import { colors } from '../../theme';
import type { Box } from '../../types/box.types';
import { Button } from '../Button';
import { CautionText } from '../CautionText';
import { EqualColumns } from '../EqualColumns';
import { NoticeCard } from '../NoticeCard';
import { ReinstallHint } from './ReinstallHint';
import { WakeProgress } from './WakeProgress';

interface Props {
  box: Box;
}

export function UnreachableNotice({ box }: Props) {
  const { t } = useTranslation();
  const { playController } = useAppRuntime();
  const hasTv = useLinkedTv() !== undefined;
  const lastSeenText = useLastSeenText(box.id);
  const retry = useDeepReset();
  const { startWake, startedAtMs, errorMessage } = useWake(box);

  if (startedAtMs !== null) {
    return (
      <NoticeCard
        icon="sunrise"
        color={colors.brand}
        title={t('wake.waking', { name: box.name })}
        message={t('wake.wakingHint')}
      >
        <WakeProgress startedAtMs={startedAtMs} />
      </NoticeCard>
    );
  }
  return (
    <NoticeCard
      icon="wifi-off"
      title={t('box.unreachable', { name: box.name })}
      message={lastSeenText}
    >
      <CautionText message={errorMessage} />
      <EqualColumns>
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          isCompact
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
        <Button
          label={t(hasTv ? 'power.turnOn' : 'wake.button')}
          icon={hasTv ? 'power' : 'sunrise'}
          accessibilityLabel={hasTv ? t('power.turnOnBox', { name: box.name }) : undefined}
          variant="secondary"
          isCompact
          onPress={hasTv ? () => playController.turnOnBox(box.id) : startWake}
        />
      </EqualColumns>
      <ReinstallHint box={box} />
    </NoticeCard>
  );
}
