import { useTranslation } from 'react-i18next';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { HeroHeading } from '../../components/HeroHeading';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useEntitlementStore } from '../../hooks/useEntitlement';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSavedTvs } from '../../hooks/useTvs';
import { TRIAL_DAY_COUNT } from '../../services/entitlement/trial';
import type { RootScreenProps } from '../../types/navigation.types';
import { SetupSteps } from './SetupSteps';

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
          graphic={<AppLogo size={isNarrowWindow ? 56 : 96} />}
          title={t('common.appName')}
          message={t('welcome.tagline')}
        />
        <Button
          label={t('boxSetup.guide.open')}
          icon="help-circle"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('SetupGuide')}
        />
        <SetupSteps />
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
