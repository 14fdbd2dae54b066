import { SIMULATED_PIN } from '../simulatedBox/boxProfiles';
import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import { DISPLAY_MANAGER_UNIT, GAME_MODE_UNIT } from '../simulatedBox/systemd/unitCatalog';
import { buildActionFaultControls } from './actionFaultControls';
import type { Control, ControlSection } from './control.types';
import { buildSoundFaultControls } from './soundFaultControls';
import { buildSteamControls } from './steamControls';
import { buildControllerControls, buildScreenControls } from './peripheralControls';
import { buildRescueControls } from './rescueControls';

function buildControls(box: SimulatedBox): Control[] {
  const { machine, power, systemd, hardware, audio, input } = box;
  if (power.state !== 'on') {
    return [{ label: 'Power on', runControl: () => power.pressPowerButton() }];
  }
  if (!box.isAgentRunning) return [{ label: 'Start agent', runControl: () => box.startAgent() }];

  function setPermissionsDenied(areDenied: boolean) {
    systemd.setJournalAccessDenied(areDenied);
    systemd.setPolkitDenied(areDenied);
    input.hasUinputAccess = !areDenied;
  }

  return [
    { label: 'Stop agent', runControl: () => box.stopAgent() },
    { label: 'Revoke phones', runControl: () => box.revokeAllDevices() },
    { label: 'Reinstall agent', runControl: () => box.reinstallAgent() },
    { label: 'Fail telemetry', runControl: () => box.setTelemetryFailing(true) },
    { label: 'Recover telemetry', runControl: () => box.setTelemetryFailing(false) },
    { label: 'Sleep without notice', runControl: () => power.shutDownTo('asleep') },
    { label: 'Start Game Mode', runControl: () => systemd.setSession('game') },
    { label: 'Start Desktop', runControl: () => systemd.setSession('desktop') },
    {
      label: 'Fail display manager',
      runControl: () => systemd.setUnitState(DISPLAY_MANAGER_UNIT, 'failed'),
    },
    {
      label: 'Crash-loop Game Mode',
      runControl: () => systemd.setUnitState(GAME_MODE_UNIT, 'crash-looping'),
    },
    ...buildActionFaultControls(box),
    ...buildSoundFaultControls(box),
    ...buildSteamControls(box),
    ...buildRescueControls(box),
    { label: 'Disable HDMI output', runControl: () => hardware.setConnectorDisabled(true) },
    { label: 'Unplug HDMI', runControl: () => hardware.setCableUnplugged(true) },
    { label: 'Plug in HDMI', runControl: () => hardware.setCableUnplugged(false) },
    ...(['amdgpu', 'xe', 'nvidia', 'outdated-nvidia'] as const).map((driver) => ({
      label: `GPU: ${driver}`,
      runControl: () => hardware.setGpuDriver(driver),
    })),
    { label: 'Hang game disk', runControl: () => hardware.setMountHung(true) },
    { label: 'Recover game disk', runControl: () => hardware.setMountHung(false) },
    { label: 'Fill home disk', runControl: () => hardware.setHomeNearlyFull(true) },
    { label: 'Free home disk', runControl: () => hardware.setHomeNearlyFull(false) },
    ...(['ENOSPC', 'EROFS', null] as const).map((errorCode) => ({
      label: `State writes: ${errorCode ?? 'succeed'}`,
      runControl() {
        machine.writeErrorCode = errorCode;
      },
    })),
    ...(['us', 'fr', 'de'] as const).map((layoutName) => ({
      label: `Keyboard layout: ${layoutName}`,
      runControl: () => input.setKeyboardLayout(layoutName),
    })),
    ...buildScreenControls(box),
    ...buildControllerControls(box),
    { label: 'Start rumble', runControl: () => input.setRumble(0xffff, 0xffff) },
    { label: 'Stop rumble', runControl: () => input.setRumble(0, 0) },
    { label: 'Start media player', runControl: () => audio.startMediaPlayer() },
    { label: 'Stop media player', runControl: () => audio.stopMediaPlayer() },
    {
      label: input.hasUinputAccess ? 'Deny agent permissions' : 'Grant agent permissions',
      runControl: () => setPermissionsDenied(input.hasUinputAccess),
    },
    {
      label: hardware.isWakeOnLanEnabled ? 'Disable Wake-on-LAN' : 'Enable Wake-on-LAN',
      runControl: () => hardware.setWakeOnLanEnabled(!hardware.isWakeOnLanEnabled),
    },
  ];
}

export function buildBoxSection(box: SimulatedBox): ControlSection {
  return {
    title: box.profile.hostname,
    statusFields: {
      Address: box.ip,
      PIN: SIMULATED_PIN,
      Power: box.power.state,
      'OS build': box.os.images.booted.buildDate,
      Session: box.systemd.getSession(),
      'Recorded actions': JSON.stringify(box.systemd.getRecordedActions()),
      'CEC volume': JSON.stringify(box.audio.cecDeviceVolume),
      Pad: JSON.stringify(box.input.getPadState()),
      Mouse: JSON.stringify(box.input.getMouseState()),
      Shortcuts: JSON.stringify(box.input.getShortcuts()),
      'Typed text': JSON.stringify(box.input.getTypedText()),
    },
    controls: buildControls(box),
  };
}
