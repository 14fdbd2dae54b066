import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListGroup } from '../../components/ListGroup';
import { NoSearchResults, type SearchProps } from '../../components/NoSearchResults';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useLaunch } from '../../hooks/useLaunch';
import { useCustomLaunchers } from './useLaunchers';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useProgramBadge } from '../../hooks/useRunningPrograms';
import { canonicalizeCommand } from '../../services/launchers/commandText';
import { colors } from '../../theme';
import type { LauncherTarget } from '../../types/game.types';
import { createSearchFilter } from '../../utils/searchText';
import { LauncherRow } from './LauncherRow';
import { NotAllowedSheet } from './NotAllowedSheet';

export function LauncherList(searchProps: SearchProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: launchers, error, refetch } = useCustomLaunchers();
  const [rejectedTarget, setRejectedTarget] = useState<LauncherTarget | null>(null);
  const launchTarget = useLaunch({ onNotAllowed: setRejectedTarget });
  const getProgramBadge = useProgramBadge();
  const addAction = {
    label: t('launchers.add'),
    onPress: () => navigation.navigate('LauncherEditor'),
  };

  if (error) {
    return (
      <ErrorState title={t('launchers.loadFailed')} error={error} onRetry={() => void refetch()} />
    );
  }
  if (!launchers) return <SkeletonList rowCount={2} />;
  if (launchers.length === 0) {
    return (
      <EmptyState
        icon="terminal"
        color={colors.violet}
        title={t('launchers.empty.title')}
        message={t('launchers.empty.message')}
        action={addAction}
      />
    );
  }

  const filterLaunchers = createSearchFilter(
    launchers,
    ({ label, command }) => `${label} ${command}`,
  );
  const matchingLaunchers = filterLaunchers(searchProps.searchText);
  if (matchingLaunchers.length === 0) return <NoSearchResults {...searchProps} />;

  return (
    <>
      <SectionHeader title={t('launchers.title')} />
      <ListGroup>
        {matchingLaunchers.map(({ id, label, command }) => (
          <LauncherRow
            key={id}
            label={label}
            command={command}
            badge={getProgramBadge(canonicalizeCommand(command))}
            onLaunch={() => launchTarget({ kind: 'launcher', name: label, command })}
            onEdit={() => navigation.navigate('LauncherEditor', { launcherId: id })}
          />
        ))}
      </ListGroup>
      <AddRow {...addAction} />
      {rejectedTarget && (
        <NotAllowedSheet
          target={rejectedTarget}
          onRetry={() => {
            setRejectedTarget(null);
            launchTarget(rejectedTarget);
          }}
          onEdit={() => {
            const launcher = launchers.find(({ command }) => command === rejectedTarget.command);
            navigation.navigate('LauncherEditor', launcher && { launcherId: launcher.id });
          }}
          onClose={() => setRejectedTarget(null)}
        />
      )}
    </>
  );
}
