import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, validateName } from '../utils/validateName';
import { useSaveMutation } from './useSaveMutation';

interface NameFieldOptions {
  initialName: string;
  saveName: (name: string) => Promise<void>;
  onSaved: () => void;
}

/** The state of a form that names a box or a TV. `fieldProps` are for its `TextField`. */
export function useNameField({ initialName, saveName, onSaved }: NameFieldOptions) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate } = useSaveMutation(saveName);

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function submitName() {
    const result = validateName(text);
    if (result.isValid) mutate(result.name, { onSuccess: onSaved });
    else setErrorMessage(t(`common.name.${result.reason}`, { maxLength: MAX_NAME_LENGTH }));
  }

  return {
    submitName,
    fieldProps: {
      label: t('common.name.label'),
      value: text,
      errorMessage,
      selectTextOnFocus: true,
      enterKeyHint: 'done',
      onChangeText: changeText,
      onSubmitEditing: submitName,
    } as const,
  };
}
