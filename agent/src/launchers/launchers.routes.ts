import {
  createCallDeduplicator,
  formatLauncherCommand,
  quitLauncherRequestSchema,
  runLauncherRequestSchema,
  type Launcher,
  type LauncherList,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import { logRequest } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { Requester, RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { terminateProcessTrees } from '../processes/terminateProcessTrees';
import { readDisplaySession } from '../session/displaySession';
import { launchInDisplaySession } from '../session/launchInDisplaySession';
import { computeLauncherId } from '../steam/launcherId';
import type { AllowedLauncher } from './defaultLaunchers';
import { findAllowedLauncher, listAllowedLaunchers } from './launcherAllowlist';
import { parseLauncherCommand } from './launcherCommand';
import { deleteLauncherExit, saveLauncherExit } from './launcherExit';
import { saveLauncherLabel } from './launcherLabels';
import { isLauncherInstalled } from './launcherProgram';
import { launchThroughSteam } from './launcherShortcut';
import { waitForStartup } from './launcherStartup';
import { listLauncherProcessIds } from './runningPrograms';

export function createLaunchersRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host } = context;
  const routes = new Hono<RouteEnvironment>();
  // A second tap joins the pending launch, which would otherwise add a second Steam shortcut.
  const startOrJoinLaunch = createCallDeduplicator<string>();

  routes.get('/launchers', async (c) =>
    c.json({ launchers: await listInstalledLaunchers(host) } satisfies LauncherList),
  );

  routes.post('/launchers/run', async (c) => {
    const { command, label } = await parseRequestBody(c.req, runLauncherRequestSchema);
    const launcherId = computeLauncherId(parseLauncherCommand(command, host.homeDirectory));
    const launcher = findAllowedLauncher(host, launcherId);
    if (!launcher) {
      throw new ApiError('not_allowed', `Command is not on the allowlist: command=${command}`);
    }
    if (!(await isLauncherInstalled(host, launcher.argv))) {
      throw new ApiError('not_found', `Program is not installed: command=${command}`);
    }
    const labeledLauncher = { ...launcher, label: label ?? launcher.label };
    saveLauncherLabel(host, launcherId, { label: labeledLauncher.label, command });
    await startOrJoinLaunch(launcherId, () =>
      startLauncher(context, labeledLauncher, c.var.device),
    );
    return c.body(null, 204);
  });

  routes.post('/launchers/quit', async (c) => {
    const { command } = await parseRequestBody(c.req, quitLauncherRequestSchema);
    await quitLauncher(context, parseLauncherCommand(command, host.homeDirectory), c.var.device);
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

/** Does nothing when the launcher is running. Rejects when it fails during its startup. */
async function startLauncher(
  context: AgentContext,
  launcher: AllowedLauncher,
  requester: Requester,
): Promise<void> {
  const { host } = context;
  const { argv } = launcher;
  const launcherId = computeLauncherId(argv);
  if (listLauncherProcessIds(context, launcherId).length > 0) return;

  logRequest(host, requester, 'Starting launcher', { argv });
  deleteLauncherExit(host, launcherId);
  if (readDisplaySession(context) === 'game') {
    await launchThroughSteam(context, launcher, requester);
  } else {
    const values = { agentExecutable: host.executablePath, launcherId };
    await launchInDisplaySession(context, 'runLauncher', { values, requester });
  }
  await waitForStartup(context, launcherId);
}

/** Resolves when the launcher has exited, and at once when it is not running. */
async function quitLauncher(
  context: AgentContext,
  argv: string[],
  requester: Requester,
): Promise<void> {
  logRequest(context.host, requester, 'Quitting launcher', { argv });

  const launcherId = computeLauncherId(argv);
  const listRootIds = () => listLauncherProcessIds(context, launcherId);
  // Some programs handle SIGTERM by exiting with 1, which is not a failure.
  saveLauncherExit(context.host, launcherId, 0);
  if (await terminateProcessTrees(context, listRootIds)) return;
  throw new ApiError('command_failed', `Launcher is still running after SIGKILL: id=${launcherId}`);
}
