// The ioctl requests of linux/uinput.h on a 64-bit machine.
const UINPUT_REQUESTS = {
  UI_DEV_CREATE: 0x5501,
  UI_DEV_SETUP: 0x405c5503,
  UI_ABS_SETUP: 0x401c5504,
  UI_SET_EVBIT: 0x40045564,
  UI_SET_KEYBIT: 0x40045565,
  UI_SET_RELBIT: 0x40045566,
  UI_SET_ABSBIT: 0x40045567,
  UI_SET_FFBIT: 0x4004556b,
  UI_SET_PHYS: 0x4008556c,
  UI_BEGIN_FF_UPLOAD: 0xc06855c8,
  UI_END_FF_UPLOAD: 0x406855c9,
  UI_BEGIN_FF_ERASE: 0xc00c55ca,
  UI_END_FF_ERASE: 0x400c55cb,
};

export type UinputRequestName = keyof typeof UINPUT_REQUESTS;
/** Throws when the ioctl fails. */
export type UinputRequestSender = (name: UinputRequestName, argument: number | Buffer) => void;

/** ioctl(2). A `Buffer` argument is passed by address. Returns -1 on failure. */
export type Ioctl = (fileDescriptor: number, request: number, argument: number | Buffer) => number;

export function createRequestSender(
  callIoctl: Ioctl,
  fileDescriptor: number,
  deviceName: string,
): UinputRequestSender {
  return function sendRequest(name, argument) {
    if (callIoctl(fileDescriptor, UINPUT_REQUESTS[name], argument) < 0) {
      throw new Error(`ioctl failed: request=${name} device=${deviceName}`);
    }
  };
}
