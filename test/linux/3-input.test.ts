import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { waitUntil } from '../support/waitUntil';
import { ensureSetup, openInputChannel, pairPhone, restartAgent } from './guest/guestAgent';
import { GUEST_TIMEOUT_MS } from './guest/guestShell';
import { startEvtest, startSdlObserver } from './guest/guestDevices';
import { waitForSuccess } from './guest/retry';

const SDL_CONTROLLER_TYPE_XBOX360 = 1;
const NEUTRAL_PAD = { type: SDL_CONTROLLER_TYPE_XBOX360, pressedButtons: [], deflectedAxes: {} };

let channel: InputChannel;

beforeAll(async () => {
  await ensureSetup();
  // The agent keeps the devices of an earlier test file's phone for 30 s.
  await restartAgent();
  channel = await openInputChannel(await pairPhone());
});

afterAll(() => channel.closeChannel());

// Each attempt sends its input again, because a stall of the guest makes the agent drop it as late.
describe('evtest', () => {
  test('sees pointer motion and a click', async () => {
    const listEvents = await startEvtest('Armrest mouse');

    await waitForSuccess(() => {
      channel.movePointer(12, -7);
      channel.clickMouseButton('right');
      expect(listEvents().slice(-4)).toEqual([
        'REL_X 12',
        'REL_Y -7',
        'BTN_RIGHT 1',
        'BTN_RIGHT 0',
      ]);
    });
  });

  test('sees the wheel at both resolutions', async () => {
    const listEvents = await startEvtest('Armrest mouse');

    await waitForSuccess(() => {
      channel.scrollWheel(-2);
      expect(listEvents().slice(-2)).toEqual(['REL_WHEEL_HI_RES -240', 'REL_WHEEL -2']);
    });
  });
});

describe('SDL2', () => {
  let sdl: Awaited<ReturnType<typeof startSdlObserver>>;

  beforeAll(async () => {
    sdl = await startSdlObserver();
  });

  afterEach(() => channel.releaseInputs());

  afterAll(() => sdl.stopObserver());

  test('sees one Xbox 360 controller at rest', async () => {
    await waitForSuccess(() => expect(sdl.listGamepads()).toEqual([NEUTRAL_PAD]));
  });

  test.each([
    ['A', 'a'],
    ['B', 'b'],
    ['X', 'x'],
    ['Y', 'y'],
    ['LB', 'leftshoulder'],
    ['RB', 'rightshoulder'],
    ['BACK', 'back'],
    ['START', 'start'],
    ['GUIDE', 'guide'],
    ['L3', 'leftstick'],
    ['R3', 'rightstick'],
    ['UP', 'dpup'],
    ['DOWN', 'dpdown'],
    ['LEFT', 'dpleft'],
    ['RIGHT', 'dpright'],
  ] as const)('sees the button %s as %s', async (button, expectedName) => {
    const expectedPad = { ...NEUTRAL_PAD, pressedButtons: [expectedName] };

    await waitForSuccess(() => {
      channel.setButton(button, true);
      expect(sdl.listGamepads()).toEqual([expectedPad]);
    });
  });

  test.each([
    ['LX', -0.42, 'leftx', -13763],
    ['LX', 1, 'leftx', 32767],
    ['LY', -1, 'lefty', -32768],
    ['RX', -1, 'rightx', -32768],
    ['RY', 1, 'righty', 32767],
    ['LT', 0.4, 'lefttrigger', 13106],
    ['RT', 1, 'righttrigger', 32767],
  ] as const)(
    'sees the axis %s at %d as %s %d',
    async (axis, position, expectedName, expectedValue) => {
      const expectedPad = { ...NEUTRAL_PAD, deflectedAxes: { [expectedName]: expectedValue } };

      await waitForSuccess(() => {
        channel.setAxes({ [axis]: position });
        expect(sdl.listGamepads()).toEqual([expectedPad]);
      });
    },
  );

  describe('with a second phone that holds Y and a stick', () => {
    const HELD_PAD = { ...NEUTRAL_PAD, pressedButtons: ['y'], deflectedAxes: { rightx: 32767 } };
    let secondPhone: ChildProcess;

    beforeAll(async () => {
      secondPhone = fork(join(__dirname, 'guest/holdInputs.ts'), { execArgv: ['--import=tsx'] });
      await waitUntil(() => isDeepStrictEqual(sdl.listGamepads()[1], HELD_PAD), GUEST_TIMEOUT_MS);
    });

    afterAll(() => void secondPhone.kill());

    test('sees two independent pads', async () => {
      const expectedPads = [{ ...NEUTRAL_PAD, pressedButtons: ['a'] }, HELD_PAD];

      await waitForSuccess(() => {
        channel.setButton('A', true);
        expect(sdl.listGamepads()).toEqual(expectedPads);
      });
    });

    test('sees nothing pressed after that client is killed', async () => {
      secondPhone.kill('SIGKILL');

      await waitForSuccess(() => expect(sdl.listGamepads()).toEqual([NEUTRAL_PAD, NEUTRAL_PAD]));
    });
  });
});
