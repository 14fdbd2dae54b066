import { evaluateSoundChecks } from './soundChecks';

const HDMI = { id: 'hdmi', name: 'HDMI', kind: 'hdmi', isActive: true };
const HEADSET = { id: 'headset', name: 'Headset', kind: 'bluetooth', isActive: true };
const AUDIO = { volume: { volumePct: 45, isMuted: false }, outputs: [HDMI] };

function evaluateWith(boxFields, tvFields = {}) {
  return evaluateSoundChecks({
    hasNetworkAccess: true,
    box: { status: 'online', latencyMs: 4, audio: AUDIO, ...boxFields },
    tv: { linkedInputId: null },
    tvState: { connection: 'connected', power: 'on', volume: 18, isMuted: false, ...tvFields },
  });
}

test('reports a failed PulseAudio server while PipeWire responds', () => {
  const unit = 'user/pipewire-pulse.service';

  const { audioService } = evaluateWith({ failedUnit: unit });

  expect(audioService).toEqual({ status: 'failed', cause: 'audio_stopped', unit });
});

test.each(['unreadable', 'not_installed'])(
  'does not report PipeWire as stopped when it is %s',
  (audio) => {
    expect(evaluateWith({ audio }).audioService.status).toBe('unknown');
  },
);

test.each([
  [[HEADSET], { cause: 'no_hdmi_output' }],
  [[HEADSET, { ...HDMI, isActive: false }], { cause: 'wrong_output' }],
  [[{ ...HDMI, isActive: false }], { cause: 'wrong_output', values: { context: 'none' } }],
  [[HDMI, { ...HDMI, id: 'monitor', isActive: false }], { reason: 'several_hdmi_outputs' }],
])('evaluates the outputs %j as %j', (outputs, expectedResult) => {
  expect(evaluateWith({ audio: { ...AUDIO, outputs } }).audioOutput).toMatchObject(expectedResult);
});

test('ignores the level of an output that only passes volume keys', () => {
  const volume = { volumePct: 0, isMuted: true, isRelative: true };

  expect(evaluateWith({ audio: { ...AUDIO, volume } }).boxVolume.status).toBe('unknown');
});

test('does not pass a TV that reports no volume', () => {
  expect(evaluateWith({}, { volume: null, isMuted: null }).tvVolume.status).toBe('unknown');
});
