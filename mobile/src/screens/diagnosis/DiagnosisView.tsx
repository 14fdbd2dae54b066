import type { BoxAction } from '@armrest/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { Button, type ButtonVariant } from '../../components/Button';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type {
  BoxSoundFix,
  CheckFailure,
  CheckId,
  CheckResult,
  Fix,
  Symptom,
  Verdict,
} from '../../services/diagnosis/diagnosis.types';
import { chooseFix, type FixOptions } from '../../services/diagnosis/fixes';
import { RunActionSheet } from '../actions/RunActionSheet';
import { ReportLink } from '../report/ReportLink';
import { CauseCard } from './CauseCard';
import { CheckRow } from './CheckRow';
import { FixButton } from './FixButton';
import { SummaryCard } from './SummaryCard';

interface Props<Id extends CheckId> {
  symptom: Symptom;
  /** In display order. */
  checkIds: Id[];
  results: Record<NoInfer<Id> | 'box', CheckResult>;
  verdict: Verdict;
  fixOptions: FixOptions;
  /** The fix to offer when no check has failed. */
  fallbackFix: Fix | null;
  /** Rendered between the verdict and the checks. */
  children?: ReactNode;
  onCheckAgain: () => void;
  onInputSelected?: () => void;
  onSoundFixIneffective?: (fix: BoxSoundFix) => void;
}

/** A screen with a list of checks, their verdict and its fix. */
export function DiagnosisView<Id extends CheckId>({
  symptom,
  checkIds,
  results,
  verdict,
  fixOptions,
  fallbackFix,
  children,
  onCheckAgain,
  onInputSelected,
  onSoundFixIneffective,
}: Props<Id>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [selectedAction, setSelectedAction] = useState<BoxAction | null>(null);
  // With several failures, the user can select one other than the most likely.
  const [selectedCheckId, setSelectedCheckId] = useState<Id | null>(null);

  const selectedResult: CheckResult | null = selectedCheckId && results[selectedCheckId];
  const shownVerdict =
    verdict.status === 'failed' && selectedResult?.status === 'failed' ? selectedResult : verdict;
  const isBoxStatusKnown = results.box.status !== 'unknown';

  function isOtherFailure(result: CheckResult): boolean {
    if (result.status !== 'failed' || shownVerdict.status !== 'failed') return false;
    return result.cause !== shownVerdict.cause;
  }

  function renderFixButton(fix: Fix | null, variant: ButtonVariant) {
    return (
      fix && (
        <FixButton
          fix={fix}
          variant={variant}
          onSelectAction={setSelectedAction}
          onInputSelected={onInputSelected}
          onSoundFixIneffective={onSoundFixIneffective}
        />
      )
    );
  }

  function renderFailure(failure: CheckFailure) {
    const { cause, unit } = failure;
    const fix = chooseFix(cause, fixOptions);
    return (
      <CauseCard failure={failure} fix={fix}>
        {cause === 'no_signal' && (
          <Button
            label={t('diagnosis.openController')}
            icon="gamepad"
            variant="secondary"
            onPress={() => navigation.popTo('BoxTabs', { screen: 'Controller' })}
          />
        )}
        {renderFixButton(fix, 'primary')}
        {unit !== undefined && (
          <Button
            label={t('diagnosis.showErrors')}
            icon="file-text"
            variant="secondary"
            onPress={() => navigation.navigate('ErrorLines', { unit })}
          />
        )}
      </CauseCard>
    );
  }

  function renderVerdict() {
    if (shownVerdict.status === 'failed') return renderFailure(shownVerdict);
    if (!isBoxStatusKnown) return null;
    const fixButton = renderFixButton(fallbackFix, 'secondary');
    return <SummaryCard symptom={symptom} verdict={shownVerdict} fixButton={fixButton} />;
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t(`diagnosis.${symptom}.title`)} />
      <ScreenScrollView>
        {!isBoxStatusKnown && <BoxStatusBanner />}
        {renderVerdict()}
        {children}
        <SectionHeader
          title={t('diagnosis.listTitle')}
          action={{ label: t('common.checkAgain'), onPress: onCheckAgain }}
        />
        <ListGroup>
          {checkIds.map((id) => (
            <CheckRow
              key={id}
              checkId={id}
              result={results[id]}
              onSelectFailure={
                isOtherFailure(results[id]) ? () => setSelectedCheckId(id) : undefined
              }
            />
          ))}
        </ListGroup>
        <ReportLink />
      </ScreenScrollView>
      {selectedAction && (
        <RunActionSheet
          action={selectedAction}
          onClose={() => setSelectedAction(null)}
          onSettled={onCheckAgain}
        />
      )}
    </ScreenFrame>
  );
}
