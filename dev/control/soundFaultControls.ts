import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import type { Control } from './control.types';

/** The causes of missing sound, and the faults that make their fixes fail. */
export function buildSoundFaultControls({ audio, systemd }: SimulatedBox): Control[] {
  return [
    { label: 'Mute box', runControl: () => audio.setMuted(true) },
    { label: 'Set box volume to 0', runControl: () => audio.setVolume(0) },
    { label: 'Select the headset output', runControl: () => audio.setActiveOutput('bluetooth') },
    { label: 'Remove the HDMI output', runControl: () => audio.removeHdmiOutput() },
    {
      label: 'Fail pipewire-pulse',
      runControl: () => systemd.setUnitState('user/pipewire-pulse.service', 'failed'),
    },
    { label: 'wpctl changes do nothing', runControl: () => (audio.ignoresChanges = true) },
    {
      label: audio.failsAfterRestart
        ? 'PipeWire restart succeeds'
        : 'PipeWire fails after a restart',
      runControl: () => (audio.failsAfterRestart = !audio.failsAfterRestart),
    },
    {
      label: audio.isPipeWireRunning ? 'Stop PipeWire' : 'Start PipeWire',
      runControl: () => (audio.isPipeWireRunning = !audio.isPipeWireRunning),
    },
    {
      label: audio.hasCecVolume ? 'HDMI volume in PipeWire' : 'HDMI volume over CEC',
      runControl: () => (audio.hasCecVolume = !audio.hasCecVolume),
    },
  ];
}
