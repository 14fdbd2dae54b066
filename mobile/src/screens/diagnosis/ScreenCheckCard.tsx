import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme';
import { ScreenPreview } from '../screenCapture/ScreenPreview';
import { useScreenToggle } from '../screenCapture/useScreenToggle';

const OUTCOMES = ['good', 'black'] as const;

/** The user judges the picture, because a working game can be dark and a frozen one bright. */
export function ScreenCheckCard() {
  const { t } = useTranslation();
  const toggle = useScreenToggle();

  if (!toggle.isShown) {
    return (
      <ListGroup>
        <ListRow
          title={t('screenCapture.show')}
          subtitle={t('screenCapture.check.hint')}
          leading={<IconTile icon="image" />}
          onPress={toggle.showScreen}
        />
      </ListGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <ScreenPreview toggle={toggle} />
      {OUTCOMES.map((outcome) => (
        <View key={outcome} accessible style={styles.outcome}>
          <AppText variant="label">{t(`screenCapture.check.${outcome}Title`)}</AppText>
          <AppText variant="secondary">{t(`screenCapture.check.${outcome}Message`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.gap },
  outcome: { gap: 1, paddingHorizontal: spacing.xs },
});
