import type { StoredGame } from '@armrest/shared';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { GameCover } from '../../components/GameCover';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useHasLargeText } from '../../hooks/useWindowSize';
import { useLastPlayedText } from '../../hooks/useLastPlayedText';
import { colors } from '../../theme';
import { formatBytes } from '../../utils/formatSize';
import { joinDetails } from '../../utils/joinDetails';

interface Props {
  game: StoredGame;
  isVisible: boolean;
  onPress: (game: StoredGame) => void;
}

export const StoredGameRow = memo(function StoredGameRow({ game, isVisible, onPress }: Props) {
  const { appId, name, coverUrl, lastPlayedAt, sizeBytes } = game;
  const boxId = useActiveBox().id;
  const lastPlayedText = useLastPlayedText(lastPlayedAt);
  const hasLargeText = useHasLargeText();
  const sizeText = formatBytes(sizeBytes);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([hasLargeText && sizeText, lastPlayedText])}
      aria-label={joinDetails([name, sizeText, lastPlayedText])}
      leading={
        <GameCover
          boxId={boxId}
          appId={appId}
          title={name}
          coverUrl={coverUrl}
          isVisible={isVisible}
          isThumbnail
          style={styles.cover}
        />
      }
      trailing={
        <>
          {!hasLargeText && <AppText variant="label">{sizeText}</AppText>}
          <Icon name="chevron-right" color={colors.textSecondary} />
        </>
      }
      onPress={() => onPress(game)}
    />
  );
});

const styles = StyleSheet.create({
  cover: { width: 32, borderRadius: 6 },
});
