import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { describeTvError } from '../../services/tv/describeTvError';

interface Props {
  /** Throws for a typing error, after which the pairing stays open. */
  submitCode: (code: string) => void;
}

export function TvCodeForm({ submitCode }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function changeCode(text: string) {
    setCode(text);
    setErrorMessage(undefined);
  }

  function submitForm() {
    if (isSubmitted) return;
    try {
      submitCode(code);
      setIsSubmitted(true);
    } catch (error) {
      setErrorMessage(describeTvError(error, 'googletv'));
    }
  }

  return (
    <>
      <TextField
        label={t('tv.pairing.codeLabel')}
        errorMessage={errorMessage}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
        autoCapitalize="characters"
        autoFocus
        enterKeyHint="go"
        isVerbatim
        style={styles.code}
      />
      <Button label={t('tv.pairing.submit')} isLoading={isSubmitted} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 25, letterSpacing: 8, textAlign: 'center' },
});
