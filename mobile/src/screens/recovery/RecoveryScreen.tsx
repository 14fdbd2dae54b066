import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StartupError } from '../../runtime/startupError';
import { colors } from '../../theme';

export function RecoveryScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const reason = error instanceof StartupError ? error.reason : 'renderError';
  return (
    <ScreenFrame>
      <ScreenScrollView>
        <EmptyState
          icon="life-buoy"
          color={colors.caution}
          title={t(`recovery.${reason}.title`)}
          message={t(`recovery.${reason}.message`)}
          action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
