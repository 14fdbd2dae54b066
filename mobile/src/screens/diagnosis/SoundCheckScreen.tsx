import type { AudioOutput } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { useHasCapability } from '../../hooks/useHasCapability';
import type { BoxSoundFix, SoundCheckId } from '../../services/diagnosis/diagnosis.types';
import { chooseFix } from '../../services/diagnosis/fixes';
import {
  evaluateSoundChecks,
  fetchSoundDetails,
  listHdmiOutputs,
} from '../../services/diagnosis/soundChecks';
import { summarizeResults } from '../../services/diagnosis/verdict';
import { DiagnosisView } from './DiagnosisView';
import { useDiagnosis } from './useDiagnosis';

const CHECK_IDS: SoundCheckId[] = ['box', 'audioService', 'audioOutput', 'boxVolume', 'tvVolume'];

/** The `outputs` that have not been active since the screen opened. */
function useUntriedOutputs(outputs: AudioOutput[]): AudioOutput[] {
  const [triedIds, setTriedIds] = useState<string[]>([]);
  const untriedOutputs = outputs.filter(({ id }) => !triedIds.includes(id));
  const activeOutput = untriedOutputs.find(({ isActive }) => isActive);
  if (activeOutput) setTriedIds([...triedIds, activeOutput.id]);
  return untriedOutputs;
}

export function SoundCheckScreen() {
  const { t } = useTranslation();
  const diagnosis = useDiagnosis('noSound', fetchSoundDetails);
  const canRestartAudio = useHasCapability('restart-audio');
  const [ineffectiveChanges, setIneffectiveChanges] = useState<BoxSoundFix['change'][]>([]);

  const results = evaluateSoundChecks(diagnosis.readings);
  const isBoxOnline = results.box.status === 'passed';
  const hdmiOutputs = listHdmiOutputs(diagnosis.readings);
  const fixOptions = { ...diagnosis.fixOptions, hdmiOutputs, ineffectiveChanges };
  // Without a failed check, the active HDMI output can still be a monitor's.
  const fallbackOptions = { ...fixOptions, hdmiOutputs: useUntriedOutputs(hdmiOutputs) };

  // This also runs after an action, which can have repaired what made a change ineffective.
  function checkAgain(): void {
    setIneffectiveChanges([]);
    diagnosis.checkAgain();
  }

  return (
    <DiagnosisView
      symptom="noSound"
      checkIds={CHECK_IDS}
      results={results}
      verdict={
        diagnosis.isRecovering ? { status: 'recovering' } : summarizeResults(Object.values(results))
      }
      fixOptions={fixOptions}
      fallbackFix={isBoxOnline ? chooseFix('wrong_output', fallbackOptions) : null}
      onCheckAgain={checkAgain}
      onSoundFixIneffective={({ change }) => setIneffectiveChanges([...ineffectiveChanges, change])}
    >
      {!canRestartAudio && isBoxOnline && (
        <UpdateAgentNotice message={t('diagnosis.noSound.needsNewerAgent')} />
      )}
    </DiagnosisView>
  );
}
