import type { Hono } from 'hono';
import { createActionsRoutes } from './actions/actions.routes';
import { createOsRoutes } from './actions/rollback/os.routes';
import { createSleepTimerRoutes } from './actions/sleep/sleepTimer.routes';
import { createAudioRoutes } from './audio/audio.routes';
import { createCecRoutes } from './cec/cec.routes';
import { createControllersRoutes } from './controllers/controllers.routes';
import { createDisplayRoutes } from './display/display.routes';
import { createInputRoutes } from './input/input.routes';
import { createLaunchersRoutes } from './launchers/launchers.routes';
import { createLinksRoutes } from './links/links.routes';
import { createLastShutdownRoutes } from './logs/lastShutdown.routes';
import { createLogsRoutes } from './logs/logs.routes';
import { createReportRoutes } from './logs/report/report.routes';
import { createMediaRoutes } from './media/media.routes';
import { createRemotePlayRoutes } from './remotePlay/remotePlay.routes';
import { createServiceRestartRoutes } from './services/serviceRestart.routes';
import { createScreenRoutes } from './screen/screen.routes';
import { createServicesRoutes } from './services/services.routes';
import { createShutdownNoticeRoutes } from './shutdownNotice/shutdownNotice.routes';
import { createGamesRoutes } from './steam/games.routes';
import { createStorageRoutes } from './storage/storage.routes';
import { createTelemetryRoutes } from './telemetry/telemetry.routes';
import { createWakeOnLanRoutes } from './wakeOnLan/wakeOnLan.routes';
import type { AgentContext } from './agentContext';
import type { RouteEnvironment } from './http/http.types';

type RouteFactory = (context: AgentContext) => Hono<RouteEnvironment>;

/** The authenticated routes below `/v1`, by the capability name that `GET /v1/info` lists. */
export const CAPABILITIES: Record<string, RouteFactory> = {
  actions: createActionsRoutes,
  audio: createAudioRoutes,
  cec: createCecRoutes,
  controllers: createControllersRoutes,
  display: createDisplayRoutes,
  input: createInputRoutes,
  'last-shutdown': createLastShutdownRoutes,
  launchers: createLaunchersRoutes,
  links: createLinksRoutes,
  logs: createLogsRoutes,
  media: createMediaRoutes,
  'os-rollback': createOsRoutes,
  'remote-play': createRemotePlayRoutes,
  report: createReportRoutes,
  'service-restart': createServiceRestartRoutes,
  screen: createScreenRoutes,
  services: createServicesRoutes,
  'shutdown-notice': createShutdownNoticeRoutes,
  'sleep-timer': createSleepTimerRoutes,
  games: createGamesRoutes,
  storage: createStorageRoutes,
  telemetry: createTelemetryRoutes,
  'wake-on-lan': createWakeOnLanRoutes,
};

/** Additions to an existing route, which a client cannot detect from the route's capability. */
const ROUTE_EXTENSIONS = ['steam-health', 'restart-audio'];

export const CAPABILITY_NAMES = [...Object.keys(CAPABILITIES), ...ROUTE_EXTENSIONS];
