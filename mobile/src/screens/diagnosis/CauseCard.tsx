import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CheckFailure } from '../../services/diagnosis/diagnosis.types';
import { colors } from '../../theme';
import { useCauseText } from './useCauseText';
import { VerdictCard } from './VerdictCard';

interface Props {
  failure: CheckFailure;
  fixButton: ReactNode;
}

export function CauseCard({ failure, fixButton }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { title, message } = useCauseText(failure);
  const { cause, unit } = failure;

  return (
    <VerdictCard color={colors.caution} title={title} message={message}>
      {cause === 'no_signal' && (
        <Button
          label={t('diagnosis.openController')}
          icon="gamepad"
          variant="secondary"
          onPress={() => navigation.popTo('BoxTabs', { screen: 'Controller' })}
        />
      )}
      {fixButton}
      {unit !== undefined && (
        <Button
          label={t('diagnosis.showErrors')}
          icon="file-text"
          variant="secondary"
          onPress={() => navigation.navigate('ErrorLines', { unit })}
        />
      )}
    </VerdictCard>
  );
}
