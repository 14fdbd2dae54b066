import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme';
import type { SameBoxPrompt } from './usePairing';

/** Asks whether an agent with a new key runs on a saved box. Dismissing it adds a new box. */
export function SameBoxSheet({ boxes, onChoose }: SameBoxPrompt) {
  const { t } = useTranslation();
  const question = t('pairing.sameBox.title');
  const addNewBox = () => onChoose(undefined);
  useAnnouncement(question);

  return (
    <Sheet ignoresBackdropPress onClose={addNewBox}>
      <View style={styles.summary}>
        <IconTile icon="key" color={colors.brand} shape="large" />
        <AppText role="heading" variant="heading" isCentered>
          {question}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t('pairing.sameBox.message')}
        </AppText>
      </View>
      {boxes.map(({ id, name }) => (
        <Button
          key={id}
          label={t('pairing.sameBox.confirm', { name })}
          onPress={() => onChoose(id)}
        />
      ))}
      <Button label={t('pairing.sameBox.addNew')} variant="secondary" onPress={addNewBox} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xs },
});
