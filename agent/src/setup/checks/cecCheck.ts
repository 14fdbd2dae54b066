import type { CecAdapterState } from '@armrest/shared';
import { findCecAdapter } from '../../cec/cecAdapters';
import type { LinuxHost } from '../../host/linuxHost.types';
import type { CheckResult } from './check.types';
import { GRANT_FIX } from './permissionChecks';

const RESULTS: Record<CecAdapterState, CheckResult> = {
  ready: { status: 'passed', summary: 'Can use the adapter' },
  disconnected: { status: 'passed', summary: 'Can use the adapter, which detects no TV now' },
  // Most graphics cards have no adapter, so this is not a fault.
  missing: { status: 'passed', summary: 'No adapter, so the app needs a TV on the network' },
  program_missing: {
    status: 'warning',
    summary: 'The adapter needs cec-ctl',
    fix: 'Install the v4l-utils package.',
  },
  permission_denied: { status: 'warning', summary: 'Cannot use the adapter', fix: GRANT_FIX },
};

export async function checkCec(host: LinuxHost): Promise<CheckResult> {
  return RESULTS[(await findCecAdapter(host)).state];
}
