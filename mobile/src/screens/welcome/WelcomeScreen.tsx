import { useTranslation } from 'react-i18next';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { RootScreenProps } from '../../types/navigation.types';
import { SetupSteps } from './SetupSteps';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const logoSize = useIsNarrowWindow() ? 56 : 96;
  const hasTrial = usePlatform().billing.distribution === 'store';

  return (
    <ScreenFrame isNarrow>
      <NavigationHeader />
      <ScreenScrollView>
        <HeroHeading
          graphic={<AppLogo size={logoSize} />}
          title={t('common.appName')}
          message={t('welcome.tagline')}
        />
        <SetupSteps />
      </ScreenScrollView>
      <ScreenFooter>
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
      </ScreenFooter>
    </ScreenFrame>
  );
}
