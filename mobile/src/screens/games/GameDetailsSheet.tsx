import type { Game } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { Button } from '../../components/Button';
import { GameCover } from '../../components/GameCover';
import { Sheet } from '../../components/Sheet';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useHasCapability } from '../../hooks/useHasCapability';
import { useLastPlayedText } from '../../hooks/useLastPlayedText';
import { useLaunch } from '../../hooks/useLaunch';
import { useRunningPrograms } from '../../hooks/useRunningPrograms';
import { colors, spacing } from '../../theme';
import { QuitProgramSheet } from '../dashboard/QuitProgramSheet';
import { useQuitProgram } from '../dashboard/useQuitProgram';
import { GameDetailList } from './GameDetailList';
import { useGameDetails, useUninstallRequest } from './useGameDetails';

interface Props {
  game: Game;
  onClose: () => void;
}

export function GameDetailsSheet({ game, onClose }: Props) {
  const { t } = useTranslation();
  const { appId, name, coverUrl, lastPlayedAt } = game;
  const boxId = useActiveBox().id;
  const hasStorageCapability = useHasCapability('storage');
  const detailsQuery = useGameDetails(appId, hasStorageCapability);
  const lastPlayedText = useLastPlayedText(lastPlayedAt);
  const runningProgram = useRunningPrograms().find((program) => program.appId === appId);
  const launchTarget = useLaunch();
  const quitMutation = useQuitProgram();
  const uninstallMutation = useUninstallRequest(game, onClose);
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);

  function playGame(): void {
    onClose();
    launchTarget({ kind: 'game', name, appId, coverUrl });
  }

  if (runningProgram && isConfirmingQuit) {
    return (
      <QuitProgramSheet
        program={runningProgram}
        onConfirm={quitMutation.mutate}
        onClose={onClose}
      />
    );
  }
  const canUninstall = !runningProgram && typeof detailsQuery.data?.sizeBytes === 'number';
  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <GameCover
          boxId={boxId}
          appId={appId}
          title={name}
          coverUrl={coverUrl}
          isThumbnail
          style={styles.cover}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText color={runningProgram ? colors.positive : colors.textSecondary}>
            {runningProgram ? t('games.nowPlaying.title') : lastPlayedText}
          </AppText>
        </View>
      </View>
      {hasStorageCapability ? (
        <GameDetailList query={detailsQuery} />
      ) : (
        <UpdateAgentNotice message={t('games.details.needsNewerAgent')} />
      )}
      {/* This button mounts after the details load. It is above Play, so Play does not move. */}
      {canUninstall && (
        <Button
          label={t('games.uninstall.button')}
          variant="secondary"
          isLoading={uninstallMutation.isPending}
          onPress={() => uninstallMutation.mutate()}
        />
      )}
      {runningProgram ? (
        <Button
          label={t('games.quit.button')}
          variant="dangerTinted"
          onPress={() => setIsConfirmingQuit(true)}
        />
      ) : (
        <Button label={t('games.details.play')} icon="play" onPress={playGame} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  cover: { width: 72 },
  titles: { flex: 1, gap: spacing.xs },
});
