import { pollUntil, waitForDelay } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { listHostDirectorySync, readHostFileSync, readHostLinkSync } from '../host/hostFiles';
import { STEAM_PROCESS_NAME } from '../steam/steamClient';
import { GAMEPAD_MODEL } from './deviceDescriptors';

// SDL, through which Steam reads pads, scans /dev/input this often when it has no udev or inotify.
const SDL_SCAN_INTERVAL_MS = 3000;
// Steam configures a pad after it has opened the device.
const PAD_SETUP_DELAY_MS = 200;

/**
 * The kernel delivers an event only to a process that has the device open, so an earlier tap is lost.
 * Resolves at once when Steam is not running or its open files cannot be read.
 */
export async function waitForSteamToOpenPad(
  context: AgentContext,
  physicalPath: string,
): Promise<void> {
  const devicePath = findPadDevicePath(context, physicalPath);
  if (devicePath === null) return;
  const canProceed = () => {
    const openPaths = listSteamOpenPaths(context);
    return openPaths.length === 0 || openPaths.includes(devicePath);
  };
  if (canProceed()) return;
  await pollUntil(canProceed, { timeoutMs: SDL_SCAN_INTERVAL_MS });
  await waitForDelay(PAD_SETUP_DELAY_MS);
}

/** A player's pad, mouse and keyboard have the same `physicalPath`. */
function findPadDevicePath({ host }: AgentContext, physicalPath: string): string | null {
  const deviceBlocks = readHostFileSync(host, '/proc/bus/input/devices')?.split('\n\n') ?? [];
  const padBlock = deviceBlocks.find(
    (block) => block.includes(GAMEPAD_MODEL.name) && block.includes(`Phys=${physicalPath}\n`),
  );
  const nodeName = /^H: Handlers=.*\b(event\d+)/m.exec(padBlock ?? '')?.[1];
  return nodeName ? `/dev/input/${nodeName}` : null;
}

function listSteamOpenPaths({ host, processScanner }: AgentContext): string[] {
  return processScanner.findProcesses(STEAM_PROCESS_NAME).flatMap(({ processId }) => {
    const directory = `/proc/${processId}/fd`;
    return listHostDirectorySync(host, directory).flatMap(
      (fileDescriptor) => readHostLinkSync(host, `${directory}/${fileDescriptor}`) ?? [],
    );
  });
}
