import { LOG_PAGE_SIZE } from '@armrest/shared';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import {
  buildMessages,
  getListedMessages,
  NUMBERED_UNIT,
  renderNumberedLog,
} from '../../support/app/renderLogs';
import { findEnabledButton, openTab } from '../../support/app/userActions';

async function pressLoadOlder() {
  fireEvent.press(await screen.findByRole('button', { name: 'Load older', disabled: false }));
}

async function loadOlderUntil(totalLineCount) {
  for (let count = 2 * LOG_PAGE_SIZE; count <= totalLineCount; count += LOG_PAGE_SIZE) {
    await pressLoadOlder();
    await screen.findByPlaceholderText(`Filter ${count.toLocaleString('en')} lines`);
  }
}

function failJournalReads({ machine }) {
  machine.installProgram('journalctl', () => ({ exitCode: 1 }));
}

test('pull to refresh replaces the loaded pages with the newest one', async () => {
  const { simulatedBox } = await renderNumberedLog(500);
  await loadOlderUntil(400);
  simulatedBox.systemd.appendJournalLines(NUMBERED_UNIT, buildMessages(501, 750));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await screen.findByText('line 750');
  expect(getListedMessages()).toEqual(buildMessages(551, 750).reverse());
});

test('returning to the tab adds the new lines without a gap or duplicate', async () => {
  const { simulatedBox, user } = await renderNumberedLog(500);
  await loadOlderUntil(400);
  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));
  simulatedBox.systemd.appendJournalLines(NUMBERED_UNIT, buildMessages(501, 537));

  await user.press(screen.getByRole('tab', { name: 'Logs' }));

  await waitFor(() => expect(getListedMessages()).toEqual(buildMessages(138, 537).reverse()));
});

test('returning to the tab keeps the lines of a scrolled list', async () => {
  await renderNumberedLog(500);
  const listLogRequests = recordAgentRequests('/v1/logs');
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList), {
    nativeEvent: { contentOffset: { y: 900 } },
  });

  await openTab('Dashboard');
  await openTab('Logs');

  await findEnabledButton('Load older');
  expect(listLogRequests()).toEqual([]);
});

test('1,000 loaded lines stay virtualized', async () => {
  await renderNumberedLog(1000);

  await loadOlderUntil(1000);

  expect(screen.getAllByText(/^line \d+$/).length).toBeLessThan(50);
});

test('offers no Load older after the oldest line', async () => {
  await renderNumberedLog(200);

  expect(screen.getByText(/^No older lines/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Load older' })).toBeNull();
});

test('keeps the loaded lines when Load older fails', async () => {
  const { simulatedBox } = await renderNumberedLog(500);
  failJournalReads(simulatedBox);

  await pressLoadOlder();

  await screen.findByText("Couldn't load older lines");
  expect(getListedMessages()).toHaveLength(200);
});

test('keeps every loaded page when a refresh fails', async () => {
  const { simulatedBox, user } = await renderNumberedLog(500);
  await loadOlderUntil(400);
  failJournalReads(simulatedBox);

  await user.press(screen.getByRole('button', { name: 'Refresh' }));

  await screen.findByText("Couldn't refresh the log");
  expect(getListedMessages()).toHaveLength(400);
});
