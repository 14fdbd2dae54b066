import type { GameDetails } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/Skeleton';
import type { AgentQuery } from '../../hooks/useAgentQuery';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { describeError } from '../../services/agent/describeError';
import { colors } from '../../theme';
import { formatDiskName } from '../../utils/disks';
import { formatBytes } from '../../utils/formatSize';
import { formatPlayTime } from '../../utils/formatTime';

/** Omits a value that Steam has no record of. */
export function GameDetailList({ query }: { query: AgentQuery<GameDetails> }) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();

  if (!isBoxAvailable)
    return <AppText variant="secondary">{t('games.details.unavailable')}</AppText>;
  if (query.error) return <AppText variant="secondary">{describeError(query.error)}</AppText>;
  if (!query.data) return <SkeletonList rowCount={3} shape="value" />;

  const { playTimeS, sizeBytes, disk } = query.data;
  const rows = [
    { title: t('games.details.playTime'), value: playTimeS && formatPlayTime(playTimeS) },
    { title: t('games.details.size'), value: sizeBytes && formatBytes(sizeBytes) },
    { title: t('games.details.disk'), value: disk && formatDiskName(disk) },
  ].filter(({ value }) => value);
  if (rows.length === 0) return <AppText variant="secondary">{t('games.details.unknown')}</AppText>;
  return (
    <ListGroup>
      {rows.map(({ title, value }) => (
        <ListRow
          key={title}
          accessible
          title={title}
          trailing={<AppText color={colors.textSecondary}>{value}</AppText>}
        />
      ))}
    </ListGroup>
  );
}
