import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands, stubPrograms } from '../testing/stubPrograms';
import { formatUnitBlock } from '../testing/unitBlock';
import { restartAudio } from './restartAudio';

const REQUESTER = { id: 'phone-1', name: 'Test phone' };

function createAudioHost({ pulseUnit = {}, volume = 'Volume: 0.45\n' } = {}) {
  const host = createTestHost();
  const show = [{}, pulseUnit, {}].map((fields) => formatUnitBlock(fields)).join('\n');
  stubPrograms(host, { show, 'get-volume': volume });
  return host;
}

afterEach(() => jest.useRealTimers());

test('resets the start limit of the installed units, and then restarts them', async () => {
  const host = createAudioHost({ pulseUnit: { LoadState: 'not-found', ActiveState: 'inactive' } });

  expect(await restartAudio(host, REQUESTER)).toBe('completed');
  expect(listExecutedCommands(host).slice(1, 3)).toEqual([
    ['systemctl', '--user', 'reset-failed', '--', 'pipewire.service', 'wireplumber.service'],
    ['systemctl', '--user', 'restart', '--', 'pipewire.service', 'wireplumber.service'],
  ]);
});

test.each([
  ['no output becomes active', { volume: '' }],
  ['a unit fails again', { pulseUnit: { ActiveState: 'failed' } }],
])('fails when %s', async (_description, options) => {
  jest.useFakeTimers();

  const result = restartAudio(createAudioHost(options), REQUESTER).catch((error) => error);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(await result).toMatchObject({ errorCode: 'command_failed' });
});
