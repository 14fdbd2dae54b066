import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { seedDevice } from '../testing/seedDevice';
import { sendRequest, startTestAgent } from '../testing/startTestAgent';
import { listLaunchedCommands } from '../testing/steamFixtures';

const GAMESCOPE = { processId: 100, name: 'gamescope-wl' };
const PLASMA = { processId: 100, name: 'plasmashell' };
const STEAM = { processId: 150, name: 'steam' };
const GAME = { processId: 200, name: 'reaper', argv: ['reaper', 'SteamLaunch', 'AppId=70', '--'] };
const URL_PATTERN = String.raw`http://127\.0\.0\.1:\d+/[0-9a-f]{32}$`;

async function startAgentWithProcesses(...processes: Parameters<typeof buildProcessFiles>) {
  const clock = { nowMs: Date.parse('2027-01-10T20:00:00Z') };
  const files = { '/usr/bin/steam': '', ...buildProcessFiles(...processes) };
  const host = createTestHost(files, { getTimeMs: () => clock.nowMs });
  const agent = await startTestAgent(host);
  const requestPin = async () => (await sendRequest(agent, 'POST /v1/pairing/pin')).body;
  return { clock, host, agent, requestPin };
}

describe.each([
  ['in Game Mode', GAMESCOPE, 'steam', 'steam://openurl/'],
  ['on the desktop', PLASMA, 'xdg-open', ''],
])('%s', (_session, compositor, program, urlPrefix) => {
  test(`opens the page with ${program}`, async () => {
    const { host, requestPin } = await startAgentWithProcesses(compositor, STEAM);

    expect(await requestPin()).toEqual({ expiresAt: expect.any(String), isShownOnScreen: true });
    expect(listLaunchedCommands(host)).toEqual([
      [program, expect.stringMatching(`^${urlPrefix}${URL_PATTERN}`)],
    ]);
  });

  test.each([
    ['succeeds', () => Promise.resolve({ exitCode: 0, stdout: '', stderr: '' })],
    ['fails', ({ argv }) => Promise.resolve({ exitCode: 1, stdout: '', stderr: argv.join(' ') })],
    ['does not finish', ({ argv }) => Promise.reject(new Error(argv.join(' ')))],
  ])("keeps the page's path out of the log when the command %s", async (_outcome, runProgram) => {
    const { host, requestPin } = await startAgentWithProcesses(compositor, STEAM);
    jest.mocked(host.runProgram).mockImplementation(runProgram);

    await requestPin();

    const logLines = jest.mocked(host.writeLogLine).mock.calls.map(([line]) => line);
    expect(logLines.at(-1)).toContain('[redacted]');
    expect(logLines.join()).not.toMatch(/[0-9a-f]{32}/);
  });
});

test.each([
  ['over a running game', [GAMESCOPE, STEAM, GAME], 'game_running'],
  ['without a display session', [], 'no_session'],
])('opens nothing %s', async (_condition, processes, notShownReason) => {
  const { host, requestPin } = await startAgentWithProcesses(...processes);

  expect(await requestPin()).toMatchObject({ isShownOnScreen: false, notShownReason });
  expect(listLaunchedCommands(host)).toEqual([]);
});

describe('with a guest', () => {
  async function startAgentWithGuest() {
    const clock = { nowMs: 0 };
    const host = createTestHost(buildProcessFiles(PLASMA), {
      getMonotonicTimeMs: () => clock.nowMs,
    });
    const token = await seedDevice(host, 'Guest phone', 'guest');
    return { clock, host, token, agent: await startTestAgent(host) };
  }

  test('opens nothing', async () => {
    const { host, agent } = await startAgentWithGuest();

    const { body } = await sendRequest(agent, 'POST /v1/pairing/pin');

    expect(body).toMatchObject({ isShownOnScreen: false, notShownReason: 'guest_present' });
    expect(listLaunchedCommands(host)).toEqual([]);
  });

  test.each([
    [false, 14],
    [true, 15],
  ])(
    'reports isShownOnScreen=%s %i minutes after the guest has left',
    async (isShownOnScreen, minutes) => {
      const { clock, token, agent } = await startAgentWithGuest();
      await sendRequest(agent, 'DELETE /v1/pairing', { token });

      clock.nowMs += minutes * 60_000;

      const { body } = await sendRequest(agent, 'POST /v1/pairing/pin');
      expect(body).toMatchObject({ isShownOnScreen });
    },
  );
});

test.each([
  [18_500, 1, 42],
  [59_999, 1, 1],
  [60_000, 2, undefined],
])(
  'with a second request after %i ms, opens %i in total',
  async (elapsedMs, expectedCount, retryAfterS) => {
    const { clock, host, requestPin } = await startAgentWithProcesses(PLASMA);
    await requestPin();

    clock.nowMs += elapsedMs;

    expect(await requestPin()).toEqual({
      expiresAt: expect.any(String),
      isShownOnScreen: true,
      retryAfterS,
    });
    expect(listLaunchedCommands(host)).toHaveLength(expectedCount);
  },
);

test('opens one page for simultaneous requests', async () => {
  const { host, requestPin } = await startAgentWithProcesses(PLASMA);

  await Promise.all([requestPin(), requestPin(), requestPin()]);

  expect(listLaunchedCommands(host)).toHaveLength(1);
});

test('reports a newer PIN as not shown within the minute', async () => {
  const { agent, requestPin } = await startAgentWithProcesses(PLASMA);
  await requestPin();

  await agent.openPairing();

  expect(await requestPin()).toMatchObject({ isShownOnScreen: false, retryAfterS: 60 });
});

test('reports the PIN as not shown when the browser does not start', async () => {
  const { host, requestPin } = await startAgentWithProcesses(PLASMA);
  jest.mocked(host.runProgram).mockResolvedValue({ exitCode: 1, stdout: '', stderr: 'failed' });

  expect(await requestPin()).toMatchObject({
    isShownOnScreen: false,
    notShownReason: 'launch_failed',
  });
});
