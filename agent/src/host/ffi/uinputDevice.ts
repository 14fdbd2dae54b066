import { closeSync, constants, openSync, writeSync } from 'node:fs';
import { waitForDelay } from '@armrest/shared';
import { EV_ABS, EV_KEY, EV_REL } from '../evdevCodes';
import type { InputDevice, InputDeviceDescriptor } from '../inputHost.types';
import { packAxisSetup, packDeviceSetup, packEventReport } from './uinputStructs';

// Events are lost until udev has announced the device and its readers have opened it.
const DEVICE_ENUMERATION_DELAY_MS = 500;

const UINPUT_REQUESTS = {
  UI_DEV_CREATE: 0x5501,
  UI_DEV_SETUP: 0x405c5503,
  UI_ABS_SETUP: 0x401c5504,
  UI_SET_EVBIT: 0x40045564,
  UI_SET_KEYBIT: 0x40045565,
  UI_SET_RELBIT: 0x40045566,
  UI_SET_ABSBIT: 0x40045567,
  UI_SET_PHYS: 0x4008556c,
};

/** ioctl(2). A `Buffer` argument is passed by address. Returns -1 on failure. */
export type Ioctl = (fileDescriptor: number, request: number, argument: number | Buffer) => number;

export async function createUinputDevice(
  uinputPath: string,
  descriptor: InputDeviceDescriptor,
  callIoctl: Ioctl,
): Promise<InputDevice> {
  const fileDescriptor = openSync(uinputPath, constants.O_WRONLY | constants.O_NONBLOCK);
  try {
    registerDevice(fileDescriptor, descriptor, callIoctl);
  } catch (error) {
    closeSync(fileDescriptor);
    throw error;
  }
  const createdAtMs = performance.now();
  await waitForDelay(DEVICE_ENUMERATION_DELAY_MS);
  return {
    createdAtMs,
    writeEvents: (events) => {
      writeSync(fileDescriptor, packEventReport(events));
    },
    // The kernel destroys the device when its file closes.
    destroyDevice: () => closeSync(fileDescriptor),
  };
}

function registerDevice(
  fileDescriptor: number,
  descriptor: InputDeviceDescriptor,
  callIoctl: Ioctl,
): void {
  type RequestName = keyof typeof UINPUT_REQUESTS;

  function sendRequest(requestName: RequestName, argument: number | Buffer): void {
    if (callIoctl(fileDescriptor, UINPUT_REQUESTS[requestName], argument) < 0) {
      throw new Error(`ioctl failed: request=${requestName} device=${descriptor.name}`);
    }
  }

  function declareCodes(type: number, requestName: RequestName, codes: readonly number[]): void {
    if (codes.length > 0) sendRequest('UI_SET_EVBIT', type);
    for (const code of codes) sendRequest(requestName, code);
  }

  const absoluteAxisCodes = descriptor.absoluteAxes.map(({ code }) => code);
  declareCodes(EV_KEY, 'UI_SET_KEYBIT', descriptor.keyCodes);
  declareCodes(EV_REL, 'UI_SET_RELBIT', descriptor.relativeAxisCodes);
  declareCodes(EV_ABS, 'UI_SET_ABSBIT', absoluteAxisCodes);
  for (const axis of descriptor.absoluteAxes) sendRequest('UI_ABS_SETUP', packAxisSetup(axis));
  sendRequest('UI_SET_PHYS', Buffer.from(`${descriptor.physicalPath}\0`));
  sendRequest('UI_DEV_SETUP', packDeviceSetup(descriptor));
  sendRequest('UI_DEV_CREATE', 0);
}
