import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useCoverUri } from '../hooks/useCoverUri';
import { colors, radii, spacing } from '../theme';
import { getCoverGradient } from '../utils/coverGradient';
import { AppText } from './AppText';

export const COVER_SHAPE = { aspectRatio: 2 / 3, borderRadius: radii.tile } as const;

const FADE_DURATION_MS = 150;

interface Props {
  boxId: string;
  appId: number | null;
  title: string;
  coverUrl: string | null;
  /** For a small cover beside its title: a missing image shows only the first letter. */
  isThumbnail?: boolean;
  /** False outside a list's viewport, where an image that is not cached is not downloaded. */
  isVisible?: boolean;
  /** Sets the width; the height follows from the 2:3 ratio. */
  style?: StyleProp<ViewStyle>;
}

export function GameCover({ boxId, appId, title, coverUrl, isThumbnail, isVisible, style }: Props) {
  const uri = useCoverUri(boxId, coverUrl, isVisible);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const hasImage = uri !== null && uri !== undecodableUri;

  return (
    <View aria-hidden style={[styles.cover, style]}>
      <LinearGradient colors={getCoverGradient(appId)} style={styles.placeholder}>
        {!hasImage && (
          <AppText
            variant={isThumbnail ? 'heading' : 'caption'}
            isCentered
            numberOfLines={5}
            maxFontSizeMultiplier={1}
            style={!isThumbnail && styles.title}
          >
            {isThumbnail ? Array.from(title)[0] : title}
          </AppText>
        )}
      </LinearGradient>
      {hasImage && (
        <Image
          testID={`cover-${title}`}
          source={{ uri }}
          recyclingKey={uri}
          // The image is a cached file already, so the default `cachePolicy` would store a second
          // copy.
          cachePolicy="memory"
          transition={FADE_DURATION_MS}
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...COVER_SHAPE, backgroundColor: colors.key, overflow: 'hidden' },
  placeholder: { flex: 1, justifyContent: 'center' },
  title: { paddingHorizontal: spacing.xs, fontWeight: '800' },
});
