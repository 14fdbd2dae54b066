import { createAgentContext } from '../agentContext';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { readDisplaySession } from './displaySession';

test.each([
  { namesByAge: ['gamescope-wl', 'steam'], expected: 'game' },
  { namesByAge: ['gamescope'], expected: 'game' },
  { namesByAge: ['gamescope-wl', 'kwin_wayland', 'plasmashell'], expected: 'game' },
  { namesByAge: ['kwin_wayland', 'plasmashell'], expected: 'desktop' },
  { namesByAge: ['kwin_wayland', 'gamescope-wl', 'plasmashell'], expected: 'desktop' },
  { namesByAge: ['gnome-shell', 'steam', 'gamescope'], expected: 'desktop' },
  { namesByAge: ['sshd', 'gamescopereaper'], expected: 'unknown' },
])('reports $expected when $namesByAge started in that order', ({ namesByAge, expected }) => {
  // The ids descend, as they can after the kernel's counter wraps.
  const processes = namesByAge.map((name, index) => ({
    name,
    processId: 900 - index,
    startTicks: index,
  }));
  const host = createTestHost(buildProcessFiles(...processes));

  expect(readDisplaySession(createAgentContext(host))).toBe(expected);
});
