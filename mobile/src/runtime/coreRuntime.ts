import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import { migrateDatabase } from '../database/migrateDatabase';
import type { PlatformServices } from '../platform/platform.types';
import type { SqlDatabase } from '../platform/storage.types';
import { createBoxesStore, type BoxesState } from '../store/boxesStore';
import { createPhoneStore, type PhoneState } from '../store/phoneStore';
import { createPreferencesStore, type PreferencesState } from '../store/preferencesStore';
import { createTelemetryStore, type TelemetryState } from '../store/telemetryStore';
import { createToastStore, type ToastState } from '../store/toastStore';
import { createBoxPoller, type BoxPoller } from './boxPoller';

/** The stores and services that every feature builds on. */
export interface CoreRuntime {
  platform: PlatformServices;
  database: SqlDatabase;
  /** The key of every query about a box starts with the box's id. */
  queryClient: QueryClient;
  boxesStore: StoreApi<BoxesState>;
  telemetryStore: StoreApi<TelemetryState>;
  preferencesStore: StoreApi<PreferencesState>;
  phoneStore: StoreApi<PhoneState>;
  toastStore: StoreApi<ToastState>;
  pollBox: BoxPoller;
}

// With the library's defaults, retries would delay "revoked", and a Power off that was tapped
// offline would be sent when Wi-Fi returns.
const REQUEST_DEFAULTS = { retry: false, networkMode: 'always' } as const;

export async function createCoreRuntime(platform: PlatformServices): Promise<CoreRuntime> {
  const database = await platform.openDatabase();
  await migrateDatabase(database);
  const queryClient = new QueryClient({
    defaultOptions: { queries: REQUEST_DEFAULTS, mutations: REQUEST_DEFAULTS },
  });
  const phoneStore = createPhoneStore();
  const telemetryStore = createTelemetryStore(database);
  const boxesStore = await createBoxesStore({ platform, database, queryClient, telemetryStore });
  return {
    platform,
    database,
    queryClient,
    boxesStore,
    telemetryStore,
    preferencesStore: await createPreferencesStore(database),
    phoneStore,
    toastStore: createToastStore(),
    pollBox: createBoxPoller({ platform, boxesStore, phoneStore, telemetryStore }),
  };
}
