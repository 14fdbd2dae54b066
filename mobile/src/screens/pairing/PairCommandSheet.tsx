import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CopyableCommand } from '../../components/CopyableCommand';
import { Sheet } from '../../components/Sheet';
import { PAIR_COMMAND } from '../../services/boxes/agentCommands';
import { colors } from '../../theme';

interface Props {
  message: string;
  onClose: () => void;
}

export function PairCommandSheet({ message, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('pairing.showCode.notShownTitle')}
      </AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <CopyableCommand command={PAIR_COMMAND} />
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
