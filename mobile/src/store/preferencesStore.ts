import { createStore, type StoreApi } from 'zustand';
import { selectPreferences, upsertPreferences } from '../database/preferences.repository';
import type { SqlDatabase } from '../platform/storage.types';
import type { Preferences } from '../types/preferences.types';

export interface PreferencesState extends Preferences {
  /** Applies `changes` at once. Rejects when they could not be saved. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export async function createPreferencesStore(
  database: SqlDatabase,
): Promise<StoreApi<PreferencesState>> {
  const preferences = await selectPreferences(database);
  return createStore<PreferencesState>((set) => ({
    ...preferences,
    updatePreferences(changes) {
      set(changes);
      return upsertPreferences(database, changes);
    },
  }));
}
