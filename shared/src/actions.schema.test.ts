import { actionListSchema } from './actions.schema';

const SUSPEND = { id: 'suspend', danger: 'disruptive', isSupported: true, unsupportedReason: null };

test('drops an action that a newer agent adds', () => {
  expect(actionListSchema.parse({ actions: [{ id: 'hibernate' }, SUSPEND] })).toEqual({
    actions: [SUSPEND],
  });
});

test.each([
  [{ danger: 'irreversible' }, { danger: 'destructive' }],
  [{ unsupportedReason: 'lid_closed' }, { unsupportedReason: 'unknown' }],
])('reads the unknown value %j as %j', (fields, expectedFields) => {
  const { actions } = actionListSchema.parse({ actions: [{ ...SUSPEND, ...fields }] });

  expect(actions).toMatchObject([expectedFields]);
});

test('rejects a known action that lacks isSupported', () => {
  expect(actionListSchema.safeParse({ actions: [{ id: 'reboot' }] }).success).toBe(false);
});
