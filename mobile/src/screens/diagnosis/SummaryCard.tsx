import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useActiveBox } from '../../hooks/useActiveBox';
import type { CheckFailure, Symptom, Verdict } from '../../services/diagnosis/diagnosis.types';
import { colors } from '../../theme';
import { VerdictCard } from './VerdictCard';

interface Props {
  symptom: Symptom;
  verdict: Exclude<Verdict, CheckFailure>;
  fixButton: ReactNode;
}

/** The verdict while no check has failed. */
export function SummaryCard({ symptom, verdict, fixButton }: Props) {
  const { t } = useTranslation();
  const { name } = useActiveBox();
  const { status } = verdict;
  const isBusy = status === 'running' || status === 'recovering';
  const textKey =
    status === 'passed' || status === 'recovering'
      ? (`diagnosis.${symptom}.${status}` as const)
      : (`diagnosis.verdicts.${status}` as const);
  const count = status === 'incomplete' ? verdict.unknownCount : 0;

  return (
    <VerdictCard
      color={status === 'passed' ? colors.positive : colors.brand}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { box: name, count })}
      isBusy={isBusy}
    >
      {!isBusy && fixButton !== null && (
        <>
          <AppText variant="label">{t(`diagnosis.${symptom}.fallbackPrompt`)}</AppText>
          {fixButton}
        </>
      )}
    </VerdictCard>
  );
}
