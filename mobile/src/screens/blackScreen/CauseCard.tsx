import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CheckFailure } from '../../services/blackScreen/blackScreen.types';
import { colors } from '../../theme';
import { useResultValues } from './useResultValues';
import { VerdictCard } from './VerdictCard';

interface Props {
  failure: CheckFailure;
  fixButton: ReactNode;
}

export function CauseCard({ failure, fixButton }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const values = useResultValues(failure);
  const { cause, unit } = failure;

  return (
    <VerdictCard
      color={colors.caution}
      title={t(`blackScreen.causes.${cause}.title`)}
      message={t(`blackScreen.causes.${cause}.message`, values)}
    >
      {cause === 'no_signal' && (
        <Button
          label={t('blackScreen.openController')}
          icon="gamepad"
          variant="secondary"
          onPress={() => navigation.popTo('BoxTabs', { screen: 'Controller' })}
        />
      )}
      {fixButton}
      {unit !== undefined && (
        <Button
          label={t('blackScreen.showErrors')}
          icon="file-text"
          variant="secondary"
          onPress={() =>
            navigation.popTo('BoxTabs', { screen: 'Logs', params: { unit, showsErrorsOnly: true } })
          }
        />
      )}
    </VerdictCard>
  );
}
