import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CopyableCommand } from '../../components/CopyableCommand';
import { EqualColumns } from '../../components/EqualColumns';
import { HeroHeading } from '../../components/HeroHeading';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { NumberedStep } from '../../components/NumberedStep';
import { SectionHeader } from '../../components/SectionHeader';
import { useEntitlementStore } from '../../hooks/useEntitlement';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { useSavedTvs } from '../../hooks/useTvs';
import { buildInstallCommand } from '../../services/boxes/agentCommands';
import { TRIAL_DAY_COUNT } from '../../services/entitlement/entitlement.service';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';

const DOWNLOAD_URL = process.env.EXPO_PUBLIC_AGENT_DOWNLOAD_URL;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const hasTvs = useSavedTvs().length > 0;
  const isUnlocked = useEntitlementStore((state) => state.isUnlocked);
  const remainingDays = useEntitlementStore((state) => state.remainingTrialDays);

  return (
    <ScreenFrame isNarrow>
      <NavigationHeader />
      <ScreenScrollView>
        <HeroHeading
          graphic={<AppLogo size={96} />}
          title={t('common.appName')}
          message={t(isNarrowWindow ? 'welcome.shortTagline' : 'welcome.tagline')}
        />
        <SectionHeader
          title={t('welcome.getStarted')}
          action={{
            label: t('boxSetup.guide.open'),
            onPress: () => navigation.navigate('SetupGuide'),
          }}
        />
        <Card style={styles.card}>
          <NumberedStep
            stepNumber={1}
            title={t('welcome.setUp.title')}
            message={t(
              DOWNLOAD_URL ? 'welcome.setUp.withDownload' : 'welcome.setUp.withoutDownload',
            )}
          />
          <CopyableCommand command={buildInstallCommand(DOWNLOAD_URL)} />
          <NumberedStep
            stepNumber={2}
            title={t('welcome.pair.title')}
            message={t('welcome.pair.message')}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('pairing.method.qr')}
          icon="qr-code"
          onPress={() => navigation.navigate('Pairing', { method: 'qr' })}
        />
        <EqualColumns>
          <Button
            label={t('pairing.method.pin')}
            icon={isNarrowWindow ? undefined : 'hash'}
            variant="secondary"
            onPress={() => navigation.navigate('Pairing', { method: 'pin' })}
          />
          <Button
            label={t(hasTvs ? 'welcome.tvRemote' : 'tv.addTv')}
            icon={isNarrowWindow ? undefined : 'tv'}
            variant="secondary"
            onPress={() => navigation.navigate(hasTvs ? 'TvRemote' : 'AddTv')}
          />
        </EqualColumns>
        {!isUnlocked && (
          <AppText variant="secondary" isCentered>
            {remainingDays === TRIAL_DAY_COUNT
              ? t('welcome.trial')
              : t('purchase.daysLeft', { count: remainingDays })}
          </AppText>
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
});
