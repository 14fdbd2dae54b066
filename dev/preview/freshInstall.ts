import type { PhoneConditions } from '../phone/phoneConditions';

const STORAGE_KEY = 'installedAtMs';

/** Erases the preview's database and keychain and restarts it, once for each "Fresh install". */
export function applyFreshInstall({ installedAtMs }: PhoneConditions): void {
  if (installedAtMs <= Number(localStorage.getItem(STORAGE_KEY))) return;
  // The running app can still write until the page unloads.
  addEventListener('pagehide', () => {
    localStorage.clear();
    localStorage.setItem(STORAGE_KEY, String(installedAtMs));
  });
  location.reload();
}
