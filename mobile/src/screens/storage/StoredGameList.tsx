import type { StoredGame } from '@armrest/shared';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ListGroupCell } from '../../components/ListGroupCell';
import { SectionHeader } from '../../components/SectionHeader';
import { useCoverList } from '../../hooks/useCoverList';
import { useListHeightProps } from '../../components/layout/useFormSheet';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { sortByLeastRecent } from '../../services/games/gameOrder';
import { colors, spacing } from '../../theme';
import { GameDetailsSheet } from '../games/GameDetailsSheet';
import { StoredGameRow } from './StoredGameRow';

interface Props {
  /** Largest first. */
  games: StoredGame[];
  /** Scrolls with the list, above its first row. */
  children: ReactNode;
}

export function StoredGameList({ games, children }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const heightProps = useListHeightProps();
  const { listProps, isIndexVisible } = useCoverList();
  const [order, setOrder] = useState<'size' | 'lastPlayed'>('size');
  const [selectedGame, setSelectedGame] = useState<StoredGame | null>(null);
  const sortedGames = useMemo(
    () => (order === 'size' ? games : sortByLeastRecent(games)),
    [games, order],
  );
  const otherOrder = order === 'size' ? 'lastPlayed' : 'size';

  const header = (
    <View style={styles.header}>
      {children}
      {games.length === 0 ? (
        <EmptyState
          icon="hard-drive"
          color={colors.textSecondary}
          title={t('storage.empty.title')}
          message={t('storage.empty.message')}
        />
      ) : (
        <SectionHeader
          title={t(`storage.order.title.${order}`)}
          action={{
            label: t(`storage.order.action.${otherOrder}`),
            onPress: () => setOrder(otherOrder),
          }}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        {...listProps}
        {...heightProps}
        data={sortedGames}
        renderItem={({ item, index }) => (
          <ListGroupCell index={index} rowCount={games.length}>
            <StoredGameRow
              game={item}
              isVisible={isIndexVisible(index)}
              onPress={setSelectedGame}
            />
          </ListGroupCell>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {selectedGame && (
        <GameDetailsSheet game={selectedGame} onClose={() => setSelectedGame(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
