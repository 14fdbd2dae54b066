import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import type { PadMode, Rumble } from '@armrest/shared';
import { registerCleanup } from '../support/cleanup';
import { ensureSetup, openInputChannel, pairPhone, restartAgent } from './guest/guestAgent';
import { runInGuest } from './guest/guestShell';
import { startSdlObserver } from './guest/guestDevices';
import { waitForSuccess } from './guest/retry';
import { MAX_MAGNITUDE, startSdlGame } from './guest/sdlGame';

const NO_RUMBLE = { strong: 0, weak: 0 };

let client: AgentClient;

beforeAll(async () => {
  await ensureSetup();
  // The agent keeps the devices of an earlier test file's phone for 30 s.
  await restartAgent();
  client = await pairPhone();
});

async function openChannel(padMode: PadMode) {
  const channel = await openInputChannel(client, padMode);
  registerCleanup(() => channel.closeChannel());
  return channel;
}

async function countKernelPads(): Promise<number> {
  return Number((await runInGuest('root', 'grep -c X-Box /proc/bus/input/devices')).output);
}

test('an on-demand pad exists only from its first press until it is unused', async () => {
  const sdl = await startSdlObserver();
  registerCleanup(sdl.stopObserver);
  const channel = await openChannel('on_demand');
  expect(await countKernelPads()).toBe(0);

  // Each attempt sends the press again, because a stall of the guest makes the agent drop it as late.
  await waitForSuccess(() => {
    channel.setButton('GUIDE', true);
    expect(sdl.listGamepads()).toMatchObject([{ pressedButtons: ['guide'] }]);
  });
  channel.setButton('GUIDE', false);

  await waitForSuccess(() => expect(sdl.listGamepads()).toEqual([]));
  expect(await countKernelPads()).toBe(0);
});

describe('SDL_GameControllerRumble', () => {
  async function startGame() {
    const channel = await openChannel('always');
    const rumbles: Rumble[] = [];
    channel.subscribeToRumble((rumble) => rumbles.push(rumble));
    const game = await startSdlGame();
    registerCleanup(game.stopGame);
    const waitForRumble = (expected: Rumble) =>
      waitForSuccess(() => expect(rumbles.at(-1)).toMatchObject(expected));
    return { channel, game, rumbles, waitForRumble };
  }

  async function startRumblingGame() {
    const fixture = await startGame();
    await fixture.game.setRumble(MAX_MAGNITUDE, 0);
    await fixture.waitForRumble({ strong: 1, weak: 0 });
    return fixture;
  }

  test('succeeds, and the app receives the level of each motor', async () => {
    const { game, waitForRumble } = await startGame();

    expect(await game.setRumble(MAX_MAGNITUDE, 0x4000)).toMatchObject({ returnValue: 0 });

    await waitForRumble({ strong: 1, weak: 0.25 });
  });

  test('stops after its duration', async () => {
    const { game, rumbles, waitForRumble } = await startGame();

    await game.setRumble(0, MAX_MAGNITUDE, 200);
    await waitForRumble(NO_RUMBLE);

    expect(rumbles[0]).toMatchObject({ strong: 0, weak: 1 });
  });

  test('stops when the game is killed', async () => {
    const { game, rumbles } = await startRumblingGame();

    await game.stopGame();

    await waitForSuccess(() => expect(rumbles.at(-1)).toMatchObject(NO_RUMBLE));
  });

  test('succeeds while the phone is disconnected', async () => {
    const { channel, game } = await startRumblingGame();

    channel.closeChannel();

    expect(await game.setRumble(0, MAX_MAGNITUDE)).toMatchObject({ returnValue: 0 });
  });

  test('does not prevent a deep reset from destroying the old pad', async () => {
    const { channel } = await startRumblingGame();

    channel.performDeepReset();
    await waitForSuccess(() => expect(channel.statusStore.getState().state).toBe('connected'));

    expect(await countKernelPads()).toBe(1);
  });
});
