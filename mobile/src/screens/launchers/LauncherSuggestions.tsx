import type { Launcher } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';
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
      {launchers.map((launcher) => (
        <RadioRow
          key={launcher.command}
          isSelected={launcher.command === currentCommand.trim()}
          title={launcher.label}
          subtitle={launcher.command}
          subtitleVariant="mono"
          subtitleLineLimit={2}
          onPress={() => onSelect(launcher)}
        />
      ))}
    </ListGroup>
  );
}
