import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { GameCover } from '../../components/GameCover';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { getProgramKey } from '../../services/games/runningPrograms';
import type { QuitPrompt } from '../../services/play/play.types';
import { colors, spacing } from '../../theme';

// More covers would not fit beside the target's at 320 pt.
const MAX_COVER_COUNT = 2;

/** Asks whether to quit the running programs before another one starts. */
export function QuitFirstSheet({ boxId, target, programs, isQuitting }: QuitPrompt) {
  const { t } = useTranslation();
  const { launchGuard } = useAppRuntime();
  const cancelLaunch = useCallback(() => launchGuard.submitChoice('cancel'), [launchGuard]);
  const values = {
    count: programs.length,
    titles: programs.map(({ title }) => title).join(', '),
    name: target.name,
  };
  const question = t('games.quitFirst.title', values);
  const targetArt = target.kind === 'launcher' ? { appId: null, coverUrl: null } : target;
  useAnnouncement(question);

  return (
    <Sheet ignoresBackdropPress={isQuitting} onClose={cancelLaunch}>
      <View aria-hidden style={styles.covers}>
        {programs.slice(0, MAX_COVER_COUNT).map((program) => (
          <GameCover
            key={getProgramKey(program)}
            boxId={boxId}
            {...program}
            isThumbnail
            style={styles.cover}
          />
        ))}
        <Icon name="arrow-right" color={colors.textSecondary} />
        <GameCover
          boxId={boxId}
          {...targetArt}
          title={target.name}
          isThumbnail
          style={styles.cover}
        />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {question}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t('games.quitFirst.message', values)}
      </AppText>
      <Button
        label={t(isQuitting ? 'games.quitFirst.quitting' : 'games.quitFirst.confirm')}
        isLoading={isQuitting}
        onPress={() => launchGuard.submitChoice('quit')}
      />
      <EqualColumns>
        <Button label={t('common.cancel')} variant="secondary" onPress={cancelLaunch} />
        <Button
          label={t('games.quitFirst.keep', values)}
          variant="secondary"
          isDisabled={isQuitting}
          onPress={() => launchGuard.submitChoice('keep')}
        />
      </EqualColumns>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  covers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
  },
  cover: { width: 60 },
});
