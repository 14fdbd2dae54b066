import { AGENT_SERVICE_TYPE, pollUntil } from '@armrest/shared';
import type { MdnsBrowser } from '../../platform/network.types';
import { formatMdnsHostname } from '../network/hostAddress';

const LOOKUP_TIMEOUT_MS = 1500;

/**
 * Returns a function that resolves to the hostname that the agent with `fingerprint` advertises, or
 * to undefined. Results are cached, so that a lost mDNS response does not change a later result.
 */
export function createHostnameLookup(mdns: MdnsBrowser) {
  const hostnamesByFingerprint = new Map<string, string>();

  return async function lookUpHostname(fingerprint: string): Promise<string | undefined> {
    const getHostname = () => hostnamesByFingerprint.get(fingerprint);
    if (hostnamesByFingerprint.has(fingerprint)) return getHostname();

    const stopBrowsing = mdns.browseServices(AGENT_SERVICE_TYPE, (services) => {
      for (const { txt, hostname } of services) {
        if (txt.fp) hostnamesByFingerprint.set(txt.fp, formatMdnsHostname(hostname));
      }
    });
    return pollUntil(getHostname, { timeoutMs: LOOKUP_TIMEOUT_MS }).finally(stopBrowsing);
  };
}
