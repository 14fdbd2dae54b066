import { macAddressSchema } from '@armrest/shared';
import type { DiscoveredService } from '../../../platform/network.types';
import type { PlatformServices } from '../../../platform/platform.types';
import type { HostAddress } from '../../network/hostAddress';
import type { TvPairingTarget } from '../tv.types';
import { searchWebOsTvs } from './ssdpSearch';

const GOOGLE_TV_SERVICE_TYPE = 'androidtvremote2';
/** Some LG TVs ignore SSDP but advertise AirPlay. */
const AIRPLAY_SERVICE_TYPE = 'airplay';

export interface DiscoveredTv extends TvPairingTarget {
  /** In lowercase. Null for a TV that responded only to SSDP. */
  hostname: string | null;
}

function isWebOsService({ hostname, name, txt }: DiscoveredService): boolean {
  // Before Android 16, `hostname` is often the bare IP address.
  return /webos/i.test(`${hostname} ${name}`) || /^LGE?\b/i.test(txt.manufacturer ?? '');
}

function describeService(kind: DiscoveredTv['kind'], service: DiscoveredService): DiscoveredTv {
  const { ip, name, hostname, txt } = service;
  // Google TV's protocol reports no MAC address. Its TXT record `bt` is the only source.
  const macAddress = macAddressSchema.safeParse(txt.bt).data;
  const macAddresses = macAddress ? [macAddress] : [];
  return { kind, ip, name, hostname: hostname.toLowerCase(), macAddresses };
}

/**
 * Reports all TVs, one per IP address, on each change. Returns the function that stops the
 * discovery.
 */
export function discoverTvs(
  platform: Pick<PlatformServices, 'sockets' | 'openUdpSocket' | 'mdns'>,
  onChange: (tvs: DiscoveredTv[]) => void,
): () => void {
  const ssdpTvs: DiscoveredTv[] = [];
  let airPlayTvs: DiscoveredTv[] = [];
  let googleTvs: DiscoveredTv[] = [];

  function reportTvs(): void {
    const tvsByIp = new Map([...ssdpTvs, ...airPlayTvs, ...googleTvs].map((tv) => [tv.ip, tv]));
    onChange([...tvsByIp.values()].sort((first, second) => first.ip.localeCompare(second.ip)));
  }

  const stopGoogleTvBrowse = platform.mdns.browseServices(GOOGLE_TV_SERVICE_TYPE, (services) => {
    googleTvs = services.map((service) => describeService('googletv', service));
    reportTvs();
  });
  const stopAirPlayBrowse = platform.mdns.browseServices(AIRPLAY_SERVICE_TYPE, (services) => {
    airPlayTvs = services
      .filter(isWebOsService)
      .map((service) => describeService('webos', service));
    reportTvs();
  });

  const ssdpAbortController = new AbortController();
  const ssdpSearch = searchWebOsTvs(platform, ssdpAbortController.signal, (ip, name) => {
    ssdpTvs.push({ kind: 'webos', ip, name, hostname: null, macAddresses: [] });
    reportTvs();
  });
  // iOS refuses SSDP to an app without the multicast entitlement. mDNS needs none and continues.
  ssdpSearch.catch(() => ssdpAbortController.abort());

  return () => {
    ssdpAbortController.abort();
    stopGoogleTvBrowse();
    stopAirPlayBrowse();
  };
}

/**
 * Resolves a typed `.local` name to its IP address, or a typed IP address to its name and MAC
 * address.
 */
export function findDiscoveredTv(tvs: DiscoveredTv[], address: HostAddress): DiscoveredTv | null {
  const isMatch = (tv: DiscoveredTv) =>
    address.kind === 'ip' ? tv.ip === address.ip : tv.hostname === address.hostname;
  return tvs.find(isMatch) ?? null;
}
