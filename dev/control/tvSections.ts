import type { FakeGoogleTv } from '../fakeTv/fakeGoogleTv';
import type { FakeTv } from '../fakeTv/fakeTv';
import type { FakeWebOsTv } from '../fakeTv/fakeWebOsTv';
import type { SimulatedHome } from '../simulatedHome';
import type { Control, ControlSection } from './control.types';

const RECENT_KEY_COUNT = 10;
const PROMPT_ANSWERS = ['accept', 'deny', 'ignore'] as const;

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
    },
    controls: [
      {
        label: isOn ? 'Power off' : 'Power on',
        runControl: () => tv.setState({ power: isOn ? 'off' : 'on' }),
      },
      { label: 'Select HDMI 1', runControl: () => tv.setState({ inputId: 'HDMI_1' }) },
      { label: 'Forget phones', runControl: () => tv.clearPairings() },
      {
        label: tv.wakesOnMagicPacket ? 'Disable Wake-on-LAN' : 'Enable Wake-on-LAN',
        runControl: () => (tv.wakesOnMagicPacket = !tv.wakesOnMagicPacket),
      },
      ...controls,
    ],
  };
}

function buildWebOsSection(tv: FakeWebOsTv): ControlSection {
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
  return buildTvSection(tv, statusFields, prompt.isVisible ? answerControls : policyControls);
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

export function buildTvSections({ webOsTv, googleTv }: SimulatedHome): ControlSection[] {
  return [buildWebOsSection(webOsTv), buildGoogleTvSection(googleTv)];
}
