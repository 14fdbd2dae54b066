import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors } from '../../theme';
import { ReadyLauncherGroup } from './ReadyLauncherGroup';
import { SavedLauncherGroup } from './SavedLauncherGroup';
import { useCustomLaunchers, useReadyLaunchers } from './useLaunchers';

export function LauncherList() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: savedLaunchers, error, refetch } = useCustomLaunchers();
  const isBoxAvailable = useIsBoxAvailable();
  const readyLaunchers = useReadyLaunchers();
  const addAction = {
    label: t('launchers.add'),
    onPress: () => navigation.navigate('LauncherEditor'),
  };

  if (error) {
    return (
      <ErrorState title={t('launchers.loadFailed')} error={error} onRetry={() => void refetch()} />
    );
  }
  if (!savedLaunchers || (savedLaunchers.length === 0 && readyLaunchers === undefined)) {
    return <SkeletonList rowCount={2} />;
  }
  // The banner of an unavailable box already states why its programs are missing.
  if (isBoxAvailable && savedLaunchers.length === 0 && !readyLaunchers?.length) {
    const textKey = readyLaunchers ? 'empty' : 'unknown';
    return (
      <EmptyState
        icon="terminal"
        color={colors.violet}
        title={t(`launchers.${textKey}.title`)}
        message={t(`launchers.${textKey}.message`)}
        action={addAction}
      />
    );
  }
  return (
    <>
      <SavedLauncherGroup launchers={savedLaunchers} />
      <ReadyLauncherGroup launchers={readyLaunchers ?? []} />
      <AddRow {...addAction} />
    </>
  );
}
