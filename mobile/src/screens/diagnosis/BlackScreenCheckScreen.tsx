import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { useHasCapability } from '../../hooks/useHasCapability';
import type { CheckResults } from '../../services/diagnosis/diagnosis.types';
import { chooseFallbackFix } from '../../services/diagnosis/fixes';
import { RollbackNotice } from '../actions/RollbackNotice';
import { DiagnosisView } from './DiagnosisView';
import { ScreenCheckCard } from './ScreenCheckCard';
import { useBlackScreenCheck } from './useBlackScreenCheck';

const CHECK_IDS: (keyof CheckResults)[] = [
  'box',
  'tvPower',
  'tvInput',
  'connector',
  'session',
  'steam',
  'disk',
];

export function BlackScreenCheckScreen() {
  const { t } = useTranslation();
  const { results, verdict, fixOptions, checkAgain } = useBlackScreenCheck();
  const [hasSelectedInput, setHasSelectedInput] = useState(false);
  const canCheckSteam = useHasCapability('steam-health');
  const canShowScreen = useHasCapability('screen');

  return (
    <DiagnosisView
      symptom="blackScreen"
      checkIds={CHECK_IDS}
      results={results}
      verdict={verdict}
      fixOptions={fixOptions}
      fallbackFix={chooseFallbackFix(results, fixOptions, hasSelectedInput)}
      onCheckAgain={checkAgain}
      onInputSelected={() => setHasSelectedInput(true)}
    >
      <RollbackNotice />
      {canShowScreen && results.box.status === 'passed' && <ScreenCheckCard />}
      {!canCheckSteam && results.box.status === 'passed' && (
        <UpdateAgentNotice message={t('diagnosis.blackScreen.needsNewerAgent')} />
      )}
    </DiagnosisView>
  );
}
