import type { BoxAction } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import type { ButtonVariant } from '../../components/Button';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useHasCapability } from '../../hooks/useHasCapability';
import type { CheckId, Fix } from '../../services/blackScreen/blackScreen.types';
import { chooseFallbackFix, chooseFix } from '../../services/blackScreen/fixes';
import { RunActionSheet } from '../actions/RunActionSheet';
import { CauseCard } from './CauseCard';
import { CheckRow } from './CheckRow';
import { FixButton } from './FixButton';
import { SummaryCard } from './SummaryCard';
import { useBlackScreenCheck } from './useBlackScreenCheck';

const CHECK_IDS: CheckId[] = ['box', 'tvPower', 'tvInput', 'connector', 'session', 'steam', 'disk'];

export function BlackScreenCheckScreen() {
  const { t } = useTranslation();
  const { results, verdict, fixOptions, checkAgain } = useBlackScreenCheck();
  const [selectedAction, setSelectedAction] = useState<BoxAction | null>(null);
  // With several failures, the user can select one other than the most likely.
  const [selectedCheckId, setSelectedCheckId] = useState<CheckId | null>(null);
  const [hasSelectedInput, setHasSelectedInput] = useState(false);
  const canCheckSteam = useHasCapability('steam-health');

  const selectedResult = selectedCheckId && results[selectedCheckId];
  const shownVerdict =
    verdict.status === 'failed' && selectedResult?.status === 'failed' ? selectedResult : verdict;
  const isBoxStatusKnown = results.box.status !== 'unknown';

  function isOtherFailure(checkId: CheckId): boolean {
    const result = results[checkId];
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
          onInputSelected={() => setHasSelectedInput(true)}
        />
      )
    );
  }

  function renderVerdict() {
    if (shownVerdict.status === 'failed') {
      const fix = chooseFix(shownVerdict.cause, fixOptions);
      return <CauseCard failure={shownVerdict} fixButton={renderFixButton(fix, 'primary')} />;
    }
    if (!isBoxStatusKnown) return null;
    const fix = chooseFallbackFix(results, fixOptions, hasSelectedInput);
    return <SummaryCard verdict={shownVerdict} fixButton={renderFixButton(fix, 'secondary')} />;
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('blackScreen.title')} />
      <ScreenScrollView>
        {!isBoxStatusKnown && <BoxStatusBanner />}
        {renderVerdict()}
        {!canCheckSteam && results.box.status === 'passed' && (
          <UpdateAgentNotice message={t('blackScreen.needsNewerAgent')} />
        )}
        <SectionHeader
          title={t('blackScreen.listTitle')}
          action={{ label: t('blackScreen.checkAgain'), onPress: checkAgain }}
        />
        <ListGroup>
          {CHECK_IDS.map((id) => (
            <CheckRow
              key={id}
              checkId={id}
              result={results[id]}
              onSelectFailure={isOtherFailure(id) ? () => setSelectedCheckId(id) : undefined}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      {selectedAction && (
        <RunActionSheet
          action={selectedAction}
          onClose={() => setSelectedAction(null)}
          onSettled={checkAgain}
        />
      )}
    </ScreenFrame>
  );
}
