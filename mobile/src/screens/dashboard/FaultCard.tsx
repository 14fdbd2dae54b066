import type { BoxAction } from '@armrest/shared';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CheckFailure } from '../../services/diagnosis/diagnosis.types';
import { chooseFix } from '../../services/diagnosis/fixes';
import { isSessionCause } from '../../services/diagnosis/verdict';
import { CauseCard } from '../diagnosis/CauseCard';
import { FixButton } from '../diagnosis/FixButton';
import { useFixEvaluation, useFixOptions } from '../diagnosis/useFixOptions';

interface Props {
  failure: CheckFailure;
  onSelectAction: (action: BoxAction) => void;
}

export function FaultCard({ failure, onSelectAction }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const fixOptions = useFixOptions();
  const fix = chooseFix(failure.cause, fixOptions);
  const hasSessionFailed = isSessionCause(failure.cause);
  // An unfocused Dashboard keeps a stale verdict, which must not mark a later fix as ineffective.
  useFixEvaluation(useActiveBox().id, useIsFocused() && hasSessionFailed, fixOptions.currentTimeMs);

  return (
    <CauseCard failure={failure} fix={fix}>
      {fix && <FixButton fix={fix} variant="primary" onSelectAction={onSelectAction} />}
      {hasSessionFailed && (
        <Button
          label={t('diagnosis.showAllChecks')}
          variant="secondary"
          onPress={() => navigation.navigate('BlackScreenCheck')}
        />
      )}
    </CauseCard>
  );
}
