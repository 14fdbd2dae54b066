import { createTestHost } from '../testing/createTestHost';
import { stubPrograms } from '../testing/stubPrograms';
import { runPrivilegedCommand } from './runPrivilegedCommand';

test.each([
  ['Call to Reboot failed: Interactive authentication required.', 'permission_denied'],
  ['Call to Reboot failed: Access denied', 'permission_denied'],
  ['Error executing command as another user: Not authorized', 'permission_denied'],
  ['Error executing command as another user: No authentication agent found.', 'permission_denied'],
  ['Call to Reboot failed: Access denied due to active block inhibitor', 'command_failed'],
  ['Failed to connect to bus: Host is down', 'command_failed'],
])('reports "%s" as %s', async (stderr, errorCode) => {
  const host = createTestHost();
  stubPrograms(host, { reboot: { exitCode: 1, stderr } });

  await expect(runPrivilegedCommand(host, 'reboot')).rejects.toMatchObject({
    errorCode,
    message: expect.stringContaining(stderr),
  });
});
