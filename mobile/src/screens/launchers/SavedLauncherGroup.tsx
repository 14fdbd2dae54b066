import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useLaunch } from '../../hooks/useLaunch';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useProgramBadge } from '../../hooks/useRunningPrograms';
import { canonicalizeCommand } from '../../services/launchers/commandText';
import type { CustomLauncher, LauncherTarget } from '../../types/game.types';
import { LauncherRow } from './LauncherRow';
import { NotAllowedSheet } from './NotAllowedSheet';

export function SavedLauncherGroup({ launchers }: { launchers: readonly CustomLauncher[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [rejectedTarget, setRejectedTarget] = useState<LauncherTarget | null>(null);
  const launchTarget = useLaunch({ onNotAllowed: setRejectedTarget });
  const getProgramBadge = useProgramBadge();

  if (launchers.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('launchers.title')} />
      <ListGroup>
        {launchers.map(({ id, label, command }) => (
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
