import { useTranslation } from 'react-i18next';
import { CopyableCommand } from '../../components/CopyableCommand';
import { NoticeCard } from '../../components/NoticeCard';
import { SETUP_COMMAND, STATUS_COMMAND } from '../../services/boxes/agentCommands';
import type { WakeSupport } from '../../services/wake/wake.service';

export const WAKE_FIX_COMMANDS: Partial<Record<WakeSupport, string>> = {
  disabled_wired: SETUP_COMMAND,
  disabled_wireless: STATUS_COMMAND,
  unknown: STATUS_COMMAND,
};

interface Props {
  wakeSupport: Exclude<WakeSupport, 'enabled'>;
}

export function WakeSupportNotice({ wakeSupport }: Props) {
  const { t } = useTranslation();
  const fixCommand = WAKE_FIX_COMMANDS[wakeSupport];
  return (
    <NoticeCard
      icon="alert-triangle"
      title={t(`wake.support.${wakeSupport}.title`)}
      message={t(`wake.support.${wakeSupport}.message`)}
    >
      {fixCommand !== undefined && <CopyableCommand command={fixCommand} />}
    </NoticeCard>
  );
}
