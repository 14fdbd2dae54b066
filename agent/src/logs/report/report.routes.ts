import { createCallDeduplicator, type ErrorLine, type SystemReport } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../../agentContext';
import { runCheckedCommand } from '../../commands/runCommand';
import type { LinuxHost } from '../../host/linuxHost.types';
import type { RouteEnvironment } from '../../http/http.types';
import { readOsRelease } from '../../telemetry/osRelease';
import { readAttributeSync } from '../../telemetry/sysfs';
import { parseErrorLines, truncateMessage } from '../parseJournalEntry';
import { listGpuNames } from './gpuNames';
import { findHostNames } from './hostNames';
import { listPrivateNames } from './privateNames';
import { createRedactor } from './redaction';

const MAX_ERROR_LINE_COUNT = 30;
const MAX_ERROR_LINE_LENGTH = 300;

export function createReportRoutes({ host }: AgentContext): Hono<RouteEnvironment> {
  const startOrJoinRead = createCallDeduplicator<LinuxHost, SystemReport>();
  const routes = new Hono<RouteEnvironment>();
  routes.get('/report', async (c) => c.json(await startOrJoinRead(host, () => readReport(host))));
  return routes;
}

async function readReport(host: LinuxHost): Promise<SystemReport> {
  const { name, version } = readOsRelease(host);
  const [gpus, errorLines] = await Promise.all([
    listGpuNames(host),
    readRedactedErrors(host).catch(() => null),
  ]);
  const kernel = readAttributeSync(host, '/proc/sys/kernel/osrelease');
  return { os: `${name} ${version}`.trim(), kernel, gpus, errorLines };
}

async function readRedactedErrors(host: LinuxHost): Promise<ErrorLine[]> {
  const [stdout, privateNames] = await Promise.all([
    runCheckedCommand(host, 'readRecentErrors'),
    listPrivateNames(host),
  ]);
  // Without access to the system journal, journalctl prints nothing and exits with 0.
  if (stdout === '') await runCheckedCommand(host, 'checkJournalAccess');

  const lines = parseErrorLines(stdout);
  // One line can show that a word in another line is a host name.
  const loggedHostNames = lines.flatMap(({ message }) => findHostNames(message));
  const hostNames = [...privateNames.hostNames, ...loggedHostNames];
  const redactText = createRedactor({ ...privateNames, hostNames });
  return selectDistinctLines(lines)
    .reverse()
    .map(({ ts, source, message }) => ({
      ts,
      source: redactText(source),
      // Truncating first could leave a part of an address that no pattern matches.
      message: truncateMessage(redactText(message), MAX_ERROR_LINE_LENGTH),
    }));
}

/**
 * Omits stack traces, and keeps the newest of the messages that differ only in their numbers, so
 * that a loop hides no other error.
 */
function selectDistinctLines(newestFirstLines: ErrorLine[]): ErrorLine[] {
  const linesByTemplate = new Map<string, ErrorLine>();
  for (const line of newestFirstLines) {
    const [message = ''] = line.message.trim().split('\n', 1);
    const template = message.replace(/\d+/g, '0');
    if (message && !linesByTemplate.has(template))
      linesByTemplate.set(template, { ...line, message });
  }
  return [...linesByTemplate.values()].slice(0, MAX_ERROR_LINE_COUNT);
}
