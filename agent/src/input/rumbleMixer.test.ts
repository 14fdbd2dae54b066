import type { RumbleEffect } from '../host/inputHost.types';
import { RumbleMixer } from './rumbleMixer';

const EFFECT = { strongMagnitude: 0x4000, weakMagnitude: 0xc000, durationMs: 100, delayMs: 0 };

function createMixer() {
  const onRumble = jest.fn();
  const mixer = new RumbleMixer(onRumble);

  function uploadEffect(changes: Partial<RumbleEffect> = {}, effectId = 0) {
    mixer.applyRequest({ kind: 'upload', effectId, effect: { ...EFFECT, ...changes } });
  }

  function playEffect(changes: Partial<RumbleEffect> = {}, { effectId = 0, repeatCount = 1 } = {}) {
    uploadEffect(changes, effectId);
    mixer.applyRequest({ kind: 'play', effectId, repeatCount });
  }

  const listStrongLevels = () => onRumble.mock.calls.map(([{ strong }]) => strong);
  return { mixer, onRumble, uploadEffect, playEffect, listStrongLevels };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('an upload alone reports nothing', () => {
  const { onRumble, uploadEffect } = createMixer();

  uploadEffect();

  expect(onRumble).not.toHaveBeenCalled();
});

test('adds concurrent effects, up to the full level', () => {
  const { onRumble, playEffect } = createMixer();

  playEffect();
  playEffect({}, { effectId: 1 });

  expect(onRumble).toHaveBeenLastCalledWith({ strong: 0.5, weak: 1 });
});

test.each([
  [49, []],
  [50, [0.25]],
  [150, [0.25, 0]],
  [1000, [0.25, 0, 0.25, 0]],
])('%d ms into a delayed effect that plays twice, has reported %j', (elapsedMs, expected) => {
  const { playEffect, listStrongLevels } = createMixer();

  playEffect({ delayMs: 50 }, { repeatCount: 2 });
  jest.advanceTimersByTime(elapsedMs);

  expect(listStrongLevels()).toEqual(expected);
});

test('repeats the level of an endless effect every 250 ms', () => {
  const { playEffect, listStrongLevels } = createMixer();

  playEffect({ durationMs: 0 });
  jest.advanceTimersByTime(500);

  expect(listStrongLevels()).toEqual([0.25, 0.25, 0.25]);
});

test.each<[string, (fixture: ReturnType<typeof createMixer>) => void]>([
  [
    'it is stopped',
    ({ mixer }) => mixer.applyRequest({ kind: 'play', effectId: 0, repeatCount: 0 }),
  ],
  ['it is erased', ({ mixer }) => mixer.applyRequest({ kind: 'erase', effectId: 0 })],
  [
    'zeros are uploaded',
    ({ uploadEffect }) => uploadEffect({ strongMagnitude: 0, weakMagnitude: 0 }),
  ],
  ['all effects are erased', ({ mixer }) => mixer.eraseAllEffects()],
])('an endless effect ends when %s', (_description, endEffect) => {
  const fixture = createMixer();
  fixture.playEffect({ durationMs: 0 });

  endEffect(fixture);
  jest.advanceTimersByTime(1000);

  expect(fixture.listStrongLevels()).toEqual([0.25, 0]);
});
