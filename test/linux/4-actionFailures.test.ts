import { runPowerAction } from '@armrest/mobile/src/services/actions/powerAction';
import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { fetchDisplayStatus } from '@armrest/mobile/src/services/agent/api/display.api';
import { fetchLogPage } from '@armrest/mobile/src/services/agent/api/logs.api';
import { ensureSetup, pairPhone } from './guest/guestAgent';
import { runCheckedInGuest } from './guest/guestShell';
import { waitForSuccess } from './guest/retry';

const ERROR_PRIORITY = 3;

let client: AgentClient;

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
});

afterAll(() => client.closeConnections());

describe('while a program holds an inhibitor lock', () => {
  beforeAll(async () => {
    await runCheckedInGuest(
      'root',
      'systemd-run --unit=backup systemd-inhibit --what=sleep:shutdown --who=Backup --why="Copying saves" sleep infinity',
    );
    await waitForSuccess(() => runCheckedInGuest('root', 'systemd-inhibit --list | grep Backup'));
  });

  afterAll(() => runCheckedInGuest('root', 'systemctl stop backup'));

  test.each(['suspend', 'power-off'] as const)(
    '%s fails and names that program',
    async (actionId) => {
      await waitForSuccess(() =>
        expect(
          runPowerAction(client, actionId, new AbortController().signal),
        ).rejects.toMatchObject({
          errorCode: 'command_failed',
          inhibitors: [{ name: 'Backup', reason: 'Copying saves' }],
        }),
      );
    },
  );

  test("a failed reboot's cause is in the agent's journal at error priority", async () => {
    const query = { unit: 'user/armrest-agent.service', cursor: null, maxPriority: ERROR_PRIORITY };

    await expect(runPowerAction(client, 'reboot', new AbortController().signal)).rejects.toThrow();

    await waitForSuccess(async () => {
      expect((await fetchLogPage(client, query)).lines).toContainEqual(
        expect.objectContaining({
          priority: ERROR_PRIORITY,
          message: expect.stringMatching(/^Operation failed: .*actionId=reboot.*Backup/),
        }),
      );
    });
  });
});

describe('with a target that upholds a failing steam-launcher.service, as on SteamOS', () => {
  const UNIT_DIRECTORY = '$XDG_RUNTIME_DIR/systemd/user';

  beforeAll(() =>
    runCheckedInGuest(
      'deck',
      `mkdir -p ${UNIT_DIRECTORY} && cd ${UNIT_DIRECTORY} &&
       printf '[Service]\\nExecStart=sh -c "sleep 3; exit 139"\\n' > steam-launcher.service &&
       printf '[Unit]\\nUpholds=steam-launcher.service\\n' > steam-session.target &&
       systemctl --user daemon-reload && systemctl --user start steam-session.target`,
    ),
  );

  afterAll(() =>
    runCheckedInGuest(
      'deck',
      `systemctl --user stop steam-session.target steam-launcher.service &&
       rm ${UNIT_DIRECTORY}/steam-* && systemctl --user daemon-reload && systemctl --user reset-failed`,
    ),
  );

  test('the display status reports a crash loop of Steam', async () => {
    await waitForSuccess(async () => {
      expect((await fetchDisplayStatus(client)).steam).toEqual({
        state: 'crash_looping',
        unit: 'user/steam-launcher.service',
      });
    });
  });
});
