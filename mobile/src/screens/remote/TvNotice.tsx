import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CautionText } from '../../components/CautionText';
import type { LabeledAction } from '../../components/TextButton';
import { colors, spacing } from '../../theme';

interface Props {
  message: string;
  action?: LabeledAction;
}

export function TvNotice({ message, action }: Props) {
  return (
    <Card tintColor={colors.caution} style={styles.card}>
      <CautionText message={message} />
      {action && <Button {...action} variant="secondary" isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
