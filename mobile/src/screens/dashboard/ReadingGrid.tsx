import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonGroup } from '../../components/Skeleton';
import { getLastTelemetry } from '../../services/polling/liveState';
import { spacing } from '../../theme';
import { ReadingTile, ReadingTileSkeleton } from './ReadingTile';
import { buildEmptyTiles, buildReadingTiles } from './readingTiles';
import { useFocusedLiveState } from './useFocusedLiveState';

interface Props {
  boxId: string;
  isStale: boolean;
}

export function ReadingGrid({ boxId, isStale }: Props) {
  const { t } = useTranslation();
  const telemetry = useFocusedLiveState(boxId, getLastTelemetry);
  const history = useFocusedLiveState(boxId, (state) => state.history);

  if (telemetry === null && !isStale) {
    return (
      <SkeletonGroup style={styles.grid}>
        {buildEmptyTiles().map(({ title, sparkline }) => (
          <ReadingTileSkeleton key={title} hasSparkline={sparkline !== undefined} />
        ))}
      </SkeletonGroup>
    );
  }

  const samples = history.map((poll) => poll.telemetry);
  const tiles = telemetry ? buildReadingTiles(telemetry, samples) : buildEmptyTiles();
  const spanningTile = tiles.length % 2 === 1 ? tiles.at(-1) : undefined;
  return (
    <>
      {isStale && telemetry && <SectionHeader title={t('dashboard.lastReadings')} />}
      <View style={styles.grid}>
        {tiles.map((tile) => (
          <ReadingTile
            key={tile.title}
            tile={tile}
            isStale={isStale}
            isInline={tile === spanningTile}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
