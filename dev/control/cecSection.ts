import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import type { ControlSection } from './control.types';

export function buildCecSection({ cec, profile }: SimulatedBox): ControlSection {
  const { tv } = cec;
  return {
    title: `HDMI-CEC TV on ${profile.hostname}`,
    statusFields: {
      Power: tv.powerState,
      'Shows the box': String(tv.isShowingBox),
      'Adapter configured by': cec.osdName ?? 'nobody',
      Keys: JSON.stringify(tv.pressedKeys),
    },
    controls: [
      { label: 'Standby', runControl: () => tv.enterStandby() },
      { label: 'Turn on', runControl: () => tv.receiveImageViewOn() },
      {
        label: tv.isCecEnabled ? 'Disable CEC' : 'Enable CEC',
        runControl: () => (tv.isCecEnabled = !tv.isCecEnabled),
      },
      {
        label: tv.allowsPowerOn ? 'Ignore power-on' : 'Accept power-on',
        runControl: () => (tv.allowsPowerOn = !tv.allowsPowerOn),
      },
      {
        label: tv.allowsPowerOff ? 'Ignore power-off' : 'Accept power-off',
        runControl: () => (tv.allowsPowerOff = !tv.allowsPowerOff),
      },
      {
        label: tv.dropsHotplugInStandby ? 'Keep hotplug in standby' : 'Drop hotplug in standby',
        runControl: () => (tv.dropsHotplugInStandby = !tv.dropsHotplugInStandby),
      },
      {
        label: tv.hasSoundbar ? 'Remove soundbar' : 'Add soundbar',
        runControl: () => (tv.hasSoundbar = !tv.hasSoundbar),
      },
      {
        label: cec.hasDeviceAccess ? 'Deny adapter access' : 'Grant adapter access',
        runControl: () => (cec.hasDeviceAccess = !cec.hasDeviceAccess),
      },
      { label: 'Remove adapter', runControl: () => cec.setAdapterPresent(false) },
      { label: 'Add adapter', runControl: () => cec.setAdapterPresent(true) },
    ],
  };
}
