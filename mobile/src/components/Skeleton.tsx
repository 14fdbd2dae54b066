import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { colors, radii, spacing, typography } from '../theme';
import { MAX_FONT_SCALE, type TextVariant } from './AppText';
import { Card } from './Card';
import { ListGroup } from './ListGroup';

/** A placeholder for content that is loading. `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  return <View style={[styles.block, style]} />;
}

interface LineProps {
  variant: TextVariant;
  width: ViewStyle['width'];
}

/** As tall as one line of `AppText`, at any system text size. */
export function SkeletonLine({ variant, width }: LineProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lineHeight = typography[variant].lineHeight * fontScale;
  return <Skeleton style={{ width, height: lineHeight * 0.6, marginVertical: lineHeight * 0.2 }} />;
}

/** Presents its skeletons to a screen reader as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('common.loading')} {...viewProps} />
  );
}

interface RowsProps {
  rowCount: number;
  /** What a row has beside its text. A row with a `value` has no subtitle. */
  shape?: 'icon' | 'cover' | 'toggle' | 'value';
}

/** The shape of a `ListGroup`. Place it in a `SkeletonGroup`. */
export function SkeletonRows({ rowCount, shape = 'icon' }: RowsProps) {
  const isTrailing = shape === 'toggle' || shape === 'value';
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, isTrailing && styles.reversedRow]}>
          <Skeleton style={styles[shape]} />
          <View style={styles.lines}>
            <SkeletonLine variant="row" width="45%" />
            {shape !== 'value' && <SkeletonLine variant="secondary" width="70%" />}
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

export function SkeletonList(rowsProps: RowsProps) {
  return (
    <SkeletonGroup>
      <SkeletonRows {...rowsProps} />
    </SkeletonGroup>
  );
}

/** The shape of a card whose entries are a short heading above a full-width line. */
export function SkeletonText({ paragraphCount }: { paragraphCount: number }) {
  return (
    <SkeletonGroup>
      <Card style={styles.paragraphs}>
        {Array.from({ length: paragraphCount }, (_, index) => (
          <View key={index}>
            <SkeletonLine variant="row" width="45%" />
            <SkeletonLine variant="secondary" width="100%" />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: 6, backgroundColor: colors.fill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    minHeight: 48,
  },
  reversedRow: { flexDirection: 'row-reverse' },
  icon: { width: 38, height: 38, borderRadius: radii.tile },
  cover: { width: 32, height: 48 },
  toggle: { width: 50, height: 30, borderRadius: radii.pill },
  value: { width: 56, height: 12 },
  lines: { flex: 1, gap: 1 },
  paragraphs: { gap: spacing.gutter },
});
