import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import type { InputChannel } from '../../services/input/inputChannel';
import { KeyboardForm } from './KeyboardForm';

interface Props {
  channel: InputChannel;
}

export function KeyboardButton({ channel }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <IconButton
        icon="keyboard"
        label={t('controller.keyboard.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={closeSheet}>
          <KeyboardForm channel={channel} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
