import { useQuery } from '@tanstack/react-query';
import {
  deleteCustomLauncher,
  selectCustomLaunchers,
  upsertCustomLauncher,
} from '../../database/customLaunchers.repository';
import { fetchAllowedLaunchers } from '../../services/agent/api/launchers.api';
import { listReadyLaunchers } from '../../services/launchers/commandText';
import type { CustomLauncher } from '../../types/game.types';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useSaveMutation } from '../../hooks/useSaveMutation';

const RESOURCE_NAME = 'customLaunchers';

export function useCustomLaunchers() {
  const { database } = useAppRuntime();
  const boxId = useActiveBox().id;
  return useQuery({
    queryKey: [boxId, RESOURCE_NAME],
    queryFn: () => selectCustomLaunchers(database, boxId),
  });
}

export function useLauncherMutations() {
  const { database, queryClient } = useAppRuntime();
  const boxId = useActiveBox().id;
  const reloadLaunchers = () => queryClient.invalidateQueries({ queryKey: [boxId, RESOURCE_NAME] });

  const saveMutation = useSaveMutation((launcher: CustomLauncher) =>
    upsertCustomLauncher(database, boxId, launcher).then(reloadLaunchers),
  );
  const deleteMutation = useSaveMutation((launcherId: string) =>
    deleteCustomLauncher(database, launcherId).then(reloadLaunchers),
  );
  return { saveMutation, deleteMutation };
}

export function useAllowedLaunchers() {
  return useAgentQuery('allowedLaunchers', fetchAllowedLaunchers, { refetchIntervalMs: 10_000 });
}

/** The box's programs that are not saved yet. Undefined while loading, and null when unknown. */
export function useReadyLaunchers() {
  const isBoxAvailable = useIsBoxAvailable();
  const { data: savedLaunchers } = useCustomLaunchers();
  const { data: installedLaunchers, isError } = useAllowedLaunchers();
  if (!isBoxAvailable || isError) return null;
  return (
    installedLaunchers && savedLaunchers && listReadyLaunchers(installedLaunchers, savedLaunchers)
  );
}
