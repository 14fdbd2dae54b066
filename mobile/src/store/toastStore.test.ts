import { createToastStore } from './toastStore';

function registerSlots(priorities: Record<string, number>) {
  const store = createToastStore();
  const unregisterFunctions = Object.entries(priorities).map(([id, priority]) =>
    store.getState().registerSlot({ id, priority }),
  );
  return { unregisterFunctions, getActiveSlotId: () => store.getState().slots.at(-1)?.id };
}

test('the slot with the highest priority is active, whenever it was registered', () => {
  expect(registerSlots({ sheet: 1, screen: 0 }).getActiveSlotId()).toBe('sheet');
});

test('of two slots with one priority, the later one is active', () => {
  expect(registerSlots({ lowerSheet: 1, upperSheet: 1 }).getActiveSlotId()).toBe('upperSheet');
});

test('unregistering the active slot activates the next one', () => {
  const { unregisterFunctions, getActiveSlotId } = registerSlots({ sheet: 1, screen: 0 });

  unregisterFunctions[0]?.();

  expect(getActiveSlotId()).toBe('screen');
});
