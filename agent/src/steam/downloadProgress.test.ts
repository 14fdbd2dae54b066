import { formatLogLine } from '../testing/steamFiles';
import { buildManifestFile, createSteamHost, STEAM_ROOT } from '../testing/steamFixtures';
import { SteamLibrary } from './steamLibrary';

const CURRENT_TIME_MS = Date.parse('2027-01-09T21:00:00Z');
const STARTED = 'AppID 20 update started : download 1000000000/8000000000, store 0/0';
const RATE_10_MB = 'Current download rate: 80.000 Mbps';

/** Each line is `[ageS, message]`. The manifest reports no progress, as Steam often leaves it. */
async function readDownload(lines, StateFlags = 1026) {
  const files = {
    ...buildManifestFile(20, 'Beta', { StateFlags, BytesToDownload: 8e9, BytesDownloaded: 0 }),
    [`${STEAM_ROOT}/steamapps/downloading/20/content.pak`]: '',
    [`${STEAM_ROOT}/logs/content_log.txt`]: lines
      .map(([ageS, message]) => formatLogLine(message, CURRENT_TIME_MS - ageS * 1000))
      .join(''),
  };
  const host = createSteamHost(files, { getTimeMs: () => CURRENT_TIME_MS });
  return (await new SteamLibrary(host).readDownloads())[0];
}

test('estimates the progress and the remaining time from the logged rates', async () => {
  const download = await readDownload([
    [130, STARTED],
    [70, 'Current download rate: 40.000 Mbps'],
    [10, RATE_10_MB],
  ]);

  expect(download).toMatchObject({ downloadedBytes: 2e9, bytesPerSecond: 1e7, remainingS: 600 });
});

test('never estimates more than the total size', async () => {
  const download = await readDownload([
    [70, STARTED],
    [10, 'Current download rate: 2000.000 Mbps'],
  ]);

  expect(download).toMatchObject({ downloadedBytes: 8e9, remainingS: 0 });
});

test.each([
  [
    'no rate is logged yet',
    [
      [70, RATE_10_MB],
      [10, STARTED],
    ],
  ],
  [
    'the last rate is outdated',
    [
      [300, STARTED],
      [200, RATE_10_MB],
    ],
  ],
  [
    'the rate is zero',
    [
      [70, STARTED],
      [10, 'Current download rate: 0.000 Mbps'],
    ],
  ],
  [
    'the transfer has stopped',
    [
      [70, STARTED],
      [10, RATE_10_MB],
      [5, 'AppID 20 App update changed : None'],
    ],
  ],
  [
    'another app is downloading',
    [
      [70, STARTED.replace('20', '30')],
      [10, RATE_10_MB],
    ],
  ],
])('reports no speed when %s', async (_description, lines) => {
  expect(await readDownload(lines)).not.toHaveProperty('bytesPerSecond');
});

test('reports no speed for a paused download', async () => {
  const download = await readDownload(
    [
      [70, STARTED],
      [10, RATE_10_MB],
    ],
    1538,
  );

  expect(download).not.toHaveProperty('bytesPerSecond');
});
