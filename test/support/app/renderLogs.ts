import type { SystemdSimulator } from '@armrest/dev/simulatedBox/systemd/systemdSimulator';
import { seedWatchedUnits } from '../phone/seedWatchedUnits';
import { renderPairedApp } from './renderApp';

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
