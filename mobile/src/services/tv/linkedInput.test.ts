import { checkLinkedInput } from './linkedInput';

const SHOWING_HDMI_2 = { power: 'on', currentInputId: 'HDMI_2', isInputKnown: true } as const;

test.each([
  ['the linked input', 'showing', 'HDMI_2', {}],
  ['another input', 'not_showing', 'HDMI_1', {}],
  ['an app of the TV', 'not_showing', 'HDMI_2', { currentInputId: null }],
  ['a TV that is off', 'not_showing', 'HDMI_2', { power: 'off' }],
  ['an unreported input', 'unknown', 'HDMI_2', { currentInputId: null, isInputKnown: false }],
  ['a TV without a linked input', 'unknown', null, { currentInputId: null }],
] as const)('reports %s as %s', (_description, expectedResult, linkedInputId, readings) => {
  expect(checkLinkedInput({ linkedInputId }, { ...SHOWING_HDMI_2, ...readings })).toBe(
    expectedResult,
  );
});
