import { useTranslation } from 'react-i18next';
import { useActiveBox } from '../../hooks/useActiveBox';
import { buildInstallCommand } from '../../services/boxes/agentCommands';
import { colors } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CopyableCommand } from '../CopyableCommand';
import { NumberedStep } from '../NumberedStep';
import { Sheet } from '../Sheet';

const DOWNLOAD_URL = process.env.EXPO_PUBLIC_AGENT_DOWNLOAD_URL;

interface Props {
  onClose: () => void;
}

export function UpdateAgentSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { name, agentVersion } = useActiveBox();
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('updateAgent.title')}
      </AppText>
      <AppText color={colors.textSecondary}>
        {t('updateAgent.summary', { name, agentVersion })}
      </AppText>
      <NumberedStep
        stepNumber={1}
        title={t('updateAgent.terminal.title')}
        message={t('updateAgent.terminal.message')}
      />
      <NumberedStep
        stepNumber={2}
        title={t('updateAgent.install.title')}
        message={t(`updateAgent.install.${DOWNLOAD_URL ? 'withDownload' : 'withoutDownload'}`)}
      />
      <CopyableCommand command={buildInstallCommand(DOWNLOAD_URL)} />
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
