import { closeSync, constants, openSync, writeSync } from 'node:fs';
import { waitForDelay } from '@armrest/shared';
import { EV_ABS, EV_FF, EV_KEY, EV_REL, FF_RUMBLE } from '../evdevCodes';
import type { InputDevice, InputDeviceDescriptor } from '../inputHost.types';
import { serveForceFeedback, type EventReader } from './uinputForceFeedback';
import {
  createRequestSender,
  type Ioctl,
  type UinputRequestName,
  type UinputRequestSender,
} from './uinputRequests';
import { packAxisSetup, packDeviceSetup, packEventReport } from './uinputStructs';

// Events are lost until udev has announced the device and its readers have opened it.
const DEVICE_ENUMERATION_DELAY_MS = 500;

/** The operations that Node's own APIs lack. */
export interface UinputBindings {
  callIoctl: Ioctl;
  /** The reader holds a duplicate of `fileDescriptor` until it is cancelled. */
  openEventReader: (fileDescriptor: number) => EventReader;
}

export async function createUinputDevice(
  uinputPath: string,
  descriptor: InputDeviceDescriptor,
  { callIoctl, openEventReader }: UinputBindings,
): Promise<InputDevice> {
  const fileDescriptor = openSync(uinputPath, constants.O_RDWR | constants.O_NONBLOCK);
  const sendRequest = createRequestSender(callIoctl, fileDescriptor, descriptor.name);
  const listener = descriptor.forceFeedbackListener;
  let reader: EventReader | undefined;
  try {
    registerDevice(descriptor, sendRequest);
    if (listener) {
      reader = openEventReader(fileDescriptor);
      serveForceFeedback(reader, sendRequest, listener).catch(listener.onError);
    }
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
    // The kernel destroys the device when its last file descriptor closes.
    destroyDevice: () => {
      const closeFile = () => closeSync(fileDescriptor);
      if (reader) void reader.cancel().then(closeFile, closeFile);
      else closeFile();
    },
  };
}

function registerDevice(descriptor: InputDeviceDescriptor, sendRequest: UinputRequestSender): void {
  function declareCodes(type: number, name: UinputRequestName, codes: readonly number[]): void {
    if (codes.length > 0) sendRequest('UI_SET_EVBIT', type);
    for (const code of codes) sendRequest(name, code);
  }

  const absoluteAxisCodes = descriptor.absoluteAxes.map(({ code }) => code);
  declareCodes(EV_KEY, 'UI_SET_KEYBIT', descriptor.keyCodes);
  declareCodes(EV_REL, 'UI_SET_RELBIT', descriptor.relativeAxisCodes);
  declareCodes(EV_ABS, 'UI_SET_ABSBIT', absoluteAxisCodes);
  declareCodes(EV_FF, 'UI_SET_FFBIT', descriptor.forceFeedbackListener ? [FF_RUMBLE] : []);
  for (const axis of descriptor.absoluteAxes) sendRequest('UI_ABS_SETUP', packAxisSetup(axis));
  sendRequest('UI_SET_PHYS', Buffer.from(`${descriptor.physicalPath}\0`));
  sendRequest('UI_DEV_SETUP', packDeviceSetup(descriptor));
  sendRequest('UI_DEV_CREATE', 0);
}
