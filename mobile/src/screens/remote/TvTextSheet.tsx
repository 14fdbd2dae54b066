import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { describeTvError } from '../../services/tv/describeTvError';
import type { Tv, TvClient } from '../../services/tv/tv.types';

const MAX_TEXT_LENGTH = 500;

interface Props {
  tv: Tv;
  client: TvClient;
  onClose: () => void;
}

export function TvTextSheet(props: Props) {
  return (
    <Sheet ignoresBackdropPress onClose={props.onClose}>
      <TvTextForm {...props} />
    </Sheet>
  );
}

function TvTextForm({ tv, client, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { mutate, error, isPending } = useMutation({ mutationFn: () => client.sendText(text) });
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = text.trim() !== '' && !isTooLong;

  function sendText() {
    if (canSend && !isPending) mutate(undefined, { onSuccess: onClose });
  }

  function getErrorMessage(): string | undefined {
    if (isTooLong) return t('remote.text.tooLong', { maxLength: MAX_TEXT_LENGTH });
    return error ? describeTvError(error, tv.kind) : undefined;
  }

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('remote.text.title', { name: tv.name })}
      </AppText>
      <TextField
        isInSheet
        autoFocus
        autoCapitalize="none"
        returnKeyType="send"
        label={t('remote.text.label')}
        hint={t('remote.text.hint')}
        errorMessage={getErrorMessage()}
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendText}
      />
      <EqualColumns>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button
          label={t('remote.text.send')}
          isDisabled={!canSend}
          isLoading={isPending}
          onPress={sendText}
        />
      </EqualColumns>
    </>
  );
}
