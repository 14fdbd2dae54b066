import { createAgentContext } from '../../agentContext';
import { createTestHost, writeHostFiles } from '../../testing/createTestHost';
import { buildProcessFiles } from '../../testing/processFiles';
import { listExecutedCommands, stubPrograms } from '../../testing/stubPrograms';
import { createKeymapReader } from './keyboardLayout';

const KXKBRC_PATH = '/home/deck/.config/kxkbrc';
const GAMESCOPE_ENVIRONMENT_PATH = '/run/user/1000/gamescope-environment';
const GAME_MODE_FILES = { [GAMESCOPE_ENVIRONMENT_PATH]: 'DISPLAY=:0\n', '/usr/bin/xprop': '' };
const FAILURE = { exitCode: 1, stderr: 'No connection' };

interface Session {
  name: string;
  environment?: Record<string, string>;
  files?: Record<string, string>;
  replies?: Parameters<typeof stubPrograms>[1];
}

/** The system layout is `gb` unless `replies` says otherwise. */
function createReader({ name, environment, files, replies }: Session) {
  const host = createTestHost({
    ...buildProcessFiles({ processId: 10, name, environment }),
    ...files,
  });
  stubPrograms(host, { localectl: '   X11 Layout: gb\n', ...replies });
  return { host, readKeymap: createKeymapReader(createAgentContext(host)) };
}

async function readLayout(session: Session) {
  const { host, readKeymap } = createReader(session);
  await readKeymap();
  return jest.mocked(host.loadKeymap).mock.lastCall?.[0];
}

describe('in Game Mode', () => {
  test.each([
    ['(STRING) = "fr"', 'fr', ''],
    ['(UTF8_STRING) = "fr:bepo"', 'fr', 'bepo'],
    ['(STRING) = ', 'de', 'nodeadkeys'],
    [':  not found.', 'de', 'nodeadkeys'],
    [':  no such atom on any window.', 'de', 'nodeadkeys'],
  ])('reads the root property %j as layout %s', async (property, layout, variant) => {
    const environment = 'DISPLAY=:0\nXKB_DEFAULT_LAYOUT=de,us\nXKB_DEFAULT_VARIANT=nodeadkeys,\n';
    const files = { ...GAME_MODE_FILES, [GAMESCOPE_ENVIRONMENT_PATH]: environment };
    const replies = { 'xprop -display :0': `GAMESCOPE_KEYBOARD_LAYOUT${property}\n` };

    expect(await readLayout({ name: 'gamescope-wl', files, replies })).toMatchObject({
      layout,
      variant,
    });
  });

  test('reads us, not the system layout, when nothing sets one', async () => {
    expect(await readLayout({ name: 'gamescope-wl', files: GAME_MODE_FILES })).toMatchObject({
      layout: 'us',
    });
  });

  test('reads the keymap of Xwayland when xprop is not installed', async () => {
    const files = { [GAMESCOPE_ENVIRONMENT_PATH]: 'DISPLAY=:0\n' };
    const replies = { xkbcomp: 'xkb_keymap {};' };

    expect(await readLayout({ name: 'gamescope-wl', files, replies })).toEqual({
      keymapText: 'xkb_keymap {};',
    });
  });
});

describe('on KDE', () => {
  test.each([
    ['LayoutList=fr,us\nUse=true\nVariantList=oss,intl', 'us', 'intl', ''],
    ['LayoutList=us,de\r\nVariantList=intl,\r\n', 'de', '', ''],
    ['LayoutList=de\nOptions=compose:ralt\nResetOldOptions=true', 'de', '', 'compose:ralt'],
    ['LayoutList=de\nOptions=compose:ralt', 'de', '', ''],
    ['LayoutList=de\nUse=false', 'de', '', ''],
    [' LayoutList = de ', 'de', '', ''],
    ['Options=compose:ralt\nResetOldOptions=True', 'gb', '', 'compose:ralt'],
    ['Model=pc105', 'gb', '', ''],
  ])(
    'reads %j as layout %s when any second one is active',
    async (settings, layout, variant, options) => {
      const files = { [KXKBRC_PATH]: `[Layout]\n${settings}` };
      const replies = { getLayout: '{"type":"u","data":[1]}\n' };

      expect(await readLayout({ name: 'kwin_wayland', files, replies })).toEqual({
        layout,
        variant,
        options,
      });
    },
  );

  test("reads the distribution's layout when the user has none", async () => {
    const files = { '/etc/xdg/kxkbrc': '[Layout]\nLayoutList=it\n' };

    expect(await readLayout({ name: 'kwin_wayland', files })).toMatchObject({ layout: 'it' });
  });

  test('reads the system layout when KWin follows localed', async () => {
    const files = {
      [KXKBRC_PATH]: '[Layout]\nLayoutList=it\n',
      '/home/deck/.config/kwinrc': '[Wayland]\nFollowLocale1=true\n',
    };

    expect(await readLayout({ name: 'kwin_wayland', files })).toMatchObject({ layout: 'gb' });
  });
});

describe('on GNOME', () => {
  function createGnomeSession(sources: string, recentSources = '@a(ss) []', options = '@as []') {
    const lines = [
      `mru-sources ${recentSources}`,
      'show-all-sources false',
      `sources ${sources}`,
      `xkb-options ${options}`,
    ];
    return {
      name: 'gnome-shell',
      files: { [KXKBRC_PATH]: 'LayoutList=it' },
      replies: {
        gsettings: lines.map((line) => `org.gnome.desktop.input-sources ${line}\n`).join(''),
      },
    };
  }

  test.each([
    ["[('xkb', 'fr')]", '@a(ss) []', 'fr', ''],
    ["[('xkb', 'us'), ('xkb', 'fr+oss')]", "[('xkb', 'fr+oss'), ('xkb', 'us')]", 'fr', 'oss'],
    ["[('xkb', 'de')]", "[('xkb', 'fr'), ('xkb', 'de')]", 'de', ''],
    ['@a(ss) []', '@a(ss) []', 'us', ''],
  ])(
    'reads the sources %s, last used as %s, as layout %s',
    async (sources, recentSources, layout, variant) => {
      expect(await readLayout(createGnomeSession(sources, recentSources))).toEqual({
        layout,
        variant,
        options: '',
      });
    },
  );

  test('reads the XKB options', async () => {
    const session = createGnomeSession(
      "[('xkb', 'de')]",
      undefined,
      "['compose:ralt', 'caps:escape']",
    );

    expect(await readLayout(session)).toMatchObject({ options: 'compose:ralt,caps:escape' });
  });

  test('rejects while an input method is active', async () => {
    await expect(readLayout(createGnomeSession("[('ibus', 'mozc-jp')]"))).rejects.toThrow(
      'source=mozc-jp',
    );
  });
});

describe('on another desktop', () => {
  test('reads the keymap of its X server', async () => {
    const environment = { DISPLAY: ':1', XAUTHORITY: '/run/user/1000/xauth' };
    const { host, readKeymap } = createReader({ name: 'xfce4-session', environment });

    await readKeymap();

    expect(listExecutedCommands(host)).toEqual([
      ['env', 'XAUTHORITY=/run/user/1000/xauth', 'xkbcomp', '-xkb', ':1', '-'],
    ]);
  });

  test.each([
    [{ XKB_DEFAULT_LAYOUT: 'fr' }, 'fr'],
    [undefined, 'gb'],
  ])('reads the environment %j as layout %s without an X server', async (environment, layout) => {
    expect(await readLayout({ name: 'sway', environment })).toMatchObject({ layout });
  });
});

test.each([
  ['    VC Keymap: us\n   X11 Layout: ch,us\n  X11 Variant: fr_mac,\n', 'ch', 'fr_mac', ''],
  [
    '   X11 Layout: us\n  X11 Variant: alt-intl\n  X11 Options: compose:ralt\n',
    'us',
    'alt-intl',
    'compose:ralt',
  ],
  ['   X11 Layout: (unset)\n', 'us', '', ''],
  ['   X11 Layout: n/a\n', 'us', '', ''],
])(
  'at the login screen, reads the localectl output %j as layout %s',
  async (localectl, layout, variant, options) => {
    const files = { [KXKBRC_PATH]: 'LayoutList=it' };

    expect(await readLayout({ name: 'sddm', files, replies: { localectl } })).toEqual({
      layout,
      variant,
      options,
    });
  },
);

test.each<[string, Session]>([
  [
    'readGamescopeLayout',
    { name: 'gamescope-wl', files: GAME_MODE_FILES, replies: { xprop: FAILURE } },
  ],
  [
    'readKdeLayoutIndex',
    {
      name: 'kwin_wayland',
      files: { [KXKBRC_PATH]: 'LayoutList=fr,us' },
      replies: { busctl: FAILURE },
    },
  ],
  ['readGnomeInputSources', { name: 'gnome-shell', replies: { gsettings: FAILURE } }],
  ['readSystemKeyboardLayout', { name: 'sddm', replies: { localectl: FAILURE } }],
])('assumes no layout when %s fails', async (commandId, session) => {
  await expect(readLayout(session)).rejects.toThrow(`commandId=${commandId}`);
});

test('compiles a keymap again only when the layout has changed', async () => {
  const { host, readKeymap } = createReader({
    name: 'kwin_wayland',
    files: { [KXKBRC_PATH]: 'LayoutList=de' },
  });
  await readKeymap();
  await readKeymap();

  writeHostFiles(host, { [KXKBRC_PATH]: 'LayoutList=fr' });
  await readKeymap();

  expect(jest.mocked(host.loadKeymap).mock.calls).toMatchObject([
    [{ layout: 'de' }],
    [{ layout: 'fr' }],
  ]);
});
