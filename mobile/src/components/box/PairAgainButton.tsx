import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button, type ButtonVariant } from '../Button';

interface Props {
  boxId: string;
  variant?: ButtonVariant;
}

export function PairAgainButton({ boxId, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('box.pairAgain')}
      variant={variant}
      isCompact
      onPress={() => navigation.navigate('Pairing', { method: 'pin', boxId })}
    />
  );
}
