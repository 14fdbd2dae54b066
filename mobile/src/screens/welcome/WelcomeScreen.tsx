import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { usePlatform } from '../../hooks/useAppRuntime';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { SetupSteps } from './SetupSteps';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const hasTrial = usePlatform().billing.distribution === 'store';

  return (
    <ScreenFrame isNarrow>
      <NavigationHeader />
      <ScreenScrollView>
        <HeroHeading
          graphic={<AppLogo size={96} />}
          title={t('common.appName')}
          message={t('welcome.tagline')}
        />
        <SetupSteps />
        <View style={styles.buttons}>
          <Button
            label={t('pairing.method.qr')}
            icon="maximize"
            onPress={() => navigation.navigate('Pairing', { method: 'qr' })}
          />
          <Button
            label={t('pairing.method.pin')}
            icon="hash"
            variant="secondary"
            onPress={() => navigation.navigate('Pairing', { method: 'pin' })}
          />
          {hasTrial && (
            <AppText variant="secondary" isCentered>
              {t('welcome.trial')}
            </AppText>
          )}
        </View>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 'auto', gap: spacing.gap },
});
