import type { ReactNode } from 'react';
import { createSearchFilter } from '../../utils/searchText';
import { ReadyLauncherGroup } from './ReadyLauncherGroup';
import { SavedLauncherGroup } from './SavedLauncherGroup';
import { useCustomLaunchers, useReadyLaunchers } from './useLaunchers';

interface Props {
  searchText: string;
  /** Rendered when no launcher matches. */
  emptyState: ReactNode;
}

export function LauncherSearchResults({ searchText, emptyState }: Props) {
  const { data: savedLaunchers = [] } = useCustomLaunchers();
  const readyLaunchers = useReadyLaunchers() ?? [];
  const savedMatches = createSearchFilter(
    savedLaunchers,
    ({ label, command }) => `${label} ${command}`,
  )(searchText);
  const readyMatches = createSearchFilter(readyLaunchers, ({ label }) => label)(searchText);

  if (savedMatches.length === 0 && readyMatches.length === 0) return emptyState;
  return (
    <>
      <SavedLauncherGroup launchers={savedMatches} />
      <ReadyLauncherGroup launchers={readyMatches} />
    </>
  );
}
