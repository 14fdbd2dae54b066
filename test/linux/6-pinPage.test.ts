import { createNodeNetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { requestPinDisplay } from '@armrest/mobile/src/services/pairing/pairing.service';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { createGuestNetwork, ensureSetup, restartAgent } from './guest/guestAgent';
import { runCheckedInGuest, runInGuest } from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';

const TARGET = { ip: '127.0.0.1', port: DEFAULT_AGENT_PORT };
// The agent detects a desktop by the process name `sway`. The stand-in browser keeps running.
const START_DESKTOP_COMMAND = `
  printf '#!/bin/sh\\nsleep 300\\n' >~/.local/bin/xdg-open && chmod +x ~/.local/bin/xdg-open &&
  cp /usr/bin/sleep ~/sway && systemd-run --user --unit=test-desktop --service-type=exec ~/sway 300`;
const STOP_DESKTOP_COMMAND = `
  systemctl --user kill 'run-*.service'; systemctl --user stop test-desktop
  rm ~/sway ~/.local/bin/xdg-open`;

let pageUrl: URL;

beforeAll(async () => {
  await ensureSetup();
  await runCheckedInGuest('deck', START_DESKTOP_COMMAND);
  const platform = createNodeNetworkServices(createGuestNetwork(TARGET));
  await retryOnTimeout(() => requestPinDisplay(platform, TARGET));

  const listBrowser = () => runCheckedInGuest('visitor', 'pgrep --list-full --exact xdg-open');
  pageUrl = new URL(/http:\S+/.exec(await waitForSuccess(listBrowser))[0]);
});

afterAll(async () => {
  await runInGuest('deck', STOP_DESKTOP_COMMAND);
  await restartAgent();
});

function fetchPage(user: 'deck' | 'visitor', address: string): Promise<string> {
  const { host, port, pathname } = pageUrl;
  const request = `GET ${pathname} HTTP/1.1\\r\\nHost: ${host}\\r\\nConnection: close\\r\\n\\r\\n`;
  const script = `exec 3<>/dev/tcp/${address}/${port}; printf "${request}" >&3; cat <&3`;
  return runCheckedInGuest(user, `bash -c '${script}'`);
}

describe.each(['127.0.0.1', '::ffff:127.0.0.1'])('on %s', (address) => {
  test("the agent's user reads the PIN page", async () => {
    expect(await fetchPage('deck', address)).toMatch(/^HTTP\/1.1 200.*class="pin"/s);
  });

  test("another user is rejected, although the process list shows the page's address", async () => {
    expect(await fetchPage('visitor', address)).toMatch(/^HTTP\/1.1 403[^<]*$/);
  });
});
