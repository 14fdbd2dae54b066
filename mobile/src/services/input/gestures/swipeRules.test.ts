import { collectResults, createUpdate, TWO_FINGER_TAP } from '../testing/touchUpdates';
import { getSwipeButton } from './swipeRules';

test.each([
  { x: 41, y: 0, expected: ['RIGHT'] },
  { x: -41, y: 10, expected: ['LEFT'] },
  { x: 20, y: -41, expected: ['UP'] },
  { x: 0, y: 41, expected: ['DOWN'] },
  { x: 40, y: 0, expected: [] },
])('a swipe by ($x, $y) presses $expected', ({ x, y, expected }) => {
  const updates = [
    createUpdate('down'),
    createUpdate('move', { x, y }),
    createUpdate('up', { x, y }),
  ];

  expect(collectResults(getSwipeButton, updates)).toEqual(expected);
});

test.each([
  {
    title: 'a long swipe presses once, also when it turns back',
    updates: [createUpdate('down'), ...[50, 200, 0, -80].map((x) => createUpdate('move', { x }))],
    expected: ['RIGHT'],
  },
  {
    title: 'a flick with no move event presses when the finger lifts',
    updates: [createUpdate('down'), createUpdate('up', { y: -60 })],
    expected: ['UP'],
  },
  {
    title: 'a tap presses A',
    updates: [createUpdate('down'), createUpdate('up', { x: 5, timeMs: 300 })],
    expected: ['A'],
  },
  { title: 'a two-finger tap presses only B', updates: TWO_FINGER_TAP, expected: ['B'] },
  {
    title: 'a resting finger presses nothing',
    updates: [createUpdate('down'), createUpdate('up', { timeMs: 500 })],
    expected: [],
  },
  {
    title: 'a cancelled touch presses nothing',
    updates: [createUpdate('down'), createUpdate('cancel', { x: 60 })],
    expected: [],
  },
  {
    title: 'a cancellation after the finger has lifted does not repeat the tap',
    updates: [createUpdate('down'), createUpdate('up'), createUpdate('cancel')],
    expected: ['A'],
  },
  {
    title: 'two taps that reuse one id press A twice',
    updates: [createUpdate('down'), createUpdate('up'), createUpdate('down'), createUpdate('up')],
    expected: ['A', 'A'],
  },
  {
    title: 'a two-finger swipe presses nothing',
    updates: [
      createUpdate('down'),
      createUpdate('down', { id: 1 }),
      createUpdate('move', { x: 60 }),
    ],
    expected: [],
  },
])('$title', ({ updates, expected }) => {
  expect(collectResults(getSwipeButton, updates)).toEqual(expected);
});
