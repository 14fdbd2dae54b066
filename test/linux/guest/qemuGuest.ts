import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listenOnPort } from '@armrest/agent/src/http/listenOnPort';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { DOWNLOAD_PATH, getSshConfigPath, waitForBoot } from './guestShell';

const PROJECT_DIRECTORY = join(__dirname, '../../..');
const IMAGE_DIRECTORY = join(PROJECT_DIRECTORY, 'output/linux-guest');
const EXECUTABLE_PATH = join(PROJECT_DIRECTORY, 'agent/dist/armrest-agent-linux-x64');

let qemuProcess: ChildProcess | undefined;

export function hasGuestImage(): boolean {
  return existsSync(join(IMAGE_DIRECTORY, 'disk.img'));
}

/** Test files run in their own module registry, so they find the guest through the environment. */
export async function startGuest(): Promise<void> {
  const buildOptions = { cwd: PROJECT_DIRECTORY, stdio: 'inherit' } as const;
  execFileSync(join(PROJECT_DIRECTORY, '.ci/build-guest-image'), buildOptions);
  execFileSync('npm', ['run', '--silent', 'build:agent'], buildOptions);

  const [sshPort, agentPort] = await Promise.all([findFreePort(), findFreePort()]);
  process.env.GUEST_SSH_CONFIG_PATH = writeSshConfig(sshPort);
  process.env.GUEST_AGENT_PORT = String(agentPort);
  qemuProcess = spawnQemu(sshPort, agentPort);
  await Promise.race([waitForBoot(), once(qemuProcess, 'exit')]);
  if (qemuProcess.exitCode !== null) {
    throw new Error(`QEMU exited during the boot: exitCode=${qemuProcess.exitCode}`);
  }
  execFileSync('scp', ['-F', getSshConfigPath(), EXECUTABLE_PATH, `root@guest:${DOWNLOAD_PATH}`]);
}

export function stopGuest(): void {
  qemuProcess?.kill('SIGKILL');
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const { port } = await listenOnPort(server, '127.0.0.1', 0);
  await once(server.close(), 'close');
  return port;
}

function writeSshConfig(sshPort: number): string {
  const directory = mkdtempSync(join(tmpdir(), 'armrest-guest-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  const configPath = join(directory, 'ssh-config');
  writeFileSync(
    configPath,
    `HostName 127.0.0.1
    Port ${sshPort}
    IdentityFile "${IMAGE_DIRECTORY}/ssh-key"
    IdentityAgent none
    BatchMode yes
    StrictHostKeyChecking no
    UserKnownHostsFile /dev/null
    LogLevel ERROR
    ConnectTimeout 15
    ServerAliveInterval 10
    ControlMaster auto
    ControlPath "${directory}/%r"
    ControlPersist yes`,
  );
  return configPath;
}

function spawnQemu(sshPort: number, agentPort: number): ChildProcess {
  const forwards = [
    `hostfwd=tcp:127.0.0.1:${sshPort}-:22`,
    `hostfwd=tcp:127.0.0.1:${agentPort}-:${DEFAULT_AGENT_PORT}`,
  ];
  // prettier-ignore
  const qemuArguments = [
    '-accel', 'tcg,thread=multi', '-machine', 'q35', '-cpu', 'max', '-smp', '2', '-m', '1536',
    '-nodefaults', '-display', 'none', '-serial', 'file:console.log', '-device', 'virtio-rng-pci',
    '-kernel', 'vmlinuz', '-initrd', 'initrd.img',
    // The kernel's timer check can fail when the host is busy.
    '-append', 'root=/dev/vda rw console=ttyS0 quiet mitigations=off no_timer_check',
    // `snapshot` discards every write, and `restrict` drops all traffic but the forwards.
    '-drive', 'file=disk.img,format=raw,if=virtio,snapshot=on',
    '-nic', `user,model=virtio-net-pci,restrict=on,ipv6=off,${forwards.join(',')}`,
  ];
  // The parent-death signal ends QEMU also when Jest is killed and runs no teardown.
  return spawn('setpriv', ['--pdeathsig=KILL', 'qemu-system-x86_64', ...qemuArguments], {
    cwd: IMAGE_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
