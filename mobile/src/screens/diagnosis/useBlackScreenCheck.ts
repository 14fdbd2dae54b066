import { useActiveBox } from '../../hooks/useActiveBox';
import type { AgentClient } from '../../services/agent/agentClient.types';
import { fetchDisplayStatus } from '../../services/agent/api/display.api';
import { evaluateChecks } from '../../services/diagnosis/checks';
import type { DisplayDetails } from '../../services/diagnosis/diagnosis.types';
import { getVerdict, hasDisplayFault } from '../../services/diagnosis/verdict';
import { useDiagnosis } from './useDiagnosis';
import { useFixEvaluation } from './useFixOptions';

async function fetchDisplayDetails(client: AgentClient): Promise<DisplayDetails> {
  return { display: await fetchDisplayStatus(client).catch(() => null) };
}

export function useBlackScreenCheck() {
  const boxId = useActiveBox().id;
  const { readings, isRecovering, fixOptions, checkAgain } = useDiagnosis(
    'blackScreen',
    fetchDisplayDetails,
  );
  const results = evaluateChecks(readings);
  useFixEvaluation(boxId, hasDisplayFault(results) && !isRecovering, fixOptions.currentTimeMs);
  return { results, verdict: getVerdict(results, isRecovering), fixOptions, checkAgain };
}
