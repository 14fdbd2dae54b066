import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';

/** A placeholder for content that is loading. `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  return <View style={[styles.block, style]} />;
}

/** Presents its skeletons to a screen reader as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('common.loading')} {...viewProps} />
  );
}

/** The shape of a `ListGroup` whose rows have an icon tile. Place it in a `SkeletonGroup`. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton style={styles.tile} />
          <View style={styles.lines}>
            <Skeleton style={styles.title} />
            <Skeleton style={styles.subtitle} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

export function SkeletonList({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={rowCount} />
    </SkeletonGroup>
  );
}

/** The shape of a card whose entries are a short heading above a full-width line. */
export function SkeletonText({ paragraphCount }: { paragraphCount: number }) {
  return (
    <SkeletonGroup>
      <Card style={styles.paragraphs}>
        {Array.from({ length: paragraphCount }, (_, index) => (
          <View key={index} style={styles.paragraph}>
            <Skeleton style={styles.title} />
            <Skeleton style={styles.fullLine} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: 6, backgroundColor: colors.fill },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.gutter },
  tile: { width: 38, height: 38, borderRadius: radii.tile },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '45%', height: 13 },
  subtitle: { width: '70%', height: 10 },
  paragraphs: { gap: spacing.xl },
  paragraph: { gap: spacing.sm },
  fullLine: { height: 10 },
});
