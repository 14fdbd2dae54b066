import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonGroup } from '../../components/Skeleton';
import { getLastTelemetry } from '../../services/polling/liveState';
import { sizes, spacing } from '../../theme';
import { ReadingTile, ReadingTileSkeleton } from './ReadingTile';
import { buildReadingTiles } from './readingTiles';
import { useFocusedLiveState } from './useFocusedLiveState';

const SKELETON_TILE_COUNT = 4;

interface Props {
  boxId: string;
  isStale: boolean;
}

export function ReadingGrid({ boxId, isStale }: Props) {
  const { t } = useTranslation();
  const telemetry = useFocusedLiveState(boxId, getLastTelemetry);
  const history = useFocusedLiveState(boxId, (state) => state.history);
  const columnCount = useWindowDimensions().width >= sizes.twoColumnMinWidth ? 4 : 2;
  const tileStyle = columnCount === 4 ? styles.quarterTile : styles.halfTile;

  if (telemetry === null && isStale) return null;
  if (telemetry === null) {
    return (
      <SkeletonGroup style={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <ReadingTileSkeleton key={index} style={tileStyle} />
        ))}
      </SkeletonGroup>
    );
  }

  const samples = history.map((poll) => poll.telemetry);
  const tiles = buildReadingTiles(telemetry, samples);
  const spanningTile = tiles.length % columnCount === 1 ? tiles.at(-1) : undefined;
  return (
    <>
      {isStale && <SectionHeader title={t('dashboard.lastReadings')} />}
      <View style={styles.grid}>
        {tiles.map((tile) => (
          <ReadingTile
            key={tile.title}
            tile={tile}
            isStale={isStale}
            isInline={tile === spanningTile}
            style={tileStyle}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  halfTile: { flexBasis: '40%', flexGrow: 1 },
  quarterTile: { flexBasis: '22%', flexGrow: 1 },
});
