import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../../hooks/useToast';
import { DraftField } from './DraftField';
import { KEY_GAP_PT, KeyCap } from './KeyCap';
import { useAvailableKeys, useKeyboardDraft, useRemoteKeyboard } from './useRemoteKeyboard';

interface Props {
  onFocus: () => void;
}

export function DraftRow({ onFocus }: Props) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const keyboard = useRemoteKeyboard();
  const isEmpty = useKeyboardDraft((draft) => draft.text === '');
  const isSending = useKeyboardDraft((draft) => draft.isSending);
  const isDisconnected = useAvailableKeys() === 'none';

  const paste = useMutation({
    // The text is not the mutation's result, which the query cache would retain.
    async mutationFn() {
      const pastedText = await getStringAsync();
      if (pastedText === '') showToast('info', t('controller.keyboard.emptyClipboard'));
      else keyboard.appendText(pastedText);
    },
    onError: (error) => showErrorToast(error),
  });

  return (
    <View style={styles.row}>
      <DraftField onFocus={onFocus} />
      <KeyCap
        label={t('controller.keyboard.paste')}
        icon="clipboard"
        isRepeatable={false}
        onPress={() => paste.mutate()}
      />
      <KeyCap
        label={t('controller.keyboard.send')}
        icon="send"
        isPrimary
        isBusy={isSending}
        isDisabled={isEmpty || isDisconnected}
        onPress={() => keyboard.sendDraft()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: KEY_GAP_PT },
});
