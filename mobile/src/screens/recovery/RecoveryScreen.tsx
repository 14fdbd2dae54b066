import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { SheetProvider } from '../../components/SheetProvider';
import { StartupError } from '../../hooks/useAppStartup';
import type { PlatformServices } from '../../platform/platform.types';
import { colors } from '../../theme';
import { StartOverButton } from './StartOverButton';

interface Props extends FallbackProps {
  platform: PlatformServices;
}

export function RecoveryScreen({ platform, error, resetErrorBoundary }: Props) {
  const { t } = useTranslation();
  const reason = error instanceof StartupError ? error.reason : 'renderError';
  return (
    <SheetProvider>
      <ScreenFrame isNarrow>
        <ScreenScrollView>
          <EmptyState
            icon="life-buoy"
            color={colors.caution}
            title={t(`recovery.${reason}.title`)}
            message={t(`recovery.${reason}.message`)}
            action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
          />
        </ScreenScrollView>
        {reason === 'unreadableDatabase' && (
          <ScreenFooter>
            <StartOverButton
              onStartOver={() => platform.archiveDatabase().then(resetErrorBoundary)}
            />
          </ScreenFooter>
        )}
      </ScreenFrame>
    </SheetProvider>
  );
}
