import { createAgentContext } from '../agentContext';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { readDisplayEnvironment } from './displayEnvironment';

const GAMESCOPE_ENVIRONMENT_FILE = {
  '/run/user/1000/gamescope-environment': 'DISPLAY=:0\nXKB_DEFAULT_LAYOUT=de\nLD_PRELOAD=x.so\n',
};

test('takes only the display variables from the file that Game Mode writes', () => {
  const host = createTestHost({
    ...GAMESCOPE_ENVIRONMENT_FILE,
    ...buildProcessFiles({ processId: 10, name: 'gamescope-wl' }),
  });

  expect(readDisplayEnvironment(createAgentContext(host))).toEqual({
    DISPLAY: ':0',
    XKB_DEFAULT_LAYOUT: 'de',
  });
});

test('ignores the file that an earlier Game Mode session left', () => {
  const environment = { WAYLAND_DISPLAY: 'wayland-0', XAUTHORITY: '/run/user/1000/xauth_a' };
  const host = createTestHost({
    ...GAMESCOPE_ENVIRONMENT_FILE,
    ...buildProcessFiles({ processId: 10, name: 'plasmashell', environment }),
  });

  expect(readDisplayEnvironment(createAgentContext(host))).toEqual(environment);
});

test("falls back to Steam's environment, without paths inside its container", () => {
  const environment = { DISPLAY: ':1', XAUTHORITY: '/run/pressure-vessel/Xauthority' };
  const host = createTestHost(
    buildProcessFiles(
      { processId: 10, name: 'gamescope-wl' },
      { processId: 11, name: 'steam', environment },
    ),
  );

  expect(readDisplayEnvironment(createAgentContext(host))).toEqual({ DISPLAY: ':1' });
});

test('returns no variables without a display session', () => {
  expect(readDisplayEnvironment(createAgentContext(createTestHost()))).toEqual({});
});
