import { useTranslation } from 'react-i18next';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useChannelStatus, useDeepReset } from '../../hooks/useInputChannel';
import { SETUP_COMMAND } from '../../services/boxes/agentCommands';
import { getChannelFault } from '../../services/input/channelStatus';
import { Button } from '../Button';
import { CopyableCommand } from '../CopyableCommand';
import { NoticeCard } from '../NoticeCard';

export const CHANNEL_FAULT_ICONS = {
  noAccess: 'lock',
  playerLimit: 'users',
  noResponse: 'wifi-off',
} as const;

/** States why an available box takes no input, with the next step. Renders nothing otherwise. */
export function InputChannelNotice() {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const fault = useChannelStatus(getChannelFault);
  const deepReset = useDeepReset();

  if (!isBoxAvailable || fault === null) return null;
  return (
    <NoticeCard
      icon={CHANNEL_FAULT_ICONS[fault]}
      title={t(`controller.faults.${fault}.title`)}
      message={t(`controller.faults.${fault}.message`)}
    >
      {fault === 'noAccess' && <CopyableCommand command={SETUP_COMMAND} />}
      <Button label={t('common.retry')} isCompact onPress={() => deepReset.mutate()} />
    </NoticeCard>
  );
}
