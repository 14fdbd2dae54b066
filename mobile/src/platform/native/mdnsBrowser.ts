import { createCallDeduplicator, raceWithTimeout } from '@armrest/shared';
import { IPv4 } from 'ipaddr.js';
import Zeroconf, { type Service } from 'react-native-zeroconf';
import { formatSubnetCidr } from '../../utils/subnetCidr';
import type { DiscoveredService, MdnsBrowser } from '../network.types';
import type { PlatformServices } from '../platform.types';

// iOS advertises this type during the access check. With the agent's type, other phones would list
// this phone as a box. app.config.ts declares it in NSBonjourServices.
const ACCESS_PROBE_SERVICE_TYPE = 'armrest-probe';
const BROWSE_RESTART_DELAY_MS = 2000;
// Android never settles a resolution that `NsdManager` refuses with an exception.
const MAX_PENDING_RESOLUTION_MS = 60_000;
const MS_PER_SECOND = 1000;

/** An agent before 1.2.0 also advertises the addresses of its container bridges, which a phone cannot reach. */
function selectIp(ips: string[], phoneCidr: string | null): string | undefined {
  const isInPhoneSubnet = (ip: string) =>
    phoneCidr !== null && IPv4.parse(ip).match(IPv4.parseCIDR(phoneCidr));
  return ips.find(isInPhoneSubnet) ?? ips[0];
}

function convertService(
  { name, host, ipv4, port, txt }: Service,
  phoneCidr: string | null,
): DiscoveredService | null {
  const ip = selectIp(ipv4, phoneCidr);
  if (!ip) return null;
  // An agent's SRV target is its instance name, so it advertises the box's hostname in TXT. For
  // other services, `host` comes from a reverse lookup before Android 16 and can be an IP address.
  const hostname = (txt.host ?? host).replace(/\.$/, '');
  return { name, hostname, ip, port, txt };
}

function browseServices(
  serviceType: string,
  onChange: (services: DiscoveredService[]) => void,
  getPhoneCidr: () => string | null,
): () => void {
  // An instance runs one scan, so concurrent browses cannot share one.
  const zeroconf = new Zeroconf();
  const startScan = () => zeroconf.scan({ type: serviceType });
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  zeroconf.on('update', () => {
    // A service has only its name until it is resolved.
    const resolvedServices = Object.values(zeroconf.getServices()).filter(
      (service) => 'ipv4' in service,
    );
    onChange(resolvedServices.flatMap((service) => convertService(service, getPhoneCidr()) ?? []));
  });
  zeroconf.on('error', ({ serviceName }) => {
    if (serviceName) return;
    // An error that names no service ends the scan, as it does while local network access is denied.
    clearTimeout(restartTimer);
    restartTimer = setTimeout(startScan, BROWSE_RESTART_DELAY_MS);
  });
  startScan();

  return () => {
    clearTimeout(restartTimer);
    zeroconf.removeDeviceListeners();
    zeroconf.stop();
  };
}

export function createMdnsBrowser(
  watchNetworkStatus: PlatformServices['watchNetworkStatus'],
): MdnsBrowser {
  let phoneCidr: string | null = null;
  watchNetworkStatus(({ subnet }) => {
    phoneCidr = formatSubnetCidr(subnet);
  });

  const zeroconf = new Zeroconf();
  // This instance only resolves. Without a scan id, its listeners would store every scan's results.
  zeroconf.removeDeviceListeners();
  const startOrJoinResolution = createCallDeduplicator<string, Service>();

  return {
    browseServices: (serviceType, onChange) =>
      browseServices(serviceType, onChange, () => phoneCidr),

    resolveService(serviceType, serviceName, timeoutMs) {
      const query = { type: serviceType, name: serviceName, timeout: timeoutMs / MS_PER_SECOND };
      // Before Android 14, resolutions run one at a time. Retries for boxes that are off would fill
      // that queue faster than it drains, and discovery waits in the same queue.
      const resolution = startOrJoinResolution(`${serviceName}.${serviceType}`, () =>
        raceWithTimeout(zeroconf.resolveService(query), MAX_PENDING_RESOLUTION_MS, 'mDNS query'),
      );
      // The native timeout excludes the time in the queue.
      return raceWithTimeout(resolution, timeoutMs, 'mDNS resolution').then(
        (service) => convertService(service, phoneCidr),
        () => null,
      );
    },

    checkLocalNetworkAccess: () =>
      zeroconf.checkLocalNetworkAccess({ type: ACCESS_PROBE_SERVICE_TYPE }),
  };
}
