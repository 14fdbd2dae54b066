import { buildServiceSections } from './serviceSections';

function createService(unit, overrides = {}) {
  const defaults = { activeState: 'active', subState: 'running', description: '' };
  return { unit, ...defaults, isRelevant: false, isWatchedByDefault: false, ...overrides };
}

const SERVICES = [
  createService('user/sunshine.service', { activeState: 'failed' }),
  createService('system/NetworkManager.service', { isRelevant: true }),
  createService('system/cups.service', { description: 'CUPS Scheduler' }),
  createService('system/sshd.service'),
];

function listUnitsBySection(sections) {
  return sections.map(({ key, data }) => [key, data.map(({ unit }) => unit)]);
}

test('orders failed, pinned, relevant and other units', () => {
  const sections = buildServiceSections(SERVICES, ['system/sshd.service'], '');

  expect(listUnitsBySection(sections)).toEqual([
    ['failed', ['user/sunshine.service']],
    ['suggested', ['system/sshd.service', 'system/NetworkManager.service']],
    ['other', ['system/cups.service']],
  ]);
});

test.each([' CUPS ', 'cups.service', 'scheduler', 'ｃｕｐｓ'])(
  'finds a unit by %j',
  (searchText) => {
    const sections = buildServiceSections(SERVICES, [], searchText);

    expect(listUnitsBySection(sections)).toEqual([['other', ['system/cups.service']]]);
  },
);

test.each([
  { services: [], expectedStatus: 'notInstalled' },
  { services: undefined, expectedStatus: 'unknown' },
])('a pinned unit is $expectedStatus for services=$services', ({ services, expectedStatus }) => {
  const [section] = buildServiceSections(services, ['user/removed.service'], '');

  expect(section.data).toMatchObject([{ unit: 'user/removed.service', status: expectedStatus }]);
});
