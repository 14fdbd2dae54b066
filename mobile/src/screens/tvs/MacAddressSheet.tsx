import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { parseTypedMacAddress } from '../../services/tv/tvAddresses';

interface Props {
  macAddress: string | undefined;
  /** Receives an empty list for a cleared field. */
  saveMacAddresses: (macAddresses: string[]) => Promise<void>;
  onClose: () => void;
}

export function MacAddressSheet(props: Props) {
  return (
    <Sheet ignoresBackdropPress onClose={props.onClose}>
      <MacAddressForm {...props} />
    </Sheet>
  );
}

// Holds the text inside the portal, because state outside it reaches the field one render late.
function MacAddressForm({ macAddress = '', saveMacAddresses, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(macAddress);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate } = useMutation({
    mutationFn: (macAddresses: string[]) => saveMacAddresses(macAddresses),
    onSuccess: onClose,
    onError: () => setErrorMessage(t('errors.saveFailed')),
  });

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitForm() {
    const typedAddress = parseTypedMacAddress(text);
    if (typedAddress) mutate([typedAddress]);
    else if (text.trim() === '') mutate([]);
    else setErrorMessage(t('tv.macAddress.invalid'));
  }

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('tv.macAddress.title')}
      </AppText>
      <AppText variant="secondary">{t('tv.macAddress.hint')}</AppText>
      <TextField
        label={t('tv.macAddress.label')}
        placeholder={t('tv.macAddress.placeholder')}
        errorMessage={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitForm}
        enterKeyHint="done"
        isVerbatim
        isInSheet
      />
      <EqualColumns>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={submitForm} />
      </EqualColumns>
    </>
  );
}
