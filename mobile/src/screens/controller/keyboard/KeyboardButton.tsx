import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';

interface Props {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

export function KeyboardButton({ isOpen, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isOpen ? 'x' : 'keyboard'}
      label={t(isOpen ? 'controller.keyboard.close' : 'controller.keyboard.title')}
      onPress={() => onChange(!isOpen)}
    />
  );
}
