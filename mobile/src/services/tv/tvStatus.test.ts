import '../../locales/i18n';
import { CLOSED_TV_STATE } from './tvConnection';
import { canControlTv, describeTvState } from './tvStatus';

const ON_STATE = { ...CLOSED_TV_STATE, connection: 'connected', power: 'on' };

test.each([
  [{}, 'On'],
  [{ volume: 0 }, 'On · Volume\u{a0}0'],
  [{ volume: 18, isMuted: true }, 'On · Muted'],
  [{ currentInputId: 'HDMI_2' }, 'On · HDMI 2'],
  [{ currentInputId: 'HDMI_2', inputs: [{ id: 'HDMI_2', label: 'PC' }] }, 'On · PC'],
  [{ isScreenOff: true }, 'On · Screen off'],
  [{ power: 'unknown' }, 'Connected'],
  [{ power: 'off', volume: 18 }, 'Off'],
  [{ connection: 'unreachable' }, 'Off or unreachable'],
])('describes %j as "%s"', (changes, expectedText) => {
  expect(describeTvState({ ...ON_STATE, ...changes })).toBe(expectedText);
});

test('controls a connected TV that reports no power state', () => {
  expect(canControlTv({ ...ON_STATE, power: 'unknown' })).toBe(true);
});
