import type { CommandGroup } from './command.types';

export const HARDWARE_COMMANDS = {
  queryNvidiaGpu: {
    purpose: 'Read the temperature and load of an NVIDIA GPU',
    argv: [
      'nvidia-smi',
      '--id={gpuId}',
      '--query-gpu=temperature.gpu,utilization.gpu',
      '--format=csv,noheader,nounits',
    ],
    timeoutMs: 5000,
    isReadOnly: true,
  },
  showWirelessWakeTriggers: {
    purpose: 'Read whether the Wi-Fi adapter wakes the box on a magic packet',
    argv: ['iw', 'phy', '{phyName}', 'wowlan', 'show'],
    timeoutMs: 1000,
    isReadOnly: true,
  },
} satisfies CommandGroup;
