import type { BoxAction } from '@armrest/shared';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CheckFailure } from '../../services/diagnosis/diagnosis.types';
import { chooseFix } from '../../services/diagnosis/fixes';
import { isSessionCause } from '../../services/diagnosis/verdict';
import { colors } from '../../theme';
import { FixButton } from '../diagnosis/FixButton';
import { useCauseText } from '../diagnosis/useCauseText';
import { useFixEvaluation } from '../diagnosis/useFixEvaluation';
import { useFixOptions } from '../diagnosis/useFixOptions';
import { VerdictCard } from '../diagnosis/VerdictCard';

interface Props {
  failure: CheckFailure;
  onSelectAction: (action: BoxAction) => void;
}

export function FaultCard({ failure, onSelectAction }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { title, message } = useCauseText(failure);
  const fixOptions = useFixOptions();
  const fix = chooseFix(failure.cause, fixOptions);
  const hasSessionFailed = isSessionCause(failure.cause);
  // An unfocused Dashboard keeps a stale verdict, which must not mark a later fix as ineffective.
  useFixEvaluation(useActiveBox().id, useIsFocused() && hasSessionFailed, fixOptions.currentTimeMs);

  return (
    <VerdictCard
      color={hasSessionFailed ? colors.danger : colors.caution}
      title={title}
      message={message}
    >
      {fix && <FixButton fix={fix} variant="primary" onSelectAction={onSelectAction} />}
      {hasSessionFailed && (
        <Button
          label={t('diagnosis.showAllChecks')}
          variant="secondary"
          onPress={() => navigation.navigate('BlackScreenCheck')}
        />
      )}
    </VerdictCard>
  );
}
