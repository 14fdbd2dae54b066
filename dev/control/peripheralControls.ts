import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import type { Control } from './control.types';

export function buildScreenControls({ screen }: SimulatedBox): Control[] {
  return [
    ...(['none', 'black', 'no_file'] as const).map((fault) => ({
      label: `Screen capture fault: ${fault}`,
      runControl: () => (screen.fault = fault),
    })),
    { label: 'Remove capture programs', runControl: () => screen.setProgramsInstalled(false) },
    { label: 'Install capture programs', runControl: () => screen.setProgramsInstalled(true) },
  ];
}

export function buildControllerControls({ controllers }: SimulatedBox): Control[] {
  return [
    ...['DualSense', 'Xbox'].map((name) => {
      const { isConnected } = controllers.getDevice(name);
      return {
        label: `Turn ${name} pad ${isConnected ? 'off' : 'on'}`,
        runControl: () => controllers.setPadOn(name, !isConnected),
      };
    }),
    {
      label: 'Make 8BitDo pad connectable',
      runControl: () => (controllers.getDevice('8BitDo').power = 'on'),
    },
    {
      label: 'Put Pro Controller in pairing mode',
      runControl: () => (controllers.getDevice('Pro Controller').power = 'pairing-mode'),
    },
    ...(['none', 'rejected', 'no_key'] as const).map((fault) => ({
      label: `Pad pairing fault: ${fault}`,
      runControl: () => (controllers.pairingFault = fault),
    })),
    ...(['on', 'off', 'blocked'] as const).map((state) => ({
      label: `Bluetooth adapter: ${state}`,
      runControl: () => (controllers.adapterState = state),
    })),
    { label: 'Stop BlueZ', runControl: () => controllers.setBluezRunning(false) },
    { label: 'Start BlueZ', runControl: () => controllers.setBluezRunning(true) },
  ];
}
