import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBottomPadding } from '../hooks/useTabBarLayout';
import { sizes, spacing } from '../theme';
import { CoverTile, type TileGame } from './CoverTile';
import { EqualColumns } from './EqualColumns';
import { COVER_SHAPE } from './GameCover';
import { Skeleton, SkeletonGroup } from './Skeleton';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_WIDTH = 140;
const SKELETON_ROW_COUNT = 3;
// Skip the download for a cover that scrolls out of view within 100 ms.
const VIEWABILITY_CONFIG = { minimumViewTime: 100 };
// By default, a change of order would scroll the list to the new index of its top visible game.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface Props {
  games: readonly TileGame[];
  /** The grid scrolls to the top when this value changes. */
  searchText: string;
  getBadge: (game: TileGame) => string | undefined;
  /** Must keep its identity, or each render of the grid renders every tile again. */
  onPressGame: (game: TileGame) => void;
  /** Scrolls with the grid, above its first row. */
  children: ReactNode;
}

function useColumnCount(): number {
  const width = Math.min(useWindowDimensions().width, sizes.contentMaxWidth);
  return Math.max(MIN_COLUMN_COUNT, Math.floor(width / PREFERRED_COLUMN_WIDTH));
}

/** A virtualized grid of the active box's covers. */
export function CoverGrid({ games, searchText, getBadge, onPressGame, children }: Props) {
  const listRef = useRef<FlashListRef<TileGame>>(null);
  const columnCount = useColumnCount();
  const paddingBottom = useBottomPadding();
  const [visibleTiles, setVisibleTiles] = useState<ViewToken<TileGame>[]>([]);
  const handleViewabilityChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TileGame>[] }) => setVisibleTiles(viewableItems),
    [],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <FlashList
      ref={listRef}
      data={games}
      numColumns={columnCount}
      keyExtractor={({ appId }) => String(appId)}
      renderItem={({ item, index }) => (
        <CoverTile
          game={item}
          badge={getBadge(item)}
          isVisible={visibleTiles.some((tile) => tile.index === index)}
          onPress={onPressGame}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewabilityChange}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

export function CoverGridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
        <EqualColumns key={rowIndex}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Skeleton key={columnIndex} style={COVER_SHAPE} />
          ))}
        </EqualColumns>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // Each tile has half a gap on both sides.
  content: { paddingHorizontal: spacing.gutter - spacing.gap / 2 },
  header: { gap: spacing.gap, paddingHorizontal: spacing.gap / 2, paddingBottom: spacing.gap },
  skeleton: { gap: spacing.gap },
});
