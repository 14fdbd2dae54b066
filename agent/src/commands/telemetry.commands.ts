import type { CommandGroup } from './command.types';

export const TELEMETRY_COMMANDS = {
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
} satisfies CommandGroup;
