import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NoticeCard } from '../../components/NoticeCard';
import { Skeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useAudio } from './useAudio';
import { colors, sizes, spacing } from '../../theme';
import { AudioOutputSheet } from './AudioOutputSheet';
import { BoxVolumeKeys } from './BoxVolumeKeys';

export function BoxVolumeCard() {
  const { t } = useTranslation();
  const { audioState, hasLoadFailed, stepVolume, setMute, setOutput } = useAudio();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const volume = audioState?.volume ?? null;
  const outputKind = audioState?.outputs.find(({ isActive }) => isActive)?.kind ?? 'none';

  function getLevelText(): string | null {
    if (!volume || volume.isRelative) return null;
    return volume.isMuted
      ? t('remote.audio.muted')
      : t('common.percent', { value: volume.volumePct });
  }

  if (hasLoadFailed || audioState === null) {
    return (
      <NoticeCard
        icon="volume-x"
        color={hasLoadFailed ? colors.caution : colors.textSecondary}
        title={t('remote.audio.title')}
        message={t(hasLoadFailed ? 'remote.audio.loadFailed' : 'remote.audio.unsupported')}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="row">{t('remote.audio.title')}</AppText>
        <AppText variant="secondary" style={styles.level}>
          {getLevelText()}
        </AppText>
        {audioState ? (
          <TextButton
            label={t(`remote.audio.output.${outputKind}`)}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Skeleton style={styles.outputSkeleton} />
        )}
      </View>
      <BoxVolumeKeys volume={volume} onStep={stepVolume} onMuteChange={setMute} />
      {isSheetOpen && audioState && (
        <AudioOutputSheet
          outputs={audioState.outputs}
          onSelect={setOutput}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingTop: 0 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gap,
  },
  level: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  outputSkeleton: { width: 84, height: 12 },
});
