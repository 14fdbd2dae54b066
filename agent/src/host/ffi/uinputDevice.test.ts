import { fstatSync, readFileSync } from 'node:fs';
import { createTestHost } from '../../testing/createTestHost';
import { resolveHostPath } from '../hostFiles';
import type { InputDeviceDescriptor } from '../inputHost.types';
import { createUinputDevice } from './uinputDevice';

const DESCRIPTOR: InputDeviceDescriptor = {
  name: 'Pad',
  physicalPath: 'test/0',
  identity: { busType: 3, vendor: 0x045e, product: 0x028e, version: 0x0110 },
  keyCodes: [304],
  relativeAxisCodes: [],
  absoluteAxes: [{ code: 1, minimum: -32768, maximum: 32767, fuzz: 16, flat: 128 }],
};

const parseHex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const createUinputFile = () => resolveHostPath(createTestHost({ '/uinput': '' }), '/uinput');

async function createDevice() {
  const uinputPath = createUinputFile();
  const callIoctl = jest.fn().mockReturnValue(0);
  const creation = createUinputDevice(uinputPath, DESCRIPTOR, { callIoctl });
  await jest.advanceTimersByTimeAsync(500);
  return { device: await creation, callIoctl, uinputPath };
}

jest.useFakeTimers();

test('declares the codes, ranges and identity before it creates the device', async () => {
  const { callIoctl } = await createDevice();

  expect(callIoctl.mock.calls.map((call) => call.slice(1))).toEqual([
    [0x40045564, 1],
    [0x40045565, 304],
    [0x40045564, 3],
    [0x40045567, 1],
    [0x401c5504, parseHex('0100 0000 00000000 0080ffff ff7f0000 10000000 80000000 00000000')],
    [0x4008556c, Buffer.from('test/0\0')],
    [0x405c5503, parseHex(`0300 5e04 8e02 1001 506164 ${'00'.repeat(81)}`)],
    [0x5501, 0],
  ]);
});

test('writes each event as 24 bytes and appends SYN_REPORT', async () => {
  const { device, uinputPath } = await createDevice();

  device.writeEvents([{ type: 3, code: 1, value: -2 }]);

  expect(readFileSync(uinputPath)).toEqual(
    parseHex(`${'00'.repeat(16)} 0300 0100 feffffff ${'00'.repeat(24)}`),
  );
});

test('closes the file when the device is destroyed', async () => {
  const { device, callIoctl } = await createDevice();

  device.destroyDevice();

  expect(() => fstatSync(callIoctl.mock.calls[0][0])).toThrow('EBADF');
});

test('closes the file and names the request when an ioctl fails', async () => {
  const callIoctl = jest.fn().mockReturnValue(-1);

  await expect(createUinputDevice(createUinputFile(), DESCRIPTOR, { callIoctl })).rejects.toThrow(
    'request=UI_SET_EVBIT device=Pad',
  );
  expect(() => fstatSync(callIoctl.mock.calls[0][0])).toThrow('EBADF');
});

test('rejects when the uinput file is missing', async () => {
  const uinputPath = resolveHostPath(createTestHost(), '/uinput');

  await expect(createUinputDevice(uinputPath, DESCRIPTOR, {})).rejects.toThrow('ENOENT');
});
