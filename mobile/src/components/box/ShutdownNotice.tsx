import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useShutdownText } from '../../hooks/useShutdownText';
import { useLinkedTv } from '../../hooks/useTvs';
import { colors } from '../../theme';
import type { Box, ShutdownStatus } from '../../types/box.types';
import { Button } from '../Button';
import { NoticeCard } from '../NoticeCard';
import { ReinstallHint } from './ReinstallHint';

const STATUS_ICONS = { asleep: 'moon', off: 'power', restarting: 'rotate-cw' } as const;

interface Props {
  box: Box;
  status: ShutdownStatus;
}

export function ShutdownNotice({ box, status }: Props) {
  const { t } = useTranslation();
  const { playController } = useAppRuntime();
  const tv = useLinkedTv();
  const shutdownText = useShutdownText(box.id);

  return (
    <NoticeCard
      icon={STATUS_ICONS[status]}
      color={status === 'restarting' ? colors.brand : colors.violet}
      title={t(`power.${status}`, { name: box.name })}
      message={shutdownText}
    >
      {status !== 'restarting' && (
        <Button
          label={tv ? t('power.turnOnWithTv', { tv: tv.name }) : t('power.turnOn')}
          icon="power"
          onPress={() => playController.turnOnBox(box.id)}
        />
      )}
      {status === 'off' && <ReinstallHint box={box} />}
    </NoticeCard>
  );
}
