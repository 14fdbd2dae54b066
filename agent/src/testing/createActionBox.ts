import { createActionsRoutes } from '../actions/actions.routes';
import type { LinuxHost } from '../host/linuxHost.types';
import { createRouteClient } from './createRouteClient';
import { createTestHost, writeHostFiles } from './createTestHost';
import { buildProcessFiles } from './processFiles';
import { stubPrograms } from './stubPrograms';
import { formatUnitBlock } from './unitBlock';

const STEAM = { '/usr/bin/steam': '' };
const SESSION_SELECT = { ...STEAM, '/usr/bin/steamos-session-select': '' };
const STEAMOSCTL = { ...SESSION_SELECT, '/usr/bin/steamosctl': '' };

const FILES_BY_BOX_KIND = {
  SteamOS: STEAMOSCTL,
  'Bazzite 43': STEAMOSCTL,
  CachyOS: SESSION_SELECT,
  ChimeraOS: {
    ...SESSION_SELECT,
    '/usr/lib/os-session-select': 'case "$1" in steam-plus) ;; esac',
  },
  'plain Linux': STEAM,
  'Linux without Steam': {},
};
const COMPOSITOR_NAMES = { game: 'gamescope-wl', desktop: 'kwin_wayland' };

interface ActionBoxOptions {
  boxKind?: keyof typeof FILES_BY_BOX_KIND;
  session?: keyof typeof COMPOSITOR_NAMES;
  isSteamRunning?: boolean;
  /** Added to the replies of a healthy box; an equal key replaces that reply. */
  replies?: Parameters<typeof stubPrograms>[1];
}

/** The action routes on a test host whose session switchers replace the compositor. */
export function createActionBox({
  boxKind = 'SteamOS',
  session = 'game',
  isSteamRunning = true,
  replies = {},
}: ActionBoxOptions = {}): { host: LinuxHost; client: ReturnType<typeof createRouteClient> } {
  const host = createTestHost(FILES_BY_BOX_KIND[boxKind]);
  const startCompositor = (name: string) => {
    writeHostFiles(host, buildProcessFiles({ processId: 10, name }));
  };
  const replaceCompositor = () => {
    startCompositor(COMPOSITOR_NAMES[session === 'game' ? 'desktop' : 'game']);
    return Promise.resolve({});
  };
  startCompositor(COMPOSITOR_NAMES[session]);
  if (isSteamRunning) writeHostFiles(host, buildProcessFiles({ processId: 20, name: 'steam' }));

  stubPrograms(host, {
    'get-default-login-mode': boxKind === 'SteamOS' ? 'game\n' : 'Error: UnknownInterface\n',
    'steamosctl switch': replaceCompositor,
    'steamos-session-select': replaceCompositor,
    show: formatUnitBlock(),
    busctl: '{"type":"s","data":["yes"]}',
    ...replies,
  });
  return { host, client: createRouteClient(createActionsRoutes, host) };
}
