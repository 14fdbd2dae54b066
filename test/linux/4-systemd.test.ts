import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { runAction } from '@armrest/mobile/src/services/agent/api/actions.api';
import { quitLauncher, runLauncher } from '@armrest/mobile/src/services/agent/api/launchers.api';
import { fetchLogPage } from '@armrest/mobile/src/services/agent/api/logs.api';
import { fetchServices } from '@armrest/mobile/src/services/agent/api/services.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import {
  ensureSetup,
  pairPhone,
  readInputState,
  restartAgent,
  waitForAgent,
} from './guest/guestAgent';
import { INSTALLED_AGENT, runCheckedInGuest } from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';

let client: AgentClient;

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
});

afterAll(() => client.closeConnections());

describe('units', () => {
  test.each([
    ['start', { activeState: 'active', subState: 'running' }],
    ['stop', { activeState: 'inactive', subState: 'dead' }],
    ['kill --signal=KILL', { activeState: 'failed', subState: 'failed' }],
  ])('telemetry follows "systemctl %s"', async (request, expectedState) => {
    const unit = 'system/test-daemon.service';
    await runCheckedInGuest(
      'root',
      `systemctl start test-daemon && systemctl ${request} test-daemon`,
    );

    await waitForSuccess(async () => {
      const { services } = await fetchTelemetry(client, [unit]);
      expect(services).toEqual([{ unit, ...expectedState }]);
    });
  });

  test('the list offers the display manager by its real name, and the agent', async () => {
    const services = await retryOnTimeout(() => fetchServices(client));

    const defaultServices = services.filter(({ isWatchedByDefault }) => isWatchedByDefault);
    expect(defaultServices.map(({ unit }) => unit).sort()).toEqual([
      'system/test-display-manager.service',
      'user/armrest-agent.service',
    ]);
  });
});

describe('journal', () => {
  /** Resolves to the messages of each page, from the newest page to the oldest. */
  async function fetchPages(unit: string, cursor: string | null = null): Promise<string[][]> {
    const { lines, nextCursor } = await retryOnTimeout(() =>
      fetchLogPage(client, { unit, cursor }),
    );
    const olderPages = nextCursor === null ? [] : await fetchPages(unit, nextCursor);
    return [lines.map(({ message }) => message), ...olderPages];
  }

  /** The unit keeps running, since journald cannot attribute the output of an exited process. */
  async function logNumbers(first: number, last: number): Promise<void> {
    await runCheckedInGuest(
      'root',
      `systemd-run --unit=counter sh -c 'seq ${first} ${last}; exec sleep infinity'`,
    );
    await waitForSuccess(() =>
      runCheckedInGuest('root', `journalctl --unit=counter --grep='^${last}$'`),
    );
    await runCheckedInGuest('root', 'systemctl stop counter');
  }

  test('900 lines page with no gap or duplicate, across a rotation', async () => {
    await logNumbers(1, 450);
    await runCheckedInGuest('root', 'journalctl --rotate');
    await logNumbers(451, 900);

    const pages = await fetchPages('system/counter.service');

    const numbers = pages.flat().map(Number).filter(Number.isInteger);
    expect(numbers).toEqual(Array.from({ length: 900 }, (_, index) => 900 - index));
    expect(pages).toHaveLength(5);
  });

  test("a user unit's log is readable", async () => {
    const pages = await fetchPages('user/armrest-agent.service');

    expect(pages.flat()).toContainEqual(expect.stringMatching(/^Listening: /));
  });
});

describe('Restart display session', () => {
  async function countDisplayManagerStarts(): Promise<number> {
    const command = 'journalctl --unit=test-display-manager --output=cat | grep --count ^Started';
    return Number(await runCheckedInGuest('root', `journalctl --sync && ${command}`));
  }

  test('restarts the display manager once', async () => {
    const startCount = await countDisplayManagerStarts();
    await waitForAgent(client);

    expect(await runAction(client, 'restart-display-session')).toBe('completed');

    expect(await countDisplayManagerStarts()).toBe(startCount + 1);
  });

  test('uinput stays accessible after logind gave the seat to a new session', async () => {
    const readSession = () =>
      runCheckedInGuest('root', 'loginctl show-seat --property=ActiveSession --value seat0');
    const previousSession = Number(await readSession());

    await runCheckedInGuest('root', 'systemctl restart display-manager');
    await waitForSuccess(async () =>
      expect(Number(await readSession())).toBeGreaterThan(previousSession),
    );

    expect(await readInputState(client)).toBe('connected');
  });
});

describe('a launcher', () => {
  async function startLauncher(command: string): Promise<void> {
    await runCheckedInGuest('deck', `${INSTALLED_AGENT} allow ${command}`);
    await waitForAgent(client);
    await runLauncher(client, command);
  }

  function findProcessId(commandLine: string): Promise<string> {
    return runCheckedInGuest('deck', `pgrep --full '^[a-z/]*${commandLine}$'`);
  }

  async function listRunningCommands() {
    const { runningPrograms = [] } = await retryOnTimeout(() => fetchTelemetry(client, []));
    return runningPrograms.map(({ launcherCommand }) => launcherCommand);
  }

  test('is reported as running while its forked child runs', async () => {
    await startLauncher('setsid --fork sleep 43200');

    await waitForSuccess(() => findProcessId('sleep 43200'));

    expect(await listRunningCommands()).toContain('setsid --fork sleep 43200');
  });

  test('ends its forked child when it is quit', async () => {
    await startLauncher('setsid --fork sleep 21600');
    await waitForSuccess(() => findProcessId('sleep 21600'));

    await quitLauncher(client, 'setsid --fork sleep 21600');

    await expect(findProcessId('sleep 21600')).rejects.toThrow();
    expect(await listRunningCommands()).not.toContain('setsid --fork sleep 21600');
  });

  test('receives the variables that precede its program', async () => {
    await startLauncher('MANGOHUD=1 sleep 10800');

    const processId = await waitForSuccess(() => findProcessId('sleep 10800'));

    expect(await runCheckedInGuest('deck', `cat /proc/${processId}/environ`)).toContain(
      'MANGOHUD=1',
    );
  });

  test('outlives an agent restart', async () => {
    await startLauncher('sleep 86400');
    const processId = await waitForSuccess(() => findProcessId('sleep 86400'));

    await restartAgent();

    expect(await findProcessId('sleep 86400')).toBe(processId);
    expect(await listRunningCommands()).toContain('sleep 86400');
  });
});
