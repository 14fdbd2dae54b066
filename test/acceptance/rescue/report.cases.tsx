import { DISPLAY_MANAGER_UNIT } from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { stubOlderAgent } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButton, pressButtons } from '../../support/app/userActions';

const ERROR_PRIORITY = 3;

function failDisplayManager({ pc }) {
  pc.systemd.appendJournalLines(
    DISPLAY_MANAGER_UNIT,
    ['no login for player at 192.168.1.20'],
    ERROR_PRIORITY,
  );
  pc.systemd.setUnitState(DISPLAY_MANAGER_UNIT, 'failed');
}

test('shares the text that it shows: versions, checks and redacted errors', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderPairedApp({ initialTab: 'Actions', prepareHome: failDisplayManager });

  await pressButtons('Share a report', 'Share');

  const [{ message }] = shareSpy.mock.lastCall;
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(message).toMatch(/OS: Bazzite 44.20261228\n.*Kernel: 6.*amdgpu\nAgent: \d.*App: \d/s);
  expect(message).toContain('Display session: The display manager has stopped');
  expect(message).toContain('Sound system: OK');
  expect(message).toMatch(/\d\d:\d\d:\d\d sddm: no login for \[user\] at \[address\]/);
  expect(message).not.toContain('Living room');
});

test('with agent 1.1.0, the report holds the checks and asks for an update', async () => {
  stubOlderAgent();
  await renderPairedApp({ initialTab: 'Actions' });
  await screen.findByText(/^A newer agent can undo a bad update/);

  await pressButton('Share a report');

  expect(await screen.findByText(/Agent: 1\.1\.0.*Display session: OK/s)).toBeOnTheScreen();
  expect(screen.getByText('Update the agent')).toBeOnTheScreen();
});
