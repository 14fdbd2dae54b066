import type { Game } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { useLaunch } from '../../hooks/useLaunch';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useProgramBadge } from '../../hooks/useRunningPrograms';
import { spacing } from '../../theme';
import { GameDetailsSheet } from '../games/GameDetailsSheet';
import { RecentGameTile } from './RecentGameTile';

export const RECENT_GAME_COUNT = 3;

interface Props {
  games: Game[];
}

export function ContinuePlaying({ games }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const launchTarget = useLaunch();
  const getProgramBadge = useProgramBadge();
  const [selectedGame, setSelectedGame] = useState<Game | null>(null);

  function launchGame({ name, appId, coverUrl }: Game): void {
    launchTarget({ kind: 'game', name, appId, coverUrl });
  }

  return (
    <>
      <SectionHeader
        title={t('power.continuePlaying')}
        action={{
          label: t('power.allGames'),
          onPress: () =>
            navigation.navigate('BoxTabs', { screen: 'Games', params: { section: 'library' } }),
        }}
      />
      <View style={styles.row}>
        {games.map((game) => (
          <View key={game.appId} style={styles.cell}>
            <RecentGameTile
              game={game}
              badge={getProgramBadge(game.appId)}
              onPress={() => launchGame(game)}
              onShowDetails={() => setSelectedGame(game)}
            />
          </View>
        ))}
      </View>
      {selectedGame && (
        <GameDetailsSheet game={selectedGame} onClose={() => setSelectedGame(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.gap / 2 },
  cell: { width: `${100 / RECENT_GAME_COUNT}%`, paddingHorizontal: spacing.gap / 2 },
});
