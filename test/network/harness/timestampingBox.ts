import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { NetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { readDeviceWrites, type DeviceWrite } from '../../benchmarks/fixtures/homeFiles';
import { TIMESTAMPING_AGENT_PATH } from '../../benchmarks/fixtures/executables';
import { spawnAgent } from '../../support/agent/compiledAgent';
import { pairThroughServices } from '../../support/agent/pairClient';
import type { NetworkHost } from './networkHost';

/** Runs the output of `compileTimestampingAgent` on `host`, and pairs the phone with it. */
export async function startTimestampingBox(
  { commandPrefix }: NetworkHost,
  services: NetworkServices,
) {
  const homeDirectory = mkdtempSync(join(tmpdir(), 'armrest-agent-'));
  const options = { commandPrefix, listenArguments: [] };
  const agent = await spawnAgent(TIMESTAMPING_AGENT_PATH, homeDirectory, options);
  const { client } = await pairThroughServices(services, await agent.openPairing());

  /** Resolves to everything that the agent wrote to its devices. */
  async function stopBox(): Promise<DeviceWrite[]> {
    client.closeConnections();
    await agent.stopAgent();
    const writes = readDeviceWrites(homeDirectory);
    rmSync(homeDirectory, { recursive: true, force: true });
    return writes;
  }

  return { client, stopBox };
}
