import { readSavedState } from '@armrest/agent/src/state/stateStore';
import { writeStateFile } from '@armrest/agent/src/state/stateFile';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import type { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import { createSimulatedHost } from '@armrest/dev/simulatedBox/simulatedHost';

/** Restarts the agent with `count` earlier incorrect PINs, whose lock has ended, and an open PIN. */
export async function seedPinFailures(simulatedBox: SimulatedBox, count: number): Promise<void> {
  await simulatedBox.stopAgent();
  const host = createSimulatedHost(simulatedBox, new SimulatedNetwork());
  const pinFailures = count > 0 ? { count, lastFailedAtMs: 0 } : null;
  writeStateFile(host, 'state.json', { ...readSavedState(host), pinFailures });
  await simulatedBox.startAgent();
  await simulatedBox.openPairing();
}
