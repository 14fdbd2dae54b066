import type { LinuxHost } from '@armrest/agent/src/host/linuxHost.types';
import { replaceFile } from '@armrest/agent/src/host/replaceFile';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { SIMULATED_PIN } from './boxProfiles';
import { convertToJpeg } from './screen/imageEncoding';
import type { SimulatedBox } from './simulatedBox';
import { PRIORITY } from './systemd/journalFixtures';
import { monitorPowerSignals } from './systemd/signalMonitor';

const FOREGROUND_TIMEOUT_MS = 60_000;

export function createSimulatedHost(box: SimulatedBox, network: SimulatedNetwork): LinuxHost {
  const { machine, hardware, input, systemd } = box;
  const { hostname, userName, homeDirectory, interfaceName, macAddress } = machine.profile;
  return {
    rootDirectory: machine.rootDirectory,
    hostname,
    userName,
    homeDirectory,
    configDirectory: `${homeDirectory}/.config`,
    runtimeDirectory: machine.runtimeDirectory,
    programDirectories: ['/usr/bin'],
    executablePath: machine.executablePath,

    getTimeMs: () => Date.now() + box.clockOffsetMs,
    generatePin: () => SIMULATED_PIN,
    writeLogLine: (line, priority = 'info') =>
      systemd.appendJournalLines('user/armrest-agent.service', [line], PRIORITY[priority]),
    runProgram: (request) => machine.runProgram(request),
    streamProgram: (request) =>
      request.argv[0] === 'bluetoothctl'
        ? box.controllers.runBluetoothctl(request)
        : monitorPowerSignals(machine, request),
    async runForegroundProgram(argv) {
      const { exitCode } = await machine.runProgram({ argv, timeoutMs: FOREGROUND_TIMEOUT_MS });
      return exitCode;
    },
    signalProcess: (processId) => machine.endProcess(processId),
    replaceFile(resolvedPath, content, mode) {
      const code = machine.writeErrorCode;
      if (code)
        throw Object.assign(new Error(`${code}: write failed: path=${resolvedPath}`), { code });
      replaceFile(resolvedPath, content, mode);
    },
    readFilesystemUsage: (mountPoint) => hardware.readFilesystemUsage(mountPoint),
    convertToJpeg: (imagePath, maxWidthPx) =>
      convertToJpeg(machine.resolvePath(imagePath), maxWidthPx),
    listInterfaceAddresses: () => [
      { interfaceName, macAddress, family: 'IPv4', address: box.ip, prefixLength: 24 },
    ],
    sendBroadcast(payload, broadcastAddress, port) {
      network.sendDatagram(payload, broadcastAddress, port);
      return Promise.resolve();
    },
    advertiseService({ name }) {
      throw new Error(`An agent on loopback must not advertise: name=${name}`);
    },
    getMonotonicTimeMs: input.getMonotonicTimeMs,
    createInputDevice: input.createInputDevice,
    loadKeymap: input.loadKeymap,
  };
}
