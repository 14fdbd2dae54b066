import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoverList } from '../hooks/useCoverList';
import { useListHeightProps } from './layout/useFormSheet';
import { useBottomPadding } from '../hooks/useTabBarLayout';
import { spacing } from '../theme';
import { CoverTile, type TileGame } from './CoverTile';
import { EqualColumns } from './EqualColumns';
import { COVER_SHAPE } from './GameCover';
import { usePaneWidth } from './layout/SplitView';
import { Skeleton, SkeletonGroup, SkeletonLine } from './Skeleton';

const MIN_COLUMN_COUNT = 3;
const MAX_SHORT_LIST_LENGTH = 6;
const PREFERRED_COLUMN_WIDTH = 150;
const SKELETON_ROW_COUNT = 4;

interface Props {
  games: readonly TileGame[];
  /** The grid scrolls to the top when this value changes. */
  searchText: string;
  getBadge: (game: TileGame) => string | undefined;
  /** Both must keep their identity, or each render of the grid renders every tile again. */
  onPressGame: (game: TileGame) => void;
  onShowDetails?: (appId: number) => void;
  /** Scrolls with the grid, above its first row. */
  children: ReactNode;
}

function useColumnCount(): number {
  return Math.max(MIN_COLUMN_COUNT, Math.round(usePaneWidth() / PREFERRED_COLUMN_WIDTH));
}

/** A virtualized grid of the active box's covers. */
export function CoverGrid({
  games,
  searchText,
  getBadge,
  onPressGame,
  onShowDetails,
  children,
}: Props) {
  const listRef = useRef<FlashListRef<TileGame>>(null);
  const maxColumnCount = useColumnCount();
  // A short list has larger covers, so that it leaves less of a tablet empty.
  const columnCount = games.length <= MAX_SHORT_LIST_LENGTH ? MIN_COLUMN_COUNT : maxColumnCount;
  const paddingBottom = useBottomPadding();
  const heightProps = useListHeightProps();
  const { listProps, isIndexVisible } = useCoverList();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <FlashList
      {...listProps}
      {...heightProps}
      ref={listRef}
      data={games}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <CoverTile
          game={item}
          badge={getBadge(item)}
          isVisible={isIndexVisible(index)}
          onPress={onPressGame}
          onShowDetails={onShowDetails}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListHeaderComponentStyle={games.length === 0 && styles.fill}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, games.length === 0 && styles.fill, { paddingBottom }]}
    />
  );
}

export function CoverGridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonLine variant="label" width="30%" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
        <EqualColumns key={rowIndex}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex}>
              <Skeleton style={COVER_SHAPE} />
              <Skeleton style={styles.titleSkeleton} />
            </View>
          ))}
        </EqualColumns>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // Each tile has half a gap on both sides.
  content: { paddingHorizontal: spacing.gutter - spacing.gap / 2 },
  // Without games, the header's empty state fills the list's height.
  fill: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gap / 2,
    paddingBottom: spacing.gap,
  },
  titleSkeleton: { width: '70%', height: 10, marginTop: 9, marginBottom: 3 },
  skeleton: { gap: spacing.gap },
});
