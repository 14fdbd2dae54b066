import type { SystemdSimulator } from '@armrest/dev/simulatedBox/systemd/systemdSimulator';
import { LogLineList } from '@armrest/mobile/src/screens/logs/LogLineList';
import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { seedWatchedUnits } from '../phone/seedWatchedUnits';
import { renderPairedApp } from './renderApp';

export const NUMBERED_UNIT = 'system/sshd.service';

/** Renders the Logs tab, which starts on the first of `watchedUnits`. */
export function renderLogs(
  watchedUnits: string[],
  prepareSystemd?: (systemd: SystemdSimulator) => void,
) {
  return renderPairedApp({
    initialTab: 'Logs',
    prepareHome(home, phone) {
      prepareSystemd?.(home.pc.systemd);
      return seedWatchedUnits(phone, watchedUnits);
    },
  });
}

/** The messages of a numbered log, oldest first. */
export function buildMessages(firstNumber: number, lastNumber: number): string[] {
  const length = lastNumber - firstNumber + 1;
  return Array.from({ length }, (_, index) => `line ${firstNumber + index}`);
}

/** Renders the log of `NUMBERED_UNIT` with the messages "line 1" to "line `lineCount`". */
export async function renderNumberedLog(lineCount: number) {
  const app = await renderLogs([NUMBERED_UNIT], (systemd) =>
    systemd.appendJournalLines(NUMBERED_UNIT, buildMessages(1, lineCount)),
  );
  await screen.findByText(`line ${lineCount}`);
  return app;
}

/** Reads the list's props, because only the visible rows are rendered. */
export function getListedMessages(): string[] {
  const { lines } = screen.UNSAFE_getByType(LogLineList).props as ComponentProps<
    typeof LogLineList
  >;
  return lines.map((line) => line.message);
}
