import { existsSync } from 'node:fs';
import { describeJpeg } from '@armrest/dev/simulatedBox/screen/imageEncoding';
import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { fetchScreenFrame } from '@armrest/mobile/src/services/agent/api/screen.api';
import { SCREEN_CAPTURE_INTERVAL_MS } from '@armrest/shared';
import { startPairedClient } from '../support/agent/startPairedClient';
import { installVirtualClock } from '../support/virtualClock';

const CAPTURE_DIRECTORY = '/run/user/1000/armrest-screen';

async function startBox() {
  installVirtualClock();
  const { client, simulatedBox } = await startPairedClient();
  const { screen, machine, systemd, steam } = simulatedBox;
  return { client, screen, machine, systemd, steam };
}

test('waits until gamescope has written the whole file, and scales it to 960 pixels', async () => {
  const { client, steam } = await startBox();
  steam.startGame(getSimulatedAppId('Ember Ridge'));

  const { jpeg, ageMs } = await fetchScreenFrame(client);

  expect(describeJpeg(jpeg)).toMatchObject({ width: 960, height: 540 });
  expect(ageMs).toBeGreaterThan(0);
});

test("runs Spectacle on the desktop's display", async () => {
  const { client, systemd, machine } = await startBox();
  systemd.setSession('desktop');

  await fetchScreenFrame(client);

  expect(machine.recordedCommands).toContainEqual(
    expect.arrayContaining(['WAYLAND_DISPLAY=wayland-0', 'QT_QPA_PLATFORM=wayland', 'spectacle']),
  );
});

test('each frame is a new capture', async () => {
  const { client, screen } = await startBox();
  const firstFrame = await fetchScreenFrame(client);
  screen.fault = 'black';

  const secondFrame = await fetchScreenFrame(client);

  expect(describeJpeg(firstFrame.jpeg).centerColor).not.toEqual([0, 0, 0]);
  expect(describeJpeg(secondFrame.jpeg).centerColor).toEqual([0, 0, 0]);
});

test('concurrent requests share one capture', async () => {
  const { client, screen } = await startBox();
  await fetchScreenFrame(client);

  await Promise.all([fetchScreenFrame(client), fetchScreenFrame(client), fetchScreenFrame(client)]);

  expect(screen.captureCount).toBe(2);
});

test('a capture starts no sooner than one interval after the previous one', async () => {
  const { client } = await startBox();
  const startTimeMs = performance.now();

  await fetchScreenFrame(client);
  await fetchScreenFrame(client);

  expect(performance.now() - startTimeMs).toBeGreaterThanOrEqual(SCREEN_CAPTURE_INTERVAL_MS);
});

test('deletes its frame, and one that a killed agent left', async () => {
  const { client, machine } = await startBox();
  machine.writeFile(`${CAPTURE_DIRECTORY}/earlier/frame.png`, 'frame');

  await fetchScreenFrame(client);

  expect(existsSync(machine.resolvePath(CAPTURE_DIRECTORY))).toBe(false);
});

test.each(['game', 'desktop'] as const)(
  'fails when the %s session writes no file, and then recovers',
  async (session) => {
    const { client, screen, systemd } = await startBox();
    systemd.setSession(session);
    screen.fault = 'no_file';

    await expect(fetchScreenFrame(client)).rejects.toMatchObject({ errorCode: 'command_failed' });
    screen.fault = 'none';

    expect(describeJpeg((await fetchScreenFrame(client)).jpeg).width).toBe(960);
  },
);

test('reports that no display session runs', async () => {
  const { client, systemd } = await startBox();
  systemd.setSession('unknown');

  await expect(fetchScreenFrame(client)).rejects.toMatchObject({ errorCode: 'not_found' });
});

test('reports GNOME as unsupported', async () => {
  const { client, systemd, machine } = await startBox();
  systemd.setSession('unknown');
  machine.startProcess({ argv: ['/usr/bin/gnome-shell'] });

  await expect(fetchScreenFrame(client)).rejects.toMatchObject({ errorCode: 'unsupported' });
});

test('reports a missing capture program as unsupported', async () => {
  const { client, screen } = await startBox();
  screen.setProgramsInstalled(false);

  await expect(fetchScreenFrame(client)).rejects.toMatchObject({ errorCode: 'unsupported' });
});
