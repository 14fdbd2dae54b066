import { randomUUID } from 'node:crypto';
import type { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { FUNCTION_KEYS, type Shortcut } from '@armrest/shared';
import { ensureSetup, openInputChannel, pairPhone, restartAgent } from './guest/guestAgent';
import { runCheckedInGuest } from './guest/guestShell';
import { startKeyDecoder } from './guest/guestDevices';
import { waitForSuccess } from './guest/retry';

const ASCII_TEXT = 'azerty m1 QWZ 09 !"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~';
// evdev buffers 64 events for the decoder, which an emulated processor can suspend for a long time.
const CHUNK_PATTERN = /.{1,5}/g;
// The ioctl is KDSKBLED, and its argument K_CAPSLOCK.
const LOCK_CAPS_SCRIPT = 'import fcntl; fcntl.ioctl(0, 0x4B65, 4)';

let channel: InputChannel;

/** Repeats a request that the agent refuses, as it does one that a stall of the guest made late. */
function typeText(text: string, shortcut?: Shortcut): Promise<void> {
  return waitForSuccess(async () => {
    const { errorCode } = await channel.typeText({ id: randomUUID(), text, shortcut });
    if (errorCode) throw new Error(`Text was not typed: errorCode=${errorCode} text=${text}`);
  });
}

async function typeInChunks(text: string): Promise<void> {
  for (const [chunk] of text.matchAll(CHUNK_PATTERN)) await typeText(chunk);
}

async function pressShortcuts(shortcuts: Shortcut[]): Promise<void> {
  for (const shortcut of shortcuts) await typeText('', shortcut);
}

async function selectLayout(layoutName: string): Promise<() => string> {
  await runCheckedInGuest('deck', `echo LayoutList=${layoutName} > ~/.config/kxkbrc`);
  return startKeyDecoder(layoutName);
}

beforeAll(async () => {
  await ensureSetup();
  // The guest has no compositor, and the agent recognizes one by its process name.
  await runCheckedInGuest('deck', 'cp /bin/sleep /tmp/kwin_wayland');
  await runCheckedInGuest('deck', 'systemd-run --user --unit=compositor /tmp/kwin_wayland 1h');
  await restartAgent();
  channel = await openInputChannel(await pairPhone());
});

afterAll(async () => {
  channel.closeChannel();
  await runCheckedInGuest('deck', 'systemctl --user stop compositor && rm ~/.config/kxkbrc');
  // The kernel's console handles Alt+F4 by switching to tty4, and the seat's session is on tty1.
  await runCheckedInGuest(
    'root',
    'busctl call org.freedesktop.login1 /org/freedesktop/login1/seat/seat0 org.freedesktop.login1.Seat SwitchTo u 1',
  );
});

describe.each([
  ['us', ''],
  ['fr', 'éèçàù€êÏ'],
  ['de', 'äÖüß€éê'],
])('on the layout %s, libxkbcommon decodes', (layoutName, regionalText) => {
  test('the text that was sent', async () => {
    const readDecodedText = await selectLayout(layoutName);

    await typeInChunks(ASCII_TEXT + regionalText);

    await waitForSuccess(() => expect(readDecodedText()).toBe(ASCII_TEXT + regionalText));
  });

  test('the shortcuts that were sent, and then an unmodified letter', async () => {
    const readDecodedText = await selectLayout(layoutName);

    await pressShortcuts([
      { m: ['Ctrl'], k: 'a' },
      { m: ['Ctrl', 'Shift'], k: 'z' },
      { m: ['Super'], k: 'm' },
      { m: ['Alt'], k: 'Tab' },
      { m: ['Alt'], k: 'F4' },
    ]);
    await typeText('w');

    const expectedText = '<Control+a><Control+Shift+Z><Super+m><Alt+Tab><Alt+F4>w';
    await waitForSuccess(() => expect(readDecodedText()).toBe(expectedText));
  });
});

test('libxkbcommon decodes the navigation and function keys', async () => {
  const readDecodedText = await selectLayout('us');
  const keys = ['Delete', 'Home', 'End', 'PageUp', 'PageDown', ...FUNCTION_KEYS];

  await pressShortcuts(keys.map((key) => ({ m: [], k: key })));

  const expectedText = `<Delete><Home><End><Prior><Next><${FUNCTION_KEYS.join('><')}>`;
  await waitForSuccess(() => expect(readDecodedText()).toBe(expectedText));
});

test('no key is pressed for a text with a character that the layout lacks', async () => {
  const readDecodedText = await selectLayout('us');

  await waitForSuccess(async () => {
    const outcome = await channel.typeText({ id: randomUUID(), text: 'Pässwort1' });
    expect(outcome.characters).toEqual(['ä']);
  });
  await typeText('w');

  await waitForSuccess(() => expect(readDecodedText()).toBe('w'));
});

test("Caps Lock is turned off before a text, as the kernel's console shows on the LED", async () => {
  const readLeds = () => runCheckedInGuest('deck', 'sort -u /sys/class/leds/*capslock/brightness');
  await runCheckedInGuest('root', `python3 -c '${LOCK_CAPS_SCRIPT}' < /dev/tty0`);
  await waitForSuccess(async () => expect(await readLeds()).toBe('1'));

  await waitForSuccess(async () => {
    await typeText('w');
    expect(await readLeds()).toBe('0');
  });
});
