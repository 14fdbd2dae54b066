import * as z from 'zod';
import { COMMAND_TABLE } from '../../commands/commandTable';
import { parseJsonOutput } from '../../commands/parseJsonOutput';
import { runCheckedCommand } from '../../commands/runCommand';
import { hasHostPath } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { readOsRelease } from '../../telemetry/osRelease';
import { readLastUpdate, readOsHistory } from './osHistory';
import type { InstalledVersions, RollbackBackend } from './rollback.types';

const HELPER_COMMAND_IDS = ['rebootOtherSlot', 'rebootOtherSlotLegacy'] as const;
// SteamOS also has a `dev` slot, and verity slots without a boot name.
const BOOT_NAMES = ['A', 'B'];

const slotSchema = z.object({
  bootname: z.string().nullish(),
  state: z.string(),
  /** `good` when the slot's image is complete and has no failed boot attempt. */
  boot_status: z.string().nullish(),
});
const raucStatusSchema = z.object({
  /** The name of the next boot's slot, such as `rootfs.0`. */
  boot_primary: z.string().nullish(),
  slots: z.array(z.record(z.string(), slotSchema)),
});

export function findSteamOsBackend(host: LinuxHost): RollbackBackend | null {
  const rebootCommandId = HELPER_COMMAND_IDS.find((commandId) =>
    hasHostPath(host, ...COMMAND_TABLE[commandId].argv),
  );
  return rebootCommandId ? { readVersions: () => readSlotVersions(host), rebootCommandId } : null;
}

/**
 * RAUC stores no version for SteamOS's slots. An update is written to the slot that is not running,
 * so the other slot holds the version that the last update replaced.
 */
async function readSlotVersions(host: LinuxHost): Promise<InstalledVersions> {
  const { version } = readOsRelease(host);
  const otherSlot = await readOtherSlot(host).catch(() => null);
  const otherVersion = otherSlot?.isBootable ? readLastUpdate(host)?.replaced.version : undefined;
  // The helper selects the other slot before it reboots, and a blocked reboot leaves it selected.
  const isRollbackPending = readOsHistory(host)?.rollbackRequest?.nextBootId === null;
  return {
    booted: { id: version, version },
    previous: otherVersion ? { id: otherVersion, version: otherVersion } : null,
    isPreviousSelected: otherSlot?.isNextBoot === true && isRollbackPending,
    isUpdateStaged: otherSlot?.isNextBoot === true && !isRollbackPending,
  };
}

async function readOtherSlot(
  host: LinuxHost,
): Promise<{ isBootable: boolean; isNextBoot: boolean } | null> {
  const stdout = await runCheckedCommand(host, 'listSteamOsSlots');
  const status = parseJsonOutput('rauc', stdout, raucStatusSchema);
  const [otherSlot, secondInactiveSlot] = status.slots
    .flatMap((slotByName) => Object.entries(slotByName))
    .filter(([, { bootname, state }]) => BOOT_NAMES.includes(bootname ?? '') && state !== 'booted');
  if (!otherSlot || secondInactiveSlot) return null;
  const [slotName, slot] = otherSlot;
  return { isBootable: slot.boot_status === 'good', isNextBoot: status.boot_primary === slotName };
}
