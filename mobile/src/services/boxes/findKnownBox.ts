import type { AgentProfile, Box } from '../../types/box.types';

/**
 * One shared MAC address is not enough, because two handhelds that use one dock both report the
 * dock's. One list may extend the other, because a handheld reports that address only while docked.
 */
function hasSameHardware(first: AgentProfile, second: AgentProfile): boolean {
  const sharedCount = first.macAddresses.filter((address) =>
    second.macAddresses.includes(address),
  ).length;
  const shorterLength = Math.min(first.macAddresses.length, second.macAddresses.length);
  return sharedCount > 0 && sharedCount === shorterLength;
}

/**
 * The saved box that a newly paired agent runs on, also when a reinstallation has changed its key.
 * `expectedBoxId` is the box whose Pair again was pressed; the user can still choose another agent.
 */
export function findKnownBox(
  boxes: Box[],
  profile: AgentProfile,
  expectedBoxId: string | undefined,
): Box | undefined {
  const { certFingerprint, hostname, lastIp } = profile;
  return (
    boxes.find((box) => box.certFingerprint === certFingerprint) ??
    boxes.find(
      (box) => box.id === expectedBoxId && box.hostname === hostname && box.lastIp === lastIp,
    ) ??
    boxes.find((box) => hasSameHardware(box, profile))
  );
}
