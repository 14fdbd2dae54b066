import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SkeletonGroup } from '../../components/Skeleton';
import { useHasConnectionNotice } from '../../hooks/useInputChannel';
import { hasErrorCode } from '../../services/agent/agentError';
import { describeError } from '../../services/agent/describeError';
import { colors, sizes, spacing } from '../../theme';
import type { CaptureResult } from './useScreenFrame';

const CAPTURE_ERROR_CODES = ['unsupported', 'not_found', 'command_failed'] as const;

/** Fills its parent with the frame, the reason that there is none, or a loading indicator. */
export function FrameImage({ result }: { result: CaptureResult | undefined }) {
  const { t } = useTranslation();
  const hasConnectionNotice = useHasConnectionNotice();

  if (hasConnectionNotice && result?.kind !== 'frame') return null;
  if (!result) {
    return (
      <SkeletonGroup style={styles.placeholder}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      </SkeletonGroup>
    );
  }
  if (result.kind === 'error') {
    const errorCode = CAPTURE_ERROR_CODES.find((code) => hasErrorCode(result.error, code));
    return (
      <View style={[styles.placeholder, styles.errorPlaceholder]}>
        <AppText role="alert" variant="secondary" isCentered maxFontSizeMultiplier={1.2}>
          {errorCode ? t(`screenCapture.errors.${errorCode}`) : describeError(result.error)}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={t('screenCapture.picture')}
      source={{ uri: result.dataUri }}
      // The default policy would write each frame to the disk cache.
      cachePolicy="none"
      // A downscaled bitmap would stay blurred when the user zooms in.
      allowDownscaling={false}
      contentFit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  errorPlaceholder: { paddingHorizontal: spacing.gutter, paddingTop: sizes.touchTarget / 2 },
});
