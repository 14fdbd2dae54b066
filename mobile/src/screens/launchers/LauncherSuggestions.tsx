import type { Launcher } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/RadioRow';
import { SkeletonList } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useAllowedLaunchers } from './useLaunchers';

interface Props {
  currentCommand: string;
  onSelect: (launcher: Launcher) => void;
}

/** The allowed programs that are installed on the box. */
export function LauncherSuggestions({ currentCommand, onSelect }: Props) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const { data: launchers, isError } = useAllowedLaunchers();

  if (!launchers && isBoxAvailable && !isError) return <SkeletonList rowCount={2} shape="toggle" />;
  if (!launchers?.length) {
    return (
      <Card>
        <AppText variant="secondary">
          {t(launchers ? 'launchers.suggestions.empty' : 'launchers.suggestions.unavailable')}
        </AppText>
      </Card>
    );
  }
  return (
    <ListGroup>
      {launchers.map((launcher) => {
        const isSelected = launcher.command === currentCommand.trim();
        return (
          <ListRow
            key={launcher.command}
            role="radio"
            aria-checked={isSelected}
            title={launcher.label}
            subtitle={launcher.command}
            subtitleVariant="mono"
            subtitleLineLimit={2}
            trailing={<SelectionMark isSelected={isSelected} />}
            onPress={() => onSelect(launcher)}
          />
        );
      })}
    </ListGroup>
  );
}
