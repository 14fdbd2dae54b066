import { getUnitStatus } from './unitStatus';

test.each([
  ['active', 'running', 'running'],
  ['active', 'exited', 'finished'],
  ['reloading', 'reload', 'running'],
  ['activating', 'start-pre', 'starting'],
  ['activating', 'auto-restart', 'restarting'],
  ['activating', 'auto-restart-queued', 'restarting'],
  ['deactivating', 'stop-sigterm', 'stopping'],
  ['inactive', 'dead', 'stopped'],
  ['inactive', 'not-found', 'notInstalled'],
  ['failed', 'failed', 'failed'],
  ['maintenance', 'cleaning', 'unknown'],
])('activeState=%s subState=%s has the status %s', (activeState, subState, expectedStatus) => {
  expect(getUnitStatus({ unit: 'system/sddm.service', activeState, subState })).toBe(
    expectedStatus,
  );
});
