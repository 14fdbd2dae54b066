import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CopyableCommand } from '../../components/CopyableCommand';
import { NumberedStep } from '../../components/NumberedStep';
import { buildInstallCommand } from '../../services/boxes/agentCommands';
import { spacing } from '../../theme';

const DOWNLOAD_URL = process.env.EXPO_PUBLIC_AGENT_DOWNLOAD_URL;

export function SetupSteps() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <NumberedStep
        stepNumber={1}
        title={t('welcome.setUp.title')}
        message={t(DOWNLOAD_URL ? 'welcome.setUp.withDownload' : 'welcome.setUp.withoutDownload')}
      />
      <CopyableCommand command={buildInstallCommand(DOWNLOAD_URL)} />
      <NumberedStep
        stepNumber={2}
        title={t('welcome.pair.title')}
        message={t('welcome.pair.message')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
});
