import { formatLogLine } from '../testing/steamFiles';
import { buildManifestFile, createSteamHost, STEAM_ROOT } from '../testing/steamFixtures';
import { SteamLibrary } from './steamLibrary';

type LogLine = [ageS: number, message: string];

const CURRENT_TIME_MS = Date.parse('2027-01-09T21:00:00Z');
const STARTED = 'AppID 20 update started : download 1000000000/8000000000, store 0/0';
const OTHER_APP_STARTED = 'AppID 30 update started : download 0/5000000000, store 0/0';
const RATE_10_MB = 'Current download rate: 80.000 Mbps';
const SHADER_RUNNING = 'AppID 20 Shader update changed : Running Update,Downloading,Staging,';
const PREPARING = 'AppID 20 App update changed : Running Update,Reconfiguring,';
const STOPPED = [
  'AppID 20 App update changed : Running Update,Downloading,Staging,Stopping,',
  'AppID 20 App update changed : None',
];
const PAUSED = ['AppID 20 update canceled : Disabled (Suspended)', ...STOPPED];
const PREEMPTED = ['AppID 20 update canceled : Shader Priority (Suspended)', ...STOPPED];

/** The manifest reports a started update and no progress, as Steam leaves it in every state. */
async function readDownload(lines: LogLine[], StateFlags = 1026) {
  const files = {
    ...buildManifestFile(20, 'Beta', { StateFlags, BytesToDownload: 8e9, BytesDownloaded: 0 }),
    [`${STEAM_ROOT}/steamapps/downloading/20/content.pak`]: '',
    [`${STEAM_ROOT}/logs/content_log.txt`]: lines
      .map(([ageS, message]) => formatLogLine(`${message}\r`, CURRENT_TIME_MS - ageS * 1000))
      .join(''),
  };
  const host = createSteamHost(files, { getTimeMs: () => CURRENT_TIME_MS });
  return (await new SteamLibrary(host).readDownloads())[0];
}

/** The transfer started 70 s ago, and Steam logged `messages` 10 s ago. */
function readDownloadAfter(messages: string[], StateFlags?: number) {
  const lines = messages.map((message): LogLine => [10, message]);
  return readDownload([[70, STARTED], ...lines], StateFlags);
}

test('estimates the progress and the remaining time from the logged rates', async () => {
  const download = await readDownload([
    [130, STARTED],
    [70, 'Current download rate: 40.000 Mbps'],
    [10, RATE_10_MB],
  ]);

  expect(download).toMatchObject({ downloadedBytes: 2e9, bytesPerSecond: 1e7, remainingS: 600 });
});

test('reads the rate that Steam logs while it adds connections', async () => {
  const download = await readDownloadAfter([
    'Increasing target number of download connections to 9 (rate was 0.000, now 36.000)',
  ]);

  expect(download).toMatchObject({ bytesPerSecond: 4.5e6 });
});

test('never estimates more than the total size', async () => {
  const download = await readDownloadAfter(['Current download rate: 2000.000 Mbps']);

  expect(download).toMatchObject({ downloadedBytes: 8e9, remainingS: 0 });
});

test("reports the speed of a shader cache's transfer, but not its bytes as the game's", async () => {
  expect(await readDownloadAfter([SHADER_RUNNING, RATE_10_MB])).toEqual({
    appId: 20,
    name: 'Beta',
    state: 'downloading',
    downloadedBytes: 0,
    totalBytes: 8e9,
    bytesPerSecond: 1e7,
  });
});

test.each([
  ['paused', 'the user has paused it', PAUSED],
  ['downloading', 'it resumes', [...PAUSED, PREPARING]],
  ['queued', 'Steam has suspended it', PREEMPTED],
  ['queued', 'another app is downloading', [OTHER_APP_STARTED]],
  ['queued', 'its shader cache is complete', ['AppID 20 Shader update changed : None']],
  ['queued', 'Steam has restarted', ['Client version: 1793740892']],
])('reports a download as %s when %s', async (state, _description, messages) => {
  expect(await readDownloadAfter(messages)).toMatchObject({ state });
});

test("uses the manifest's state when the log has no transfer", async () => {
  expect(await readDownload([[10, RATE_10_MB]])).toMatchObject({ state: 'downloading' });
});

test.each([
  ['the rate predates the transfer', [RATE_10_MB, STARTED]],
  ['the rate is zero', ['Current download rate: 0.000 Mbps']],
  ['the transfer has stopped', [RATE_10_MB, ...STOPPED]],
  ['another app is downloading', [OTHER_APP_STARTED, RATE_10_MB]],
])('reports no speed when %s', async (_description, messages) => {
  expect(await readDownloadAfter(messages)).not.toHaveProperty('bytesPerSecond');
});

test('reports no speed when the last rate is outdated', async () => {
  const download = await readDownload([
    [300, STARTED],
    [200, RATE_10_MB],
  ]);

  expect(download).not.toHaveProperty('bytesPerSecond');
});

test('reports no speed when the manifest has the paused flag', async () => {
  expect(await readDownloadAfter([RATE_10_MB], 1538)).not.toHaveProperty('bytesPerSecond');
});
