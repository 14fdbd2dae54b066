import { ensureSetup } from './guest/guestAgent';
import { runInGuest } from './guest/guestShell';

beforeAll(ensureSetup);

function checkLogindAction(actionName: string) {
  return runInGuest(
    'deck',
    `pkcheck --action-id org.freedesktop.login1.${actionName} --process $$`,
  );
}

test.each([
  'suspend',
  'suspend-multiple-sessions',
  'reboot',
  'reboot-multiple-sessions',
  'power-off',
  'power-off-multiple-sessions',
])('allows %s without a seat', async (actionName) => {
  expect((await checkLogindAction(actionName)).exitCode).toBe(0);
});

test.each(['halt', 'hibernate', 'reboot-ignore-inhibit', 'set-reboot-to-firmware-setup'])(
  'still refuses %s',
  async (actionName) => {
    expect((await checkLogindAction(actionName)).output).toContain('requires authentication');
  },
);

test.each([
  ['deck', 'restart systemd-networkd.service'],
  ['deck', 'stop display-manager.service'],
  ['deck', 'start display-manager.service'],
  ['deck', 'kill display-manager.service'],
  ['deck', 'disable display-manager.service'],
  ['visitor', 'restart display-manager.service'],
] as const)('still refuses %s "systemctl %s"', async (user, request) => {
  const { output } = await runInGuest(user, `systemctl --no-ask-password ${request}`);

  expect(output).toContain('Interactive authentication required');
});
