import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands, stubPrograms } from '../testing/stubPrograms';
import { readGpu } from './gpu';

const INTEGRATED_GPU_FILES = {
  '/sys/class/drm/card0/device/mem_info_vram_total': '536870912\n',
  '/sys/class/drm/card0/device/gpu_busy_percent': '0\n',
  '/sys/class/drm/card0/device/hwmon/hwmon3/temp1_input': '41000\n',
};
const DISCRETE_GPU_FILES = {
  '/sys/class/drm/card1/device/mem_info_vram_total': '17163091968\n',
  '/sys/class/drm/card1/device/gpu_busy_percent': '97\n',
  '/sys/class/drm/card1/device/hwmon/hwmon5/temp1_input': '68000\n',
};
const IDLE_DISCRETE_GPU_FILES = {
  ...DISCRETE_GPU_FILES,
  '/sys/class/drm/card1/device/gpu_busy_percent': '0\n',
};
const ARC_GPU_FILES = {
  '/sys/class/drm/card1/device/hwmon/hwmon5/temp10_input': '52000\n',
  '/sys/class/drm/card1/device/hwmon/hwmon5/temp2_input': '71000\n',
  '/sys/class/drm/card1/device/hwmon/hwmon5/temp3_input': '80000\n',
};

function buildDisplayFiles(connectorName: string, enabled = 'enabled') {
  return {
    [`/sys/class/drm/${connectorName}/status`]: 'connected\n',
    [`/sys/class/drm/${connectorName}/enabled`]: `${enabled}\n`,
  };
}

test.each([
  {
    name: 'an Arc card that drives the TV',
    files: { ...ARC_GPU_FILES, ...buildDisplayFiles('card1-HDMI-A-1') },
    expected: { temperatureC: 71, busyPct: null },
  },
  {
    name: 'an Arc card while no display is connected',
    files: ARC_GPU_FILES,
    expected: { temperatureC: 71, busyPct: null },
  },
  {
    name: "the card that drives the TV instead of the built-in panel's",
    files: {
      ...ARC_GPU_FILES,
      ...buildDisplayFiles('card0-eDP-1'),
      ...buildDisplayFiles('card1-DP-1'),
    },
    expected: { temperatureC: 71, busyPct: null },
  },
  {
    name: 'the card with more VRAM while no display is connected',
    files: IDLE_DISCRETE_GPU_FILES,
    expected: { temperatureC: 68, busyPct: 0 },
  },
  {
    name: 'the integrated one when it drives the TV and the card idles',
    files: { ...IDLE_DISCRETE_GPU_FILES, ...buildDisplayFiles('card0-HDMI-A-1') },
    expected: { temperatureC: 41, busyPct: 0 },
  },
  {
    name: "the integrated one when the card's display is disabled",
    files: {
      ...ARC_GPU_FILES,
      ...buildDisplayFiles('card0-HDMI-A-1'),
      ...buildDisplayFiles('card1-DP-1', 'disabled'),
    },
    expected: { temperatureC: 41, busyPct: 0 },
  },
  {
    name: 'the card that renders for it',
    files: { ...DISCRETE_GPU_FILES, ...buildDisplayFiles('card0-HDMI-A-1') },
    expected: { temperatureC: 68, busyPct: 97 },
  },
])('beside an integrated GPU, reads $name', async ({ files, expected }) => {
  expect(await readGpu(createTestHost({ ...INTEGRATED_GPU_FILES, ...files }))).toEqual(expected);
});

test('skips a suspended GPU', async () => {
  const host = createTestHost({
    ...INTEGRATED_GPU_FILES,
    ...DISCRETE_GPU_FILES,
    '/sys/class/drm/card1/device/power/runtime_status': 'suspended\n',
  });

  expect(await readGpu(host)).toEqual({ temperatureC: 41, busyPct: 0 });
});

describe('with an NVIDIA card that drives the TV', () => {
  function createNvidiaHost(reply: { stdout: string; exitCode?: number }) {
    const host = createTestHost({
      ...INTEGRATED_GPU_FILES,
      ...buildDisplayFiles('card1-HDMI-A-1'),
      '/sys/class/drm/card1/device/vendor': '0x10de\n',
      '/sys/class/drm/card1/device/uevent': 'DRIVER=nvidia\nPCI_SLOT_NAME=0000:01:00.0\n',
      '/usr/bin/nvidia-smi': '',
    });
    stubPrograms(host, { 'nvidia-smi': reply });
    return host;
  }

  test.each([
    ['66, 93\n', { temperatureC: 66, busyPct: 93 }],
    ['66, [N/A]\n', { temperatureC: 66, busyPct: null }],
  ])('reads the output %j of nvidia-smi', async (stdout, expected) => {
    expect(await readGpu(createNvidiaHost({ stdout }))).toEqual(expected);
  });

  test('selects the card by its PCI address', async () => {
    const host = createNvidiaHost({ stdout: '66, 93\n' });

    await readGpu(host);

    expect(listExecutedCommands(host)[0]).toContain('--id=0000:01:00.0');
  });

  test('rejects instead of reading the idle integrated GPU when nvidia-smi fails', async () => {
    const stdout = 'Failed to initialize NVML: Driver/library version mismatch\n';

    await expect(readGpu(createNvidiaHost({ stdout, exitCode: 18 }))).rejects.toThrow(
      'no temperature',
    );
  });
});

test('returns null without a GPU', async () => {
  expect(await readGpu(createTestHost())).toBeNull();
});
