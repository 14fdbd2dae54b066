import { version as appVersion } from '../../../package.json';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useBootQuery, useOsStatus } from '../../hooks/useBootQuery';
import { useHasCapability } from '../../hooks/useHasCapability';
import { fetchSystemReport, fetchUncleanShutdown } from '../../services/agent/api/report.api';
import { evaluateSoundChecks, fetchSoundDetails } from '../../services/diagnosis/soundChecks';
import { formatReport } from '../../services/report/formatReport';
import { useBlackScreenCheck } from '../diagnosis/useBlackScreenCheck';
import { useDiagnosis } from '../diagnosis/useDiagnosis';

/** The active box's report. `text` is null while it loads, and omits what the box cannot report. */
export function useReport() {
  const { agentVersion } = useActiveBox();
  const displayResults = useBlackScreenCheck().results;
  const soundResults = evaluateSoundChecks(useDiagnosis('noSound', fetchSoundDetails).readings);
  const os = useOsStatus();
  const uncleanShutdown = useBootQuery('last-shutdown', 'shutdown', fetchUncleanShutdown).data;
  const hasCapability = useHasCapability('report');
  const query = useAgentQuery('report', fetchSystemReport, { isEnabled: hasCapability });

  const system = query.data;
  const results = { ...displayResults, ...soundResults };
  const isChecking = Object.values(results).some(({ status }) => status === 'running');
  const isReading = hasCapability && results.box.status === 'passed' && !system && !query.isError;
  const content = { appVersion, agentVersion, results, system, os, uncleanShutdown };
  return {
    text: isChecking || isReading ? null : formatReport(content),
    hasCapability,
    error: query.error,
    refetch: query.refetch,
  };
}
