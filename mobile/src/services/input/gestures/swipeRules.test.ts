import { collectResults, createUpdate, TWO_FINGER_TAP } from '../testing/touchUpdates';
import { getSwipeButton, layOutArrows } from './swipeRules';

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
    title: 'a two-finger swipe presses once',
    updates: [
      createUpdate('down'),
      createUpdate('down', { id: 1 }),
      createUpdate('move', { x: 60 }),
      createUpdate('move', { id: 1, x: 60 }),
    ],
    expected: ['RIGHT'],
  },
  {
    title: 'a finger swipes and taps while another one rests',
    updates: [
      createUpdate('down'),
      createUpdate('down', { id: 1, timeMs: 600 }),
      createUpdate('up', { id: 1, x: 60, timeMs: 650 }),
      createUpdate('down', { id: 1, timeMs: 700 }),
      createUpdate('up', { id: 1, y: 60, timeMs: 750 }),
      createUpdate('down', { id: 1, timeMs: 800 }),
      createUpdate('up', { id: 1, timeMs: 850 }),
      createUpdate('move', { x: 1, timeMs: 860 }),
    ],
    expected: ['RIGHT', 'DOWN', 'A'],
  },
])('$title', ({ updates, expected }) => {
  expect(collectResults(getSwipeButton, updates)).toEqual(expected);
});

test.each([
  { x: 150, y: 25, deltaY: 0, expected: 'UP' },
  { x: 160, y: 380, deltaY: 0, expected: 'DOWN' },
  { x: 20, y: 200, deltaY: 0, expected: 'LEFT' },
  { x: 280, y: 190, deltaY: 0, expected: 'RIGHT' },
  { x: 150, y: 200, deltaY: 0, expected: 'A' },
  { x: 150, y: 380, deltaY: -60, expected: 'UP' },
])(
  'among the arrows, a touch at ($x, $y) that moves $deltaY pt presses $expected',
  ({ x, y, deltaY, expected }) => {
    const arrows = layOutArrows({ width: 300, height: 400 });
    const updates = [createUpdate('down', { x, y }), createUpdate('up', { x, y: y + deltaY })];

    expect(
      collectResults((sequence, update) => getSwipeButton(sequence, update, arrows), updates),
    ).toEqual([expected]);
  },
);
