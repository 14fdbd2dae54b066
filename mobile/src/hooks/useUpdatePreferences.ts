import type { Preferences } from '../types/preferences.types';
import { useSaveMutation } from './useSaveMutation';
import { usePreferencesStore } from './useStores';

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  return useSaveMutation(usePreferencesStore((state) => state.updatePreferences)).mutate;
}
