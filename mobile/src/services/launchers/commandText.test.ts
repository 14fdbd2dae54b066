import { listReadyLaunchers } from './commandText';

const KODI = { label: 'Kodi', command: 'flatpak run tv.kodi.Kodi' };
const RETROARCH = { label: 'RetroArch', command: 'retroarch' };

test('omits a command that is saved with another label and quoting', () => {
  const savedLauncher = { label: 'Films', command: 'flatpak  run "tv.kodi.Kodi"' };

  expect(listReadyLaunchers([KODI, RETROARCH], [savedLauncher])).toEqual([RETROARCH]);
});
