import type { DiscoveredService } from '../../../platform/network.types';
import type { PlatformServices } from '../../../platform/platform.types';
import type { NetworkTvKind, TvPairingTarget } from '../tv.types';
import { assignedMacAddressSchema } from '../tvAddresses';
import { searchSsdpTvs } from './ssdpSearch';

const GOOGLE_TV_SERVICE_TYPE = 'androidtvremote2';
/** Some LG and Samsung TVs ignore SSDP but advertise AirPlay. */
const AIRPLAY_SERVICE_TYPE = 'airplay';

export interface DiscoveredTv extends TvPairingTarget {
  /** In lowercase. Null for a TV that responded only to SSDP. */
  hostname: string | null;
}

function classifyAirPlayService({ hostname, name, txt }: DiscoveredService): NetworkTvKind | null {
  const { manufacturer = '' } = txt;
  if (/^Samsung/i.test(manufacturer)) return 'tizen';
  // Before Android 16, `hostname` is often the bare IP address.
  return /webos/i.test(`${hostname} ${name}`) || /^LGE?\b/i.test(manufacturer) ? 'webos' : null;
}

function describeService(kind: NetworkTvKind, service: DiscoveredService): DiscoveredTv {
  const { ip, name, hostname, txt } = service;
  // `bt` is the Bluetooth address, which identifies a Google TV but cannot wake it.
  const deviceId =
    kind === 'googletv' ? assignedMacAddressSchema.safeParse(txt.bt).data : undefined;
  return { kind, ip, name, hostname: hostname.toLowerCase(), deviceId };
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
    airPlayTvs = services.flatMap((service) => {
      const kind = classifyAirPlayService(service);
      return kind ? describeService(kind, service) : [];
    });
    reportTvs();
  });

  const ssdpAbortController = new AbortController();
  const ssdpSearch = searchSsdpTvs(platform, ssdpAbortController.signal, (tv) => {
    ssdpTvs.push({ ...tv, hostname: null });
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
