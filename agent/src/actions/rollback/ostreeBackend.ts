import * as z from 'zod';
import { parseJsonOutput } from '../../commands/parseJsonOutput';
import { runCheckedCommand } from '../../commands/runCommand';
import { runPrivilegedCommand } from '../../commands/runPrivilegedCommand';
import { hasHostPath, isProgramInstalled } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { getSystemPaths } from '../../host/systemPaths';
import { ApiError } from '../../http/apiError';
import type { Requester } from '../../http/http.types';
import type { InstalledVersions, OsVersion, RollbackBackend } from './rollback.types';

const SHORT_CHECKSUM_LENGTH = 10;

const deploymentSchema = z.object({
  /** `<os>-<checksum>.<serial>`. Two deployments can share a checksum. */
  id: z.string(),
  osname: z.string(),
  checksum: z.string(),
  serial: z.int(),
  version: z.string().nullish(),
  /** The commit's time, in seconds. */
  timestamp: z.number(),
  booted: z.boolean(),
  staged: z.boolean().default(false),
});
type Deployment = z.infer<typeof deploymentSchema>;

const statusSchema = z.object({ deployments: z.array(deploymentSchema) });

export function findOstreeBackend(host: LinuxHost): RollbackBackend | null {
  if (!isProgramInstalled(host, 'rpm-ostree')) return null;
  return {
    readVersions: async () => summarizeDeployments(host, await listDeployments(host)),
    selectVersion: (targetId, requester) => selectDeployment(host, targetId, requester),
    rebootCommandId: 'reboot',
  };
}

/** The deployment of the next boot comes first. */
async function listDeployments(host: LinuxHost): Promise<Deployment[]> {
  const stdout = await runCheckedCommand(host, 'listOstreeDeployments');
  return parseJsonOutput('rpm-ostree', stdout, statusSchema).deployments;
}

function summarizeDeployments(host: LinuxHost, deployments: Deployment[]): InstalledVersions {
  const bootedIndex = deployments.findIndex((deployment) => deployment.booted);
  const booted = deployments[bootedIndex];
  if (!booted) {
    const message = `No deployment is booted: deploymentCount=${deployments.length}`;
    throw new ApiError('command_failed', message);
  }
  // `rollback` selects the deployment after the booted one, and moves it to index 0. Once that has
  // booted, the deployment after it is the newer version.
  const previous = [deployments[0], deployments[bootedIndex + 1]].find(
    (other) => other && !other.booted && !other.staged && other.timestamp <= booted.timestamp,
  );
  return {
    booted: describeDeployment(booted),
    previous: previous ? describeDeployment(previous) : null,
    isPreviousSelected: previous === deployments[0],
    isUpdateStaged: deployments.some(({ staged }) => staged),
    losesPermissions: previous && isDeployedBeforeSetup(host, previous),
  };
}

/** Each deployment has its own /etc. An update copies it forward, but a rollback copies nothing. */
function isDeployedBeforeSetup(host: LinuxHost, { osname, checksum, serial }: Deployment): boolean {
  const rootDirectory = `/ostree/deploy/${osname}/deploy/${checksum}.${serial}`;
  const hasPath = (path: string) => hasHostPath(host, rootDirectory, path);
  return hasPath('/etc') && !hasPath(getSystemPaths(host).accessLists);
}

function describeDeployment({ id, version, checksum }: Deployment): OsVersion {
  return { id, version: version ?? checksum.slice(0, SHORT_CHECKSUM_LENGTH) };
}

async function selectDeployment(
  host: LinuxHost,
  targetId: string,
  requester: Requester,
): Promise<void> {
  const isSelected = async () => (await listDeployments(host))[0]?.id === targetId;
  // A second `rollback` would undo the first.
  if (await isSelected()) return;
  await runPrivilegedCommand(host, 'rollBackOstree', { requester });
  if (await isSelected()) return;
  throw new ApiError('command_failed', `Rollback did not select its target: targetId=${targetId}`);
}
