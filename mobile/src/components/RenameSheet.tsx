import { useTranslation } from 'react-i18next';
import { useNameField } from '../hooks/useNameField';
import { AppText } from './AppText';
import { Button } from './Button';
import { EqualColumns } from './EqualColumns';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  currentName: string;
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RenameSheet(props: Props) {
  return (
    <Sheet ignoresBackdropPress onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}

// Holds the text inside the portal, because state outside it reaches the field one render late.
function RenameForm({ currentName, saveName, onClose }: Props) {
  const { t } = useTranslation();
  const { fieldProps, submitName } = useNameField({
    initialName: currentName,
    saveName,
    onSaved: onClose,
  });
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('common.renameItem', { name: currentName })}
      </AppText>
      <TextField {...fieldProps} isInSheet />
      <EqualColumns>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={submitName} />
      </EqualColumns>
    </>
  );
}
