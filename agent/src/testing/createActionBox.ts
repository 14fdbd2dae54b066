import { rmSync } from 'node:fs';
import { createActionsRoutes } from '../actions/actions.routes';
import { resolveHostPath } from '../host/hostFiles';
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
const STABLE_SESSION_AGE_MS = 60_000;

type Session = keyof typeof COMPOSITOR_NAMES;

interface ActionBoxOptions {
  boxKind?: keyof typeof FILES_BY_BOX_KIND;
  session?: Session;
  isSteamRunning?: boolean;
  /** Added to the replies of a healthy box; an equal key replaces that reply. */
  replies?: Parameters<typeof stubPrograms>[1];
}

/** The action routes on a test host whose switchers and restart start a stable session at once. */
export function createActionBox({
  boxKind = 'SteamOS',
  session = 'game',
  isSteamRunning = true,
  replies = {},
}: ActionBoxOptions = {}) {
  const host = createTestHost({ ...FILES_BY_BOX_KIND[boxKind], '/usr/bin/wpctl': '' });
  let currentSession = session;
  let nextProcessId = 10;

  function startProcess(name: string, ageMs = STABLE_SESSION_AGE_MS): void {
    const startTicks = Math.floor((Date.now() - ageMs) / 10);
    writeHostFiles(host, buildProcessFiles({ processId: nextProcessId++, name, startTicks }));
  }

  function replaceSession(newSession: Session, { ageMs = 0, hasSteam = true } = {}): void {
    rmSync(resolveHostPath(host, '/proc'), { recursive: true, force: true });
    currentSession = newSession;
    startProcess(COMPOSITOR_NAMES[newSession], ageMs);
    if (hasSteam) startProcess('steam', ageMs);
  }

  function replyWithSession(newSession: Session) {
    replaceSession(newSession, { ageMs: STABLE_SESSION_AGE_MS });
    return Promise.resolve({});
  }

  const switchSession = () => replyWithSession(currentSession === 'game' ? 'desktop' : 'game');
  replaceSession(session, { ageMs: STABLE_SESSION_AGE_MS, hasSteam: isSteamRunning });
  stubPrograms(host, {
    'get-default-login-mode': boxKind === 'SteamOS' ? 'game\n' : 'Error: UnknownInterface\n',
    'steamosctl switch': switchSession,
    'steamos-session-select': switchSession,
    restart: () => replyWithSession(currentSession),
    '-gamepadui': () => {
      startProcess('steam');
      return Promise.resolve({});
    },
    'show-seat': () => Promise.resolve({ stdout: `${nextProcessId}\n` }),
    show: formatUnitBlock(),
    ListInhibitors: '{"type":"a(ssssuu)","data":[[]]}',
    busctl: '{"type":"s","data":["yes"]}',
    ...replies,
  });
  return { host, client: createRouteClient(createActionsRoutes, host), replaceSession };
}
