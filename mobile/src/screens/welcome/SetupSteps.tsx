import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CopyableCommand } from '../../components/CopyableCommand';
import { buildInstallCommand } from '../../services/boxes/agentCommands';
import { applyOpacity, colors, radii, spacing } from '../../theme';

const DOWNLOAD_URL = process.env.EXPO_PUBLIC_AGENT_DOWNLOAD_URL;

export function SetupSteps() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SetupStep
        stepNumber={1}
        title={t('welcome.setUp.title')}
        message={t(DOWNLOAD_URL ? 'welcome.setUp.withDownload' : 'welcome.setUp.withoutDownload')}
      />
      <CopyableCommand command={buildInstallCommand(DOWNLOAD_URL)} />
      <SetupStep
        stepNumber={2}
        title={t('welcome.pair.title')}
        message={t('welcome.pair.message')}
      />
    </Card>
  );
}

interface StepProps {
  stepNumber: number;
  title: string;
  message: string;
}

function SetupStep({ stepNumber, title, message }: StepProps) {
  return (
    <View accessible style={styles.step}>
      <View style={styles.badge}>
        <AppText variant="label" color={colors.brand}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
  badge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.brand, 0.17),
  },
  texts: { flex: 1, gap: 1 },
});
