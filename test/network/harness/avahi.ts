import { join } from 'node:path';
import type { DiscoveredService, MdnsBrowser } from '@armrest/mobile/src/platform/network.types';
import { pollUntil } from '@armrest/shared';
import { waitUntil } from '../../support/waitUntil';
import type { NetworkHost } from './networkHost';

const CONFIG_PATH = join(__dirname, 'avahi-daemon.conf');
// An abstract socket belongs to its network namespace, so each host has a bus of its own.
const BUS_ADDRESS = 'unix:abstract=avahi';
const BUS_VARIABLE = `DBUS_SYSTEM_BUS_ADDRESS=${BUS_ADDRESS}`;
// The path of the daemon's PID file is fixed, so each daemon gets a private /run.
const DAEMON_SCRIPT =
  'mount -t tmpfs tmpfs /run && exec avahi-daemon --no-drop-root --no-chroot --file "$0"';

export async function startAvahi(host: NetworkHost): Promise<void> {
  const busOptions = ['--session', '--print-address', `--address=${BUS_ADDRESS}`];
  const bus = host.startProgram(['dbus-daemon', ...busOptions]);
  await waitUntil(() => bus.outputLines.some((line) => line.startsWith(BUS_ADDRESS)));

  const daemonArgv = ['unshare', '--mount', 'sh', '-c', DAEMON_SCRIPT, CONFIG_PATH];
  const daemon = host.startProgram(['env', BUS_VARIABLE, ...daemonArgv]);
  await waitUntil(() => daemon.outputLines.some((line) => line.includes('startup complete')));
}

/** The app's mDNS interface on the daemon that `startAvahi` started on `host`. */
export function createAvahiBrowser(host: NetworkHost): MdnsBrowser {
  const browseServices: MdnsBrowser['browseServices'] = (serviceType, onChange) => {
    const services = new Map<string, DiscoveredService>();
    const argv = ['avahi-browse', '--parsable', '--resolve', `_${serviceType}._tcp`];
    const browser = host.startProgram(['env', BUS_VARIABLE, ...argv], (line) => {
      const [eventSymbol, , , name = '', , , ...resolvedFields] = line.split(';');
      if (eventSymbol === '=') services.set(name, parseResolvedService(name, resolvedFields));
      if (eventSymbol === '-') services.delete(name);
      onChange([...services.values()]);
    });
    return () => void browser.stopProgram();
  };

  return {
    browseServices,
    async resolveService(serviceType, serviceName, timeoutMs) {
      let service: DiscoveredService | null = null;
      const stopBrowsing = browseServices(serviceType, (services) => {
        service = services.find(({ name }) => name === serviceName) ?? null;
      });
      return pollUntil(() => service, { timeoutMs, intervalMs: 5 }).finally(stopBrowsing);
    },
    checkLocalNetworkAccess: () => Promise.resolve('granted'),
  };
}

function parseResolvedService(name: string, fields: string[]): DiscoveredService {
  const [hostname = '', ip = '', port, txtField = ''] = fields;
  const txt: Record<string, string> = {};
  for (const [, key = '', value = ''] of txtField.matchAll(/"([^=]+)=([^"]*)"/g)) txt[key] = value;
  return { name, hostname, ip, port: Number(port), txt };
}
