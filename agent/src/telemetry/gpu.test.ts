import { createTestHost } from '../testing/createTestHost';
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

test('reads the GPU with the most VRAM', async () => {
  const host = createTestHost({ ...INTEGRATED_GPU_FILES, ...DISCRETE_GPU_FILES });

  expect(await readGpu(host)).toEqual({ temperatureC: 68, busyPct: 97 });
});

test('skips a suspended GPU', async () => {
  const host = createTestHost({
    ...INTEGRATED_GPU_FILES,
    ...DISCRETE_GPU_FILES,
    '/sys/class/drm/card1/device/power/runtime_status': 'suspended\n',
  });

  expect(await readGpu(host)).toEqual({ temperatureC: 41, busyPct: 0 });
});

test('does not report the idle integrated GPU in place of an NVIDIA GPU', async () => {
  const host = createTestHost({
    ...INTEGRATED_GPU_FILES,
    '/sys/class/drm/card1/device/vendor': '0x10de\n',
  });

  expect(await readGpu(host)).toEqual({ temperatureC: null, busyPct: null });
});

test('returns null without a GPU', async () => {
  expect(await readGpu(createTestHost())).toBeNull();
});
