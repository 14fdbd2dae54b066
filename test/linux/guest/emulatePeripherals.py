"""Emulates a Bluetooth LE pad on the adapter hci1, and an advertising mouse on hci2."""

import dbus
import dbus.service
from dbus.mainloop.glib import DBusGMainLoop
from gi.repository import GLib

PAD_ADAPTER = "/org/bluez/hci1"
MOUSE_ADAPTER = "/org/bluez/hci2"
GAMEPAD_APPEARANCE = 0x3C4
MOUSE_APPEARANCE = 0x3C2
BATTERY_PERCENT = 12
# A gamepad whose report 1 has eight buttons and two 8-bit axes.
REPORT_MAP = bytes.fromhex(
    "05010905a1018501 050919012908150025017501 95088102 0501093009311581257f750895028102 c0"
)
CHARACTERISTIC = "org.bluez.GattCharacteristic1"
DESCRIPTOR = "org.bluez.GattDescriptor1"

DBusGMainLoop(set_as_default=True)
bus = dbus.SystemBus()


class PropertyObject(dbus.service.Object):
    def __init__(self, path, interface, **properties):
        super().__init__(bus, path)
        self.path = dbus.ObjectPath(path)
        self.interface = interface
        self.properties = properties

    @dbus.service.method(dbus.PROPERTIES_IFACE, "s", "a{sv}")
    def GetAll(self, _interface):
        return self.properties


class Characteristic(PropertyObject):
    @dbus.service.method(CHARACTERISTIC, "a{sv}", "ay")
    def ReadValue(self, options):
        return self.properties["Value"][options.get("offset", 0) :]

    @dbus.service.method(CHARACTERISTIC)
    def StartNotify(self):
        pass


class Descriptor(PropertyObject):
    @dbus.service.method(DESCRIPTOR, "a{sv}", "ay")
    def ReadValue(self, _options):
        return self.properties["Value"]


class GattApplication(dbus.service.Object):
    def __init__(self):
        super().__init__(bus, "/pad")
        self.children = []

    def add_child(self, child_class, interface, parent_path, uuid, **properties):
        path = f"{parent_path}/uuid{uuid}"
        self.children.append(child_class(path, interface, UUID=uuid, **properties))
        return dbus.ObjectPath(path)

    def add_service(self, uuid):
        return self.add_child(PropertyObject, "org.bluez.GattService1", "/pad", uuid, Primary=True)

    def add_characteristic(self, service, uuid, value, flags=("read",)):
        properties = {"Service": service, "Flags": list(flags), "Value": dbus.ByteArray(bytes(value))}
        return self.add_child(Characteristic, CHARACTERISTIC, service, uuid, **properties)

    def add_descriptor(self, parent, uuid, value):
        properties = {"Characteristic": parent, "Flags": ["read"], "Value": dbus.ByteArray(bytes(value))}
        self.add_child(Descriptor, DESCRIPTOR, parent, uuid, **properties)

    @dbus.service.method("org.freedesktop.DBus.ObjectManager", "", "a{oa{sa{sv}}}")
    def GetManagedObjects(self):
        return {child.path: {child.interface: child.properties} for child in self.children}


class PairingAgent(dbus.service.Object):
    @dbus.service.method("org.bluez.Agent1", "o")
    def RequestAuthorization(self, device_path):
        # Answering for the box's adapter too would hide that the box has no pairing agent.
        if not device_path.startswith(PAD_ADAPTER):
            raise dbus.DBusException(name="org.bluez.Error.Rejected")


def get_interface(path, interface):
    return dbus.Interface(bus.get_object("org.bluez", path), interface)


def register_object(register_method, path):
    """Registers asynchronously, because BlueZ reads the object before it replies."""
    register_method(
        path,
        {},
        reply_handler=lambda: print("Registered", path, flush=True),
        error_handler=lambda error: print("Registration failed:", path, error, flush=True),
    )


def start_advertising(adapter_path, path, name, appearance):
    get_interface(adapter_path, dbus.PROPERTIES_IFACE).Set("org.bluez.Adapter1", "Alias", name)
    PropertyObject(
        path,
        "org.bluez.LEAdvertisement1",
        Type="peripheral",
        LocalName=name,
        Appearance=dbus.UInt16(appearance),
        ServiceUUIDs=["1812"],
        Discoverable=True,
    )
    manager = get_interface(adapter_path, "org.bluez.LEAdvertisingManager1")
    register_object(manager.RegisterAdvertisement, path)


application = GattApplication()
hid_service = application.add_service("1812")
application.add_characteristic(hid_service, "2a4a", [0x11, 0x01, 0, 0x02])  # HID Information
application.add_characteristic(hid_service, "2a4b", REPORT_MAP)
report = application.add_characteristic(hid_service, "2a4d", [0, 0, 0], ("read", "notify"))
application.add_descriptor(report, "2908", [1, 1])  # Report Reference: input report 1
battery_service = application.add_service("180f")
application.add_characteristic(battery_service, "2a19", [BATTERY_PERCENT], ("read", "notify"))
register_object(get_interface(PAD_ADAPTER, "org.bluez.GattManager1").RegisterApplication, "/pad")

PairingAgent(bus, "/agent")
agent_manager = get_interface("/org/bluez", "org.bluez.AgentManager1")
agent_manager.RegisterAgent("/agent", "NoInputNoOutput")
agent_manager.RequestDefaultAgent("/agent")

start_advertising(PAD_ADAPTER, "/advertisement/pad", "Test Pad", GAMEPAD_APPEARANCE)
start_advertising(MOUSE_ADAPTER, "/advertisement/mouse", "Test Mouse", MOUSE_APPEARANCE)
GLib.MainLoop().run()
