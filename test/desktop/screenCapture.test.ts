import { readdirSync } from 'node:fs';
import { describeJpeg } from '@armrest/dev/simulatedBox/screen/imageEncoding';
import { fetchScreenFrame } from '@armrest/mobile/src/services/agent/api/screen.api';
import { RELEASE_PATH, spawnAgent } from '../support/agent/compiledAgent';
import { createLoopbackNetwork, pairClient } from '../support/agent/pairClient';
import { registerCleanup } from '../support/cleanup';
import { startKdeSession } from './kdeSession';

async function startDesktopBox() {
  const session = await startKdeSession();
  session.showWallpaper('#c82828');
  const agent = await spawnAgent(RELEASE_PATH, session.homeDirectory);
  registerCleanup(agent.stopAgent);
  const { client } = await pairClient(createLoopbackNetwork(agent.port), await agent.openPairing());
  registerCleanup(client.closeConnections);
  return { ...session, client };
}

/** JPEG compression changes a channel by up to 5. */
function matchColor(...channels: number[]): unknown[] {
  return channels.map((value): unknown => expect.closeTo(value, -1));
}

test('each frame is a 960-pixel JPEG of what KWin draws', async () => {
  const { client, showWallpaper } = await startDesktopBox();

  const firstFrame = describeJpeg((await fetchScreenFrame(client)).jpeg);
  showWallpaper('#2828c8');
  const secondFrame = describeJpeg((await fetchScreenFrame(client)).jpeg);

  expect(firstFrame).toEqual({ width: 960, height: 540, centerColor: matchColor(200, 40, 40) });
  expect(secondFrame.centerColor).toEqual(matchColor(40, 40, 200));
});

test('neither the agent nor Spectacle leaves an image behind', async () => {
  const { client, homeDirectory } = await startDesktopBox();

  await fetchScreenFrame(client);

  const paths = readdirSync(homeDirectory, { recursive: true, encoding: 'utf8' });
  expect(paths.filter((path) => /\.(jpe?g|png)$/.test(path))).toEqual([]);
});
