import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useCoverUri } from '../../hooks/useCoverUri';
import { applyOpacity, colors } from '../../theme';
import { getCoverGradient } from '../../utils/coverGradient';

const BLUR_RADIUS = 40;
// Behind the text the scrim is at least 80% opaque, which keeps 4.5:1 contrast on a white cover.
const SCRIM_COLORS = [
  applyOpacity(colors.panel, 0.45),
  applyOpacity(colors.panel, 0.8),
  applyOpacity(colors.card, 0.9),
] as const;
const SCRIM_LOCATIONS = [0, 0.3, 1] as const;

interface Props {
  boxId: string;
  appId: number | null;
  coverUrl: string | null;
}

/** Fills its parent with a game's cover, blurred under a scrim. */
export function CoverBackdrop({ boxId, appId, coverUrl }: Props) {
  const uri = useCoverUri(boxId, coverUrl);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {uri === null ? (
        <LinearGradient colors={getCoverGradient(appId)} style={StyleSheet.absoluteFill} />
      ) : (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          blurRadius={BLUR_RADIUS}
          style={styles.image}
        />
      )}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A blur makes the image's edges transparent, so the image extends beyond its parent.
  image: { position: 'absolute', inset: -BLUR_RADIUS },
});
