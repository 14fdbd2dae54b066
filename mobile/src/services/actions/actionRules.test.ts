import { findReturnToDesktopAction, getGameEffect, groupActionsByDanger } from './actionRules';

function createAction(id, overrides = {}) {
  return { id, danger: 'safe', isSupported: true, unsupportedReason: null, ...overrides };
}

describe('groupActionsByDanger', () => {
  test('orders the groups by the reported danger and omits an empty one', () => {
    const suspend = createAction('suspend', { danger: 'destructive' });
    const reboot = createAction('reboot', { danger: 'safe' });

    expect(groupActionsByDanger([suspend, reboot])).toEqual([
      { danger: 'safe', actions: [reboot] },
      { danger: 'destructive', actions: [suspend] },
    ]);
  });

  test('omits close-big-picture', () => {
    expect(groupActionsByDanger([createAction('close-big-picture')])).toEqual([]);
  });
});

test.each([
  { canClose: true, canSwitch: true, expectedId: 'close-big-picture' },
  { canClose: false, canSwitch: true, expectedId: 'switch-to-desktop' },
  { canClose: false, canSwitch: false, expectedId: undefined },
])(
  'findReturnToDesktopAction returns $expectedId for canClose=$canClose canSwitch=$canSwitch',
  ({ canClose, canSwitch, expectedId }) => {
    const actions = [
      createAction('switch-to-desktop', { isSupported: canSwitch }),
      createAction('close-big-picture', { isSupported: canClose }),
    ];

    expect(findReturnToDesktopAction(actions)?.id).toBe(expectedId);
  },
);

test.each([
  ['open-big-picture', 'desktop', 'none'],
  ['close-big-picture', 'desktop', 'none'],
  ['switch-to-game-mode', 'game', 'none'],
  ['switch-to-game-mode', 'desktop', 'closed'],
  ['switch-to-desktop', 'desktop', 'none'],
  ['switch-to-desktop', 'unknown', 'closed'],
  ['restart-display-session', 'game', 'closed'],
  ['suspend', 'game', 'suspended'],
  ['power-off', 'game', 'closed'],
])('getGameEffect of %s in the %s session is %s', (actionId, session, expectedEffect) => {
  expect(getGameEffect(actionId, session)).toBe(expectedEffect);
});
