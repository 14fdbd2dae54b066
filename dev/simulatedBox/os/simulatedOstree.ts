import { createHash } from 'node:crypto';
import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import type { SimulatedBox } from '../simulatedBox';
import type { SimulatedMachine } from '../simulatedMachine';
import type { OsImages } from './osImages';

/** `rpm-ostree status --json` and `rpm-ostree rollback`, with the rules and errors of its daemon. */
export function installRpmOstree({ machine, systemd }: SimulatedBox, images: OsImages): void {
  machine.installProgram('rpm-ostree', ([verb]) => {
    if (verb === 'status') {
      writeDeployments(machine, images);
      return { stdout: formatStatus(images) };
    }
    if (systemd.logind.isPolkitDenied) {
      return createFailure('rpmostreed OS operation Rollback not allowed for user');
    }
    return runRollback(images);
  });
}

function writeDeployments(machine: SimulatedMachine, { bootOrder }: OsImages): void {
  for (const { buildDate, hasSetupFiles } of bootOrder) {
    const etcDirectory = `/ostree/deploy/default/deploy/${computeChecksum(buildDate)}.0/etc`;
    const setupFilePath = `${etcDirectory}/tmpfiles.d/armrest-agent-${machine.profile.userName}.conf`;
    machine.writeFile(`${etcDirectory}/hostname`, machine.profile.hostname);
    if (hasSetupFiles) machine.writeFile(setupFilePath, '');
    else machine.removePath(setupFilePath);
  }
}

function computeChecksum(buildDate: string): string {
  return createHash('sha256').update(buildDate).digest('hex');
}

function formatStatus({ bootOrder, booted, staged }: OsImages): string {
  const deployments = bootOrder.map((image) => {
    const checksum = computeChecksum(image.buildDate);
    return {
      id: `default-${checksum}.0`,
      osname: 'default',
      checksum,
      serial: 0,
      version: formatOstreeVersion(image.buildDate),
      timestamp: Date.parse(image.buildDate) / 1000,
      booted: image === booted,
      staged: image === staged,
      pinned: false,
    };
  });
  return JSON.stringify({ deployments, transaction: null, 'cached-update': null });
}

export function formatOstreeVersion(buildDate: string): string {
  return `44.${buildDate.replaceAll('-', '')}`;
}

function runRollback(images: OsImages): Partial<ProgramResult> {
  const { bootOrder, booted, staged } = images;
  if (images.rollbackFault === 'command_fails') {
    return createFailure('Transaction in progress: upgrade');
  }
  if (bootOrder.length === 1) return createFailure('No rollback deployment found');
  if (staged) return createFailure('Staged deployment (remove with cleanup -p)');
  // Without a deployment after the booted one, the daemon selects the booted one again.
  images.selectImage(bootOrder[bootOrder.indexOf(booted) + 1] ?? booted);
  return {};
}

function createFailure(message: string): Partial<ProgramResult> {
  return { exitCode: 1, stderr: `error: ${message}\n` };
}
