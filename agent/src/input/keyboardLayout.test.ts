import fc from 'fast-check';
import { createAgentContext } from '../agentContext';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { createKeymapReader } from './keyboardLayout';

const KXKBRC_PATH = '/home/deck/.config/kxkbrc';
const GAMESCOPE_ENVIRONMENT_PATH = '/run/user/1000/gamescope-environment';

function createReader(compositorName: string, files: Record<string, string>, stdout = '') {
  const host = createTestHost(
    { ...buildProcessFiles({ processId: 10, name: compositorName }), ...files },
    { runProgram: jest.fn().mockResolvedValue({ exitCode: 0, stdout, stderr: '' }) },
  );
  return { host, readKeymap: createKeymapReader(createAgentContext(host)) };
}

test.each([
  ['DISPLAY=:0\n', 'us', ''],
  ['XKB_DEFAULT_LAYOUT=\n', 'us', ''],
  ['XKB_DEFAULT_LAYOUT=de,us\nXKB_DEFAULT_VARIANT=nodeadkeys,\n', 'de', 'nodeadkeys'],
])('reads the Game Mode environment %j as layout %s', async (environment, layout, variant) => {
  const { host, readKeymap } = createReader('gamescope-wl', {
    [GAMESCOPE_ENVIRONMENT_PATH]: environment,
    [KXKBRC_PATH]: '[Layout]\nLayoutList=fr\n',
  });

  await readKeymap();

  expect(host.loadKeymap).toHaveBeenCalledWith({ layout, variant, options: '' });
});

test.each([
  ['LayoutList=fr,us\nUse=true\nVariantList=oss,intl', 'fr', 'oss', ''],
  ['LayoutList=de,us\r\nVariantList=,intl\r\n', 'de', '', ''],
  ['LayoutList=de\nOptions=compose:ralt\nResetOldOptions=true', 'de', '', 'compose:ralt'],
  ['LayoutList=de\nOptions=compose:ralt', 'de', '', ''],
  ['LayoutList=de\nUse=false', 'gb', '', ''],
  ['Model=pc105', 'gb', '', ''],
])('reads the kxkbrc settings %j as layout %s', async (settings, layout, variant, options) => {
  const files = { [KXKBRC_PATH]: `[Layout]\n${settings}` };
  const { host, readKeymap } = createReader('kwin_wayland', files, '   X11 Layout: gb\n');

  await readKeymap();

  expect(host.loadKeymap).toHaveBeenCalledWith({ layout, variant, options });
});

test.each([
  ['    VC Keymap: us\n   X11 Layout: ch,us\n  X11 Variant: fr_mac,\n', 'ch', 'fr_mac'],
  ['   X11 Layout: (unset)\n', 'us', ''],
  ['   X11 Layout: n/a\n', 'us', ''],
])('reads the localectl output %j as layout %s', async (stdout, layout, variant) => {
  const { host, readKeymap } = createReader('gnome-shell', {}, stdout);

  await readKeymap();

  expect(host.loadKeymap).toHaveBeenCalledWith({ layout, variant, options: '' });
});

test('reads the first of any layouts that localectl lists', async () => {
  const entry = fc.record({
    layout: fc.stringMatching(/^[a-z]{2,5}$/),
    variant: fc.stringMatching(/^[\w-]{0,12}$/),
  });
  const property = fc.asyncProperty(fc.array(entry, { minLength: 1 }), async (entries) => {
    const options = 'compose:ralt,grp:alt_shift_toggle';
    const stdout = [
      `   X11 Layout: ${entries.map(({ layout }) => layout).join()}\n`,
      `  X11 Variant: ${entries.map(({ variant }) => variant).join()}\n`,
      `  X11 Options: ${options}\n`,
    ].join('');
    const { host, readKeymap } = createReader('gnome-shell', {}, stdout);

    await readKeymap();

    expect(host.loadKeymap).toHaveBeenCalledWith({ ...entries[0], options });
  });

  await fc.assert(property, { seed: 1 });
});

test('assumes no layout when localectl fails', async () => {
  const { host, readKeymap } = createReader('gnome-shell', {});
  jest.mocked(host.runProgram).mockResolvedValue({ exitCode: 1, stdout: '', stderr: 'No bus' });

  await expect(readKeymap()).rejects.toThrow('commandId=readSystemKeyboardLayout');
});

test('compiles a keymap again only when the layout has changed', async () => {
  const { host, readKeymap } = createReader('kwin_wayland', { [KXKBRC_PATH]: 'LayoutList=de' });
  await readKeymap();
  await readKeymap();

  writeHostFiles(host, { [KXKBRC_PATH]: 'LayoutList=fr' });
  await readKeymap();

  expect(jest.mocked(host.loadKeymap).mock.calls).toMatchObject([
    [{ layout: 'de' }],
    [{ layout: 'fr' }],
  ]);
});
