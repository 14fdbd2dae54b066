import { collectResults, createUpdate, TWO_FINGER_TAP } from '../testing/touchUpdates';
import { getTrackpadAction } from './trackpadRules';

test('one finger moves the pointer 1.5 times as far', () => {
  const updates = [
    createUpdate('down'),
    createUpdate('move', { x: 10, y: -4 }),
    createUpdate('move', { x: 12, y: 0 }),
  ];

  expect(collectResults(getTrackpadAction, updates)).toEqual([
    { kind: 'move', deltaX: 15, deltaY: -6 },
    { kind: 'move', deltaX: 3, deltaY: 6 },
  ]);
});

test.each([
  { timeMs: 199, x: 7.9, expected: [{ kind: 'click', button: 'left' }] },
  { timeMs: 200, x: 0, expected: [] },
  { timeMs: 50, x: 8, expected: [] },
])('a touch of $timeMs ms and $x pt gives $expected.length clicks', ({ timeMs, x, expected }) => {
  const updates = [createUpdate('down'), createUpdate('up', { x, timeMs })];

  expect(collectResults(getTrackpadAction, updates)).toEqual(expected);
});

test('a finger that returns to where it landed does not click', () => {
  const updates = [createUpdate('down'), createUpdate('move', { x: 30 }), createUpdate('up')];

  expect(collectResults(getTrackpadAction, updates)).toMatchObject([{ kind: 'move' }]);
});

test('a cancelled touch does not click', () => {
  const updates = [createUpdate('down'), createUpdate('cancel')];

  expect(collectResults(getTrackpadAction, updates)).toEqual([]);
});

test('a two-finger tap right-clicks without scrolling', () => {
  expect(collectResults(getTrackpadAction, TWO_FINGER_TAP)).toEqual([
    { kind: 'click', button: 'right' },
  ]);
});

test('two fingers that slide up scroll down and leave the pointer still', () => {
  const updates = [
    createUpdate('down'),
    createUpdate('down', { id: 1 }),
    createUpdate('move', { y: -60 }),
    createUpdate('move', { id: 1, y: -60 }),
  ];

  expect(collectResults(getTrackpadAction, updates)).toEqual([
    { kind: 'scroll', detents: -1 },
    { kind: 'scroll', detents: -1 },
  ]);
});

test.each([
  {
    title: 'a drag keeps moving the pointer during and after the brush of a second finger',
    updates: [
      createUpdate('down'),
      createUpdate('move', { y: 20, timeMs: 100 }),
      createUpdate('down', { id: 1, timeMs: 300 }),
      createUpdate('move', { y: 40, timeMs: 320 }),
      createUpdate('up', { id: 1, timeMs: 340 }),
      createUpdate('move', { y: 60, timeMs: 360 }),
    ],
    expected: [{ kind: 'move' }, { kind: 'move' }, { kind: 'move' }],
  },
  {
    title: 'the finger that remains after a scroll moves the pointer',
    updates: [
      createUpdate('down'),
      createUpdate('down', { id: 1 }),
      createUpdate('move', { id: 1, y: 20 }),
      createUpdate('up', { id: 1, y: 20 }),
      createUpdate('move', { y: 20 }),
    ],
    expected: [{ kind: 'scroll' }, { kind: 'move' }],
  },
  {
    title: 'a second finger that joins a drag and moves with it scrolls',
    updates: [
      createUpdate('down'),
      createUpdate('down', { id: 1, timeMs: 500 }),
      createUpdate('move', { y: 10 }),
      createUpdate('move', { id: 1, y: 10 }),
      createUpdate('move', { y: 20 }),
    ],
    expected: [{ kind: 'move' }, { kind: 'scroll' }, { kind: 'scroll' }],
  },
  {
    title: 'a finger moves the pointer and clicks while another one rests',
    updates: [
      createUpdate('down'),
      createUpdate('down', { id: 1, timeMs: 500 }),
      createUpdate('move', { id: 1, y: 60, timeMs: 600 }),
      createUpdate('up', { id: 1, y: 60, timeMs: 650 }),
      createUpdate('down', { id: 1, timeMs: 700 }),
      createUpdate('up', { id: 1, timeMs: 750 }),
    ],
    expected: [{ kind: 'move' }, { kind: 'click', button: 'left' }],
  },
])('$title', ({ updates, expected }) => {
  expect(collectResults(getTrackpadAction, updates)).toMatchObject(expected);
});
