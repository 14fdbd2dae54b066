import { DEFAULT_AGENT_PORT, fingerprintSchema } from '@armrest/shared';
import type { DiscoveredService } from '../../platform/network.types';
import type { AgentTarget } from '../agent/agentSocket';
import {
  formatMdnsHostname,
  parseHostAddress,
  type HostAddressErrorReason,
} from '../network/hostAddress';

type PairingTargetResult =
  | { isValid: true; target: AgentTarget }
  | { isValid: false; reason: HostAddressErrorReason | 'unknown_hostname' | 'ambiguous_hostname' };

/**
 * Before Android 16, `service.hostname` is a reverse lookup such as `bazzite.lan` or the bare IP.
 * The instance name, which is the hostname with a fingerprint suffix, is reliable everywhere.
 */
function listHostnames(service: DiscoveredService): string[] {
  return [service.hostname, service.name.replace(/-[0-9a-f]+$/, '')].map(formatMdnsHostname);
}

/** The target for an entry of the discovery list. */
export function buildPairingTarget({ ip, port, txt }: DiscoveredService): AgentTarget {
  return { ip, port, expectedFingerprint: fingerprintSchema.safeParse(txt.fp).data };
}

/**
 * Resolves the text of the address field. A hostname is looked up in `services`, because the
 * `.local` resolver of Android has no timeout.
 */
export function resolvePairingTarget(
  text: string,
  services: readonly DiscoveredService[],
): PairingTargetResult {
  const result = parseHostAddress(text);
  if (!result.isValid) return result;
  const { address } = result;

  if (address.kind === 'ip') {
    // The advertised fingerprint is not used, so a stale mDNS record cannot block a typed IP.
    const advertisedPort = services.find(({ ip }) => ip === address.ip)?.port;
    const port = address.port ?? advertisedPort ?? DEFAULT_AGENT_PORT;
    return { isValid: true, target: { ip: address.ip, port } };
  }

  const [service, ...otherServices] = services.filter((candidate) =>
    listHostnames(candidate).includes(address.hostname),
  );
  if (!service) return { isValid: false, reason: 'unknown_hostname' };
  if (otherServices.length > 0) return { isValid: false, reason: 'ambiguous_hostname' };
  const port = address.port ?? service.port;
  return { isValid: true, target: buildPairingTarget({ ...service, port }) };
}
