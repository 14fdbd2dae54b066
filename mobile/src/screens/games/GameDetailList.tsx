import type { GameDetails } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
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

  const { playTimeS, sizeBytes, disk } = query.data ?? {};
  const isLoading = query.data === undefined;
  const rows = [
    { title: t('games.details.playTime'), value: playTimeS && formatPlayTime(playTimeS) },
    { title: t('games.details.size'), value: sizeBytes && formatBytes(sizeBytes) },
    { title: t('games.details.disk'), value: disk && formatDiskName(disk) },
  ].filter(({ value }) => isLoading || value);
  if (rows.length === 0) return <AppText variant="secondary">{t('games.details.unknown')}</AppText>;

  const list = (
    <ListGroup>
      {rows.map(({ title, value }) => (
        <ListRow
          key={title}
          accessible
          title={title}
          trailing={
            isLoading ? (
              <Skeleton style={styles.value} />
            ) : (
              <AppText color={colors.textSecondary}>{value}</AppText>
            )
          }
        />
      ))}
    </ListGroup>
  );
  return isLoading ? <SkeletonGroup>{list}</SkeletonGroup> : list;
}

const styles = StyleSheet.create({ value: { width: 56, height: 13 } });
