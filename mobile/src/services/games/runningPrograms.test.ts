import { getProgramKey, getTargetKey, listRunningPrograms } from './runningPrograms';

const GAME = { title: 'Alpha', appId: 10, coverUrl: null, startedAt: '2026-09-21T14:14:00.000Z' };

test('lists the only program that a 1.1.0 agent reports', () => {
  expect(listRunningPrograms({ nowPlaying: GAME })).toEqual([GAME]);
});

test('identifies a launcher regardless of how its command is quoted', () => {
  const program = { ...GAME, launcherCommand: "env A=1 mpv 'My Film.mkv'" };

  const targetKey = getTargetKey({
    kind: 'launcher',
    name: 'Film',
    command: 'A=1 mpv "My Film.mkv"',
  });

  expect(targetKey).toBe(getProgramKey(program));
});
