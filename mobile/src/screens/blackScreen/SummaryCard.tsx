import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useActiveBox } from '../../hooks/useActiveBox';
import type { CheckFailure, Verdict } from '../../services/blackScreen/blackScreen.types';
import { colors } from '../../theme';
import { VerdictCard } from './VerdictCard';

interface Props {
  verdict: Exclude<Verdict, CheckFailure>;
  fixButton: ReactNode;
}

/** The verdict while no check has failed. */
export function SummaryCard({ verdict, fixButton }: Props) {
  const { t } = useTranslation();
  const { name } = useActiveBox();
  const { status } = verdict;
  const isBusy = status === 'running' || status === 'recovering';
  const message =
    status === 'incomplete'
      ? t('blackScreen.verdicts.incomplete.message', { count: verdict.unknownCount })
      : t(`blackScreen.verdicts.${status}.message`, { box: name });

  return (
    <VerdictCard
      color={status === 'passed' ? colors.positive : colors.brand}
      title={t(`blackScreen.verdicts.${status}.title`)}
      message={message}
      isBusy={isBusy}
    >
      {!isBusy && fixButton !== null && (
        <>
          <AppText variant="label">{t('blackScreen.stillBlack')}</AppText>
          {fixButton}
        </>
      )}
    </VerdictCard>
  );
}
