"""Creates a USB HID pad through /dev/uhid. The kernel's generic driver registers its battery."""

import errno
import select
import struct

UHID_GET_REPORT, UHID_GET_REPORT_REPLY, UHID_CREATE2, UHID_INPUT2 = 9, 10, 11, 12
UHID_EVENT_BYTES = 4380
BUS_USB = 3
BATTERY_PERCENT = 80
REPORT_INTERVAL_S = 0.5
# A gamepad with eight buttons, two 8-bit axes and a Battery Strength from 0 to 100.
DESCRIPTOR = bytes.fromhex(
    "05010905a101 050919012908150025017501 95088102 0501093009311581257f750895028102"
    "0506092015002564750895018102 c0"
)

with open("/dev/uhid", "r+b", buffering=0) as uhid:
    identity = (b"Wired Pad", b"", b"wired", len(DESCRIPTOR), BUS_USB, 0x1209, 0x0001, 1, 0)
    uhid.write(struct.pack("<I128s64s64sHHIIII", UHID_CREATE2, *identity) + DESCRIPTOR)
    while True:
        uhid.write(struct.pack("<IH4B", UHID_INPUT2, 4, 0, 0, 0, BATTERY_PERCENT))
        if not select.select([uhid], [], [], REPORT_INTERVAL_S)[0]:
            continue
        event_type, request_id = struct.unpack_from("<II", uhid.read(UHID_EVENT_BYTES))
        if event_type == UHID_GET_REPORT:
            uhid.write(struct.pack("<IIHH", UHID_GET_REPORT_REPLY, request_id, errno.EIO, 0))
