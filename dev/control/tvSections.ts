import type { FakeGoogleTv } from '../fakeTv/fakeGoogleTv';
import type { FakeTizenTv } from '../fakeTv/fakeTizenTv';
import type { FakeTv } from '../fakeTv/fakeTv';
import type { FakeWebOsTv } from '../fakeTv/fakeWebOsTv';
import type { SimulatedHome } from '../simulatedHome';
import type { Control, ControlSection } from './control.types';

const RECENT_KEY_COUNT = 10;
const ADDRESS_TOGGLE_MASK = 0x40;
const TIZEN_MODELS = ['2015', '2016', 'current', 'frame'] as const;
const PROMPT_ANSWERS = ['accept', 'deny', 'ignore'] as const;

/** Alternates between two addresses, such as 127.0.1.20 and 127.0.1.84. */
function getOtherAddress(ip: string): string {
  return ip.replace(/\d+$/, (hostNumber) => String(Number(hostNumber) ^ ADDRESS_TOGGLE_MASK));
}

/** `statusFields` and `controls` are those of the TV's own protocol. */
function buildTvSection(
  tv: FakeTv,
  statusFields: ControlSection['statusFields'],
  controls: Control[],
): ControlSection {
  const isOn = tv.getState().power === 'on';
  return {
    title: tv.name,
    statusFields: {
      Address: tv.ip,
      ...statusFields,
      State: JSON.stringify(tv.getState()),
      'Recent keys': JSON.stringify(tv.recordedKeys.slice(-RECENT_KEY_COUNT)),
      'Last app': tv.launchedAppIds.at(-1) ?? 'none',
      'Last text': tv.submittedTexts.at(-1) ?? 'none',
    },
    controls: [
      {
        label: isOn ? 'Power off' : 'Power on',
        runControl: () => tv.setState({ power: isOn ? 'off' : 'on' }),
      },
      { label: 'Mute', runControl: () => tv.setState({ isMuted: true }) },
      { label: 'Set volume to 0', runControl: () => tv.setState({ volume: 0 }) },
      { label: 'Select HDMI 1', runControl: () => tv.setState({ inputId: 'HDMI_1' }) },
      { label: 'Forget phones', runControl: () => tv.clearPairings() },
      {
        label: tv.wakesOnMagicPacket ? 'Disable Wake-on-LAN' : 'Enable Wake-on-LAN',
        runControl: () => (tv.wakesOnMagicPacket = !tv.wakesOnMagicPacket),
      },
      {
        label: tv.ignoresPowerOff ? 'Accept power-off' : 'Ignore power-off',
        runControl: () => (tv.ignoresPowerOff = !tv.ignoresPowerOff),
      },
      { label: 'Change IP address', runControl: () => tv.setIp(getOtherAddress(tv.ip)) },
      { label: 'Replace certificate', runControl: () => tv.replaceCertificate() },
      {
        label: tv.isUnresponsive ? 'Respond again' : 'Stop responding',
        runControl: () => (tv.isUnresponsive = !tv.isUnresponsive),
      },
      ...controls,
    ],
  };
}

/** For a TV that pairs through a prompt and accepts text. */
function buildPromptingTvSection(
  tv: FakeWebOsTv | FakeTizenTv,
  controls: Control[],
): ControlSection {
  const { prompt } = tv;
  const answerControls = [
    { label: 'Accept prompt', runControl: () => prompt.accept() },
    { label: 'Deny prompt', runControl: () => prompt.deny() },
  ];
  const policyControls = PROMPT_ANSWERS.map((answer) => ({
    label: `Always ${answer} prompts`,
    runControl: () => (prompt.automaticAnswer = answer),
  }));
  const statusFields = { 'Answer to prompts': prompt.automaticAnswer };
  return buildTvSection(tv, statusFields, [
    ...(prompt.isVisible ? answerControls : policyControls),
    {
      label: tv.hasTextFocus ? 'Close search field' : 'Open search field',
      runControl: () => tv.setTextFocus(!tv.hasTextFocus),
    },
    ...controls,
  ]);
}

function buildWebOsSection(tv: FakeWebOsTv): ControlSection {
  return buildPromptingTvSection(tv, [
    { label: 'Turn screen off', runControl: () => tv.setState({ power: 'screen_off' }) },
    {
      label: tv.hasSoundbar ? 'Remove soundbar' : 'Connect soundbar',
      runControl: () => tv.setSoundbar(!tv.hasSoundbar),
    },
    {
      label: tv.refusalReason ? 'Allow registration' : 'Refuse registration',
      runControl: () => (tv.refusalReason = tv.refusalReason ? null : 'too many pairing requests'),
    },
  ]);
}

function buildTizenSection(tv: FakeTizenTv): ControlSection {
  return buildPromptingTvSection(tv, [
    { label: 'Standby', runControl: () => tv.setState({ power: 'standby' }) },
    ...TIZEN_MODELS.map((model) => ({
      label: `Model: ${model}`,
      runControl: () => tv.setModel(model),
    })),
    {
      label: tv.isShowingArt ? 'Leave art mode' : 'Enter art mode',
      runControl: () => tv.setArtMode(!tv.isShowingArt),
    },
  ]);
}

function buildGoogleTvSection(tv: FakeGoogleTv): ControlSection {
  return buildTvSection(tv, { 'Pairing code': tv.pairingCode ?? 'none' }, [
    { label: 'Cancel pairing', runControl: () => tv.cancelPairing() },
    {
      label: tv.ignoresInputKeys ? 'Accept input keys' : 'Ignore input keys',
      runControl: () => (tv.ignoresInputKeys = !tv.ignoresInputKeys),
    },
  ]);
}

export function buildTvSections({ webOsTv, googleTv, tizenTv }: SimulatedHome): ControlSection[] {
  return [buildWebOsSection(webOsTv), buildGoogleTvSection(googleTv), buildTizenSection(tizenTv)];
}
