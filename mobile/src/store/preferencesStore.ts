import { createStore, type StoreApi } from 'zustand';
import { selectPreferences, upsertPreferences } from '../database/preferences.repository';
import type { SqlDatabase } from '../platform/storage.types';
import type { Preferences } from '../types/preferences.types';
import { runBestEffort } from '../utils/runBestEffort';

// These select a view. They apply even when they cannot be saved, so that a full disk cannot lock
// the user in the large pad or out of the trackpad.
const VIEW_PREFERENCE_NAMES = [
  'controllerMode',
  'largePad',
  'padLayout',
  'gameOrder',
  'dismissedNoticeIds',
];
const MAX_DISMISSED_NOTICE_COUNT = 100;

export interface PreferencesState extends Preferences {
  /** Rejects, and applies nothing, when a setting in `changes` cannot be saved. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  dismissNotice: (noticeId: string) => void;
}

export async function createPreferencesStore(
  database: SqlDatabase,
): Promise<StoreApi<PreferencesState>> {
  const preferences = await selectPreferences(database);
  return createStore<PreferencesState>((set, get) => ({
    ...preferences,
    async updatePreferences(changes) {
      const isViewChange = Object.keys(changes).every((name) =>
        VIEW_PREFERENCE_NAMES.includes(name),
      );
      if (isViewChange) runBestEffort(upsertPreferences(database, changes));
      else await upsertPreferences(database, changes);
      set(changes);
    },
    dismissNotice(noticeId) {
      const noticeIds = [...get().dismissedNoticeIds, noticeId].slice(-MAX_DISMISSED_NOTICE_COUNT);
      void get().updatePreferences({ dismissedNoticeIds: noticeIds });
    },
  }));
}
