import { fetchWakeOnLanStatus } from '../services/agent/api/wakeOnLan.api';
import { canSendBroadcast } from '../services/network/wakeOnLan';
import { hasLastPollSucceeded } from '../services/polling/liveState';
import { getWakeSupport, type WakeSupport } from '../services/wake/wake.service';
import { getPairedBox } from './boxLookup';
import type { CoreRuntime } from './coreRuntime';

/** Checks that the box accepts a magic packet, and that the phone or another box can broadcast one. */
export async function checkWakeSupport(runtime: CoreRuntime, boxId: string): Promise<WakeSupport> {
  const { platform, boxesStore, phoneStore, pollBox } = runtime;
  const { box, client } = getPairedBox(runtime, boxId);
  const boxSupport = getWakeSupport(await fetchWakeOnLanStatus(client), box.macAddresses);
  if (boxSupport !== 'enabled') return boxSupport;
  if (await canSendBroadcast(platform, phoneStore.getState().subnet)) return 'enabled';

  const otherBoxes = boxesStore.getState().boxes.filter(({ id }) => id !== boxId);
  const liveStates = await Promise.all(otherBoxes.map(({ id }) => pollBox(id)));
  return liveStates.some(hasLastPollSucceeded) ? 'relayed' : 'unicast_only';
}
