import type { AgentContext } from '../agentContext';
import { readHostFileSync } from '../host/hostFiles';
import { parseAssignments } from '../processes/parseAssignments';
import { readDisplaySession } from './displaySession';

type SessionContext = Pick<AgentContext, 'host' | 'processScanner'>;

const DISPLAY_VARIABLE_NAMES = [
  'DISPLAY',
  'WAYLAND_DISPLAY',
  'GAMESCOPE_WAYLAND_DISPLAY',
  'XAUTHORITY',
  'XKB_DEFAULT_LAYOUT',
  'XKB_DEFAULT_VARIANT',
  'XKB_DEFAULT_OPTIONS',
];
// A compositor's own environment predates its display, so the variables come from a client.
const DISPLAY_CLIENT_NAMES = ['plasmashell', 'steam'];
// A path with this segment exists only inside Steam's container.
const CONTAINER_PATH_SEGMENT = '/pressure-vessel/';

/** Returns the variables that a program needs to open a window in the current display session. */
export function readDisplayEnvironment(context: SessionContext): Record<string, string> {
  const variables = Object.entries(
    readGamescopeEnvironment(context) ?? readClientEnvironment(context),
  );
  return Object.fromEntries(
    variables.filter(
      ([name, value]) =>
        DISPLAY_VARIABLE_NAMES.includes(name) && !value.includes(CONTAINER_PATH_SEGMENT),
    ),
  );
}

/** Returns one `NAME=value` entry per variable. */
export function formatEnvironment(variables: Record<string, string>): string[] {
  return Object.entries(variables).map(([name, value]) => `${name}=${value}`);
}

function readGamescopeEnvironment(context: SessionContext): Record<string, string> | null {
  const { host } = context;
  const text = readHostFileSync(host, `${host.runtimeDirectory}/gamescope-environment`);
  // The environment file remains after the session that wrote it has ended.
  if (!text || readDisplaySession(context) !== 'game') return null;
  return parseAssignments(text, '\n');
}

function readClientEnvironment({ processScanner }: SessionContext): Record<string, string> {
  const environments = processScanner
    .findProcesses(...DISPLAY_CLIENT_NAMES)
    .map(({ processId }) => processScanner.readEnvironment(processId));
  return environments.find(({ DISPLAY, WAYLAND_DISPLAY }) => DISPLAY ?? WAYLAND_DISPLAY) ?? {};
}
