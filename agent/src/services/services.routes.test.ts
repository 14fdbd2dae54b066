import { serviceListSchema } from '@armrest/shared';
import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands, stubPrograms } from '../testing/stubPrograms';
import { formatUnitBlock } from '../testing/unitBlock';
import { createServicesRoutes } from './services.routes';

function buildRow(unit: string, overrides = {}) {
  return {
    unit,
    load: 'loaded',
    active: 'active',
    sub: 'running',
    description: 'Daemon',
    ...overrides,
  };
}

async function fetchServices({
  systemRows = [],
  userRows = [],
  systemFiles = [],
}: Record<string, object[]>) {
  const host = createTestHost();
  stubPrograms(host, {
    '--system list-units': JSON.stringify(systemRows),
    '--user list-units': JSON.stringify(userRows),
    '--system list-unit-files': JSON.stringify(systemFiles),
    '--user list-unit-files': '[]',
    'display-manager.service': formatUnitBlock({ Id: 'plasmalogin.service' }),
  });
  const { body } = await createRouteClient(createServicesRoutes, host).get('/services');
  return serviceListSchema.parse(body).services;
}

test('lists failed units first, then default and relevant ones, then the rest by name', async () => {
  const services = await fetchServices({
    systemRows: [
      buildRow('ModemManager.service'),
      buildRow('bluetooth.service'),
      buildRow('plasmalogin.service'),
    ],
    userRows: [buildRow('dconf.service'), buildRow('zebra.service', { active: 'failed' })],
  });

  expect(services.map(({ unit }) => unit)).toEqual([
    'user/zebra.service',
    'system/plasmalogin.service',
    'system/bluetooth.service',
    'user/dconf.service',
    'system/ModemManager.service',
  ]);
});

test.each(['gamescope-session.service', 'gamescope-session-plus@steam.service'])(
  'watches the agent, %s and the display manager by default',
  async (sessionUnit) => {
    const services = await fetchServices({
      systemRows: [buildRow('plasmalogin.service'), buildRow('sddm.service')],
      userRows: [
        buildRow(sessionUnit),
        buildRow('armrest-agent.service'),
        buildRow('sunshine.service'),
      ],
    });

    expect(
      services.filter((service) => service.isWatchedByDefault).map(({ unit }) => unit),
    ).toEqual(['user/armrest-agent.service', `user/${sessionUnit}`, 'system/plasmalogin.service']);
  },
);

test('lists an installed unit that is not loaded as stopped', async () => {
  const services = await fetchServices({
    systemFiles: [{ unit_file: 'sshd.service', state: 'disabled' }],
  });

  expect(services).toMatchObject([
    { unit: 'system/sshd.service', activeState: 'inactive', subState: 'dead' },
  ]);
});

test('lists a unit that is both installed and loaded once, with its live state', async () => {
  const services = await fetchServices({
    systemFiles: [{ unit_file: 'sshd.service', state: 'enabled' }],
    systemRows: [buildRow('sshd.service', { job: 'restart' })],
  });

  expect(services).toMatchObject([{ activeState: 'active', description: 'Daemon' }]);
});

test.each([
  ['an alias', { systemFiles: [{ unit_file: 'display-manager.service', state: 'alias' }] }],
  ['a masked unit', { systemFiles: [{ unit_file: 'tuned.service', state: 'masked' }] }],
  ['a template', { systemFiles: [{ unit_file: 'getty@.service', state: 'enabled' }] }],
  [
    'a missing dependency',
    { systemRows: [buildRow('ntpd.service', { load: 'not-found', active: 'inactive' })] },
  ],
])('omits %s', async (_, listing) => {
  expect(await fetchServices(listing)).toEqual([]);
});

test.each([
  ['fails', { exitCode: 1, stderr: 'Failed to connect to bus' }],
  ['prints something other than JSON', 'UNIT LOAD ACTIVE'],
])('responds with command_failed when systemctl %s', async (_, reply) => {
  const host = createTestHost();
  stubPrograms(host, { show: formatUnitBlock(), systemctl: reply });

  const { body } = await createRouteClient(createServicesRoutes, host).get('/services');

  expect(body).toMatchObject({ errorCode: 'command_failed' });
});

test('lists the loaded units when the scan of unit files times out', async () => {
  const host = createTestHost();
  stubPrograms(host, {
    show: formatUnitBlock(),
    'list-unit-files': () => Promise.reject(new Error('systemctl timed out')),
    '--system list-units': JSON.stringify([buildRow('sddm.service')]),
    '--user list-units': '[]',
  });

  const { body } = await createRouteClient(createServicesRoutes, host).get('/services');

  expect(body).toMatchObject({ services: [{ unit: 'system/sddm.service' }] });
});

test('shares one listing between concurrent requests, but not with a later one', async () => {
  const host = createTestHost();
  stubPrograms(host, { show: formatUnitBlock(), systemctl: '[]' });
  const client = createRouteClient(createServicesRoutes, host);

  await Promise.all([client.get('/services'), client.get('/services'), client.get('/services')]);
  await client.get('/services');

  const commandLines = listExecutedCommands(host).map((argv) => argv.join(' '));
  expect(commandLines.filter((line) => line.includes('--system list-units'))).toHaveLength(2);
});
