import { MAX_INPUT_TEXT_LENGTH, type ChannelErrorEvent, type SpecialKey } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { InputChannel } from '../../services/input/inputChannel';
import { describeError } from '../../services/agent/describeError';
import { useAppRuntime } from '../../hooks/useAppRuntime';

function describeInputError({ errorCode, characters = [] }: ChannelErrorEvent): string {
  if (errorCode === 'untypable_character') {
    return t('controller.keyboard.untypable', { characters: characters.join(' ') });
  }
  return errorCode === 'rate_limited' ? t('controller.keyboard.busy') : t(`errors.${errorCode}`);
}

/** The keyboard sheet's text. It stays in the field unless the box takes it. */
export function useKeyboardDraft(channel: InputChannel) {
  const draftStore = useAppRuntime().keyboardDraftStore;
  const { text } = useStore(draftStore);
  const [errorMessage, setErrorMessage] = useState<string>();
  const sentTextRef = useRef('');

  useEffect(() => {
    return channel.statusStore.subscribe(({ inputError }, previousStatus) => {
      if (!inputError || inputError === previousStatus.inputError) return;
      setErrorMessage(describeInputError(inputError));
      // Any other error means that none of the text was typed.
      if (inputError.errorCode === 'untypable_character') return;
      draftStore.setState((draft) => ({ text: sentTextRef.current + draft.text }));
      sentTextRef.current = '';
    });
  }, [channel, draftStore]);

  function changeText(nextText: string) {
    draftStore.setState({ text: nextText });
    setErrorMessage(undefined);
  }

  /** Returns whether the field is now empty. */
  function sendText(): boolean {
    if (text === '') return true;
    const result = channel.typeText(text);
    if (result !== 'sent') {
      setErrorMessage(t(`controller.keyboard.${result}`, { maxLength: MAX_INPUT_TEXT_LENGTH }));
      return false;
    }
    sentTextRef.current = text;
    changeText('');
    return true;
  }

  function pressKey(key: SpecialKey) {
    // Enter and Tab leave the box's text field, so the text must arrive first.
    const leavesField = key === 'Enter' || key === 'Tab';
    if (!leavesField || sendText()) channel.pressKey(key);
  }

  const paste = useMutation({
    mutationFn: () => getStringAsync(),
    onSuccess(pastedText) {
      if (pastedText === '') setErrorMessage(t('controller.keyboard.emptyClipboard'));
      else changeText(text + pastedText);
    },
    onError: (error) => setErrorMessage(describeError(error)),
  });

  return { text, errorMessage, changeText, sendText, pressKey, pasteText: () => paste.mutate() };
}
