import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeTvError } from '../../services/tv/describeTvError';
import { getDefaultTvName } from '../../services/tv/savedTvs';
import type { TvPairingStep, TvPairingTarget } from '../../services/tv/tv.types';
import { colors } from '../../theme';

interface Props {
  target: TvPairingTarget;
  step: TvPairingStep;
  onCancel: () => void;
}

export function TvPairingProgress({ target, step, onCancel }: Props) {
  const { t } = useTranslation();
  const title = t(`tv.pairing.${step.name}.title`);
  const name = getDefaultTvName(target);
  const button = t(target.kind === 'tizen' ? 'tv.pairing.allowButton' : 'tv.pairing.acceptButton');
  useAnnouncement(title);

  if (step.name === 'confirming_other_tv') {
    return <OtherTvWarning target={target} step={step} onCancel={onCancel} />;
  }
  return (
    <>
      <HeroHeading
        graphic={
          <IconTile
            icon={step.name === 'connecting' ? 'wifi' : 'tv'}
            color={colors.violet}
            shape="large"
          />
        }
        title={title}
        message={t(`tv.pairing.${step.name}.message`, { name, ip: target.ip, button })}
      />
      {step.name === 'connecting' && <ActivityIndicator aria-hidden color={colors.brand} />}
      {step.name === 'awaiting_code' && <TvCodeForm submitCode={step.submitCode} />}
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}

interface OtherTvWarningProps extends Props {
  step: Extract<TvPairingStep, { name: 'confirming_other_tv' }>;
}

function OtherTvWarning({ target, step, onCancel }: OtherTvWarningProps) {
  const { t } = useTranslation();
  const { savedName: name, canReplace, submitChoice } = step;
  return (
    <>
      <HeroHeading
        graphic={<IconTile icon="alert-triangle" color={colors.caution} shape="large" />}
        title={t('tv.pairing.confirming_other_tv.title')}
        message={t(canReplace ? 'tv.otherTv.message' : 'tv.otherTv.savedMessage', {
          name,
          ip: target.ip,
        })}
      />
      <Button label={t('tv.otherTv.keepBoth')} onPress={() => submitChoice('keepBoth')} />
      {canReplace && (
        <Button
          label={t('tv.otherTv.replace', { name })}
          variant="dangerTinted"
          onPress={() => submitChoice('replace')}
        />
      )}
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}

interface TvCodeFormProps {
  /** Throws for a typing error, after which the pairing stays open. */
  submitCode: (code: string) => void;
}

function TvCodeForm({ submitCode }: TvCodeFormProps) {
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
