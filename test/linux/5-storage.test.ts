import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import {
  clearShaderCaches,
  fetchStorageListing,
} from '@armrest/mobile/src/services/agent/api/storage.api';
import type { CacheClearResult } from '@armrest/shared';
import { ensureSetup, pairPhone, restartAgent, waitForAgent } from './guest/guestAgent';
import { runCheckedInGuest, runInGuest } from './guest/guestShell';
import { retryOnTimeout } from './guest/retry';

const STEAM_ROOT = '~deck/.local/share/Steam';
const APPS_DIRECTORY = `${STEAM_ROOT}/steamapps`;
const CACHE_BYTES = 40_000_000;

let client: AgentClient;

async function readFreeGb(): Promise<number> {
  const { disk } = await retryOnTimeout(() => fetchStorageListing(client));
  return disk.totalGb - disk.usedGb;
}

function runInAppsDirectory(user: 'deck' | 'root', ...commands: string[]): Promise<string> {
  return runCheckedInGuest(user, [`cd ${APPS_DIRECTORY}`, ...commands].join(' && '));
}

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
});

afterAll(async () => {
  client.closeConnections();
  await runInGuest('root', `umount ${APPS_DIRECTORY}/shadercache/30/mounted`);
  await runCheckedInGuest('root', `rm --recursive --force ${STEAM_ROOT}`);
  await restartAgent();
});

describe('clearing shader caches on a full filesystem, without Steam', () => {
  let initialFreeGb: number;
  let result: CacheClearResult;

  beforeAll(async () => {
    await runCheckedInGuest('deck', `mkdir --parents ${APPS_DIRECTORY}`);
    await runInAppsDirectory(
      'deck',
      'mkdir --parents compatdata/10 shadercache/10/pipelines shadercache/30/mounted',
      'echo progress > compatdata/10/slot1.sav',
      `fallocate --length=${CACHE_BYTES} shadercache/10/pipelines/cache.foz`,
      'ln --symbolic "$PWD/compatdata" shadercache/10/pipelines/link',
      'ln --symbolic "$PWD/compatdata/10" shadercache/20',
    );
    await runInAppsDirectory('root', 'mount --bind compatdata shadercache/30/mounted');
    // fallocate fails, and ext4 keeps the blocks that it got. Root takes any that remain.
    await runInGuest('deck', `sync; fallocate --length=8G ${STEAM_ROOT}/filler`);
    await runInGuest('root', `fallocate --length=2M ${STEAM_ROOT}/remainder`);
    initialFreeGb = await readFreeGb();
    await waitForAgent(client);
    result = await clearShaderCaches(client);
  });

  test('frees the space of the cache', async () => {
    expect(initialFreeGb).toBe(0);
    expect(result).toEqual({ deletedBytes: CACHE_BYTES, skippedAppIds: [] });
    expect(await readFreeGb()).toBeGreaterThan(CACHE_BYTES / 2 / 1e9);
  });

  test('keeps the save file that two links and a bind mount lead to', async () => {
    expect(await runInAppsDirectory('deck', 'cat compatdata/10/slot1.sav')).toBe('progress');
    expect(await runInAppsDirectory('deck', 'ls shadercache')).toBe('20\n30');
  });
});
