import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess: () => showToast('success', t('common.copied')),
    onError: showErrorToast,
  }).mutate;
}
