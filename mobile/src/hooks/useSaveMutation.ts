import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Preferences } from '../types/preferences.types';
import { usePreferencesStore } from './useStores';
import { useToast } from './useToast';

/** Runs a write to the phone's database or keychain, and tells the user when it fails. */
export function useSaveMutation<Input, Result>(saveChange: (input: Input) => Promise<Result>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (input: Input) => saveChange(input),
    onError: () => showToast('error', t('errors.saveFailed')),
  });
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  return useSaveMutation(usePreferencesStore((state) => state.updatePreferences)).mutate;
}
