import type { DiscoveredService } from '../../platform/network.types';
import type { AgentProfile, Box } from '../../types/box.types';
import { formatMdnsHostname } from '../network/hostAddress';

/**
 * The saved boxes on which an agent with a new key can be a reinstallation. Only the user can
 * decide: two handhelds that use one dock have the same hostname, IP address and MAC address.
 * `expectedBoxId` is the box whose Pair again was pressed.
 */
export function listSimilarBoxes(
  boxes: Box[],
  { hostname, lastIp, macAddresses }: AgentProfile,
  expectedBoxId: string | undefined,
): Box[] {
  return boxes.filter(
    (box) =>
      box.id === expectedBoxId ||
      (box.hostname === hostname && box.lastIp === lastIp) ||
      box.macAddresses.some((address) => macAddresses.includes(address)),
  );
}

/** True when `service` has the hostname or the last IP address of `box`. */
export function isSimilarService(box: Box, service: DiscoveredService): boolean {
  return service.ip === box.lastIp || formatMdnsHostname(service.hostname) === box.hostname;
}
