import {
  createCallDeduplicator,
  runLauncherRequestSchema,
  type Launcher,
  type LauncherList,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester, RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { readDisplaySession } from '../session/displaySession';
import { launchInDisplaySession } from '../session/launchInDisplaySession';
import type { AllowedLauncher } from './defaultLaunchers';
import { findAllowedLauncher, listAllowedLaunchers } from './launcherAllowlist';
import { formatLauncherCommand, parseLauncherCommand } from './launcherCommand';
import { computeLauncherId } from '../steam/launcherId';
import { isLauncherInstalled } from './launcherProgram';
import { launchThroughSteam } from './launcherShortcut';

export function createLaunchersRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host } = context;
  const routes = new Hono<RouteEnvironment>();
  // A second tap joins the pending launch, which would otherwise add a second Steam shortcut.
  const startOrJoinLaunch = createCallDeduplicator<string>();

  routes.get('/launchers', async (c) =>
    c.json({ launchers: await listInstalledLaunchers(host) } satisfies LauncherList),
  );

  routes.post('/launchers/run', async (c) => {
    const { command } = await parseRequestBody(c.req, runLauncherRequestSchema);
    const launcherId = computeLauncherId(parseLauncherCommand(command, host.homeDirectory));
    const launcher = findAllowedLauncher(host, launcherId);
    if (!launcher) {
      throw new ApiError('not_allowed', `Command is not on the allowlist: command=${command}`);
    }
    if (!(await isLauncherInstalled(host, launcher.argv))) {
      throw new ApiError('not_found', `Program is not installed: command=${command}`);
    }
    await startOrJoinLaunch(launcherId, () => startLauncher(context, launcher, c.var.device));
    return c.body(null, 204);
  });

  return routes;
}

async function listInstalledLaunchers(host: LinuxHost): Promise<Launcher[]> {
  const launchers: Launcher[] = [];
  for (const { label, argv } of listAllowedLaunchers(host)) {
    if (await isLauncherInstalled(host, argv)) {
      launchers.push({ label, command: formatLauncherCommand(argv) });
    }
  }
  return launchers;
}

function startLauncher(
  context: AgentContext,
  launcher: AllowedLauncher,
  requester: Requester,
): Promise<void> {
  if (readDisplaySession(context) === 'game') {
    return launchThroughSteam(context, launcher, requester);
  }
  const values = { launcher: launcher.argv };
  return launchInDisplaySession(context, 'runLauncher', { values, requester });
}
