import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { CautionText } from '../../components/CautionText';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PurchaseButton } from '../../components/PurchaseButton';
import { useEntitlementStore, usePurchase, usePurchaseTerms } from '../../hooks/useEntitlement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore } from '../../hooks/useStores';
import { hasTrialEnded } from '../../store/entitlementStore';
import { colors } from '../../theme';

const FEATURES = [
  { name: 'controller', icon: 'gamepad', color: colors.brand },
  { name: 'library', icon: 'grid', color: colors.orange },
  { name: 'rescue', icon: 'activity', color: colors.positive },
  { name: 'remote', icon: 'tv', color: colors.violet },
] as const;

/** Replaces its screen when the trial ends. Unmounting the controller releases held input. */
export function PaywallGate({ children }: { children: ReactNode }) {
  return useEntitlementStore(hasTrialEnded) ? <PaywallScreen /> : children;
}

function PaywallScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const purchase = usePurchase();
  const terms = usePurchaseTerms();
  const boxCount = useBoxesStore((state) => state.boxes.length);

  return (
    <ScreenFrame isNarrow>
      <NavigationHeader />
      <ScreenScrollView>
        <HeroHeading
          graphic={<AppLogo size={56} />}
          title={t('purchase.trialEnded')}
          message={t('purchase.paywallMessage', { count: boxCount })}
        />
        <ListGroup>
          {FEATURES.map(({ name, icon, color }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} color={color} />}
              title={t(`purchase.features.${name}.title`)}
              subtitle={t(`purchase.features.${name}.summary`)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="user" color={colors.violet} />}
            title={t('guest.join.title')}
            subtitle={t('guest.join.summary')}
            onPress={() => navigation.navigate('JoinAsGuest')}
          />
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <CautionText message={purchase.outcomeMessage} />
        <AppText variant="label" isCentered>
          {terms}
        </AppText>
        <PurchaseButton label={t('purchase.buyUnlock')} request="buyUnlock" purchase={purchase} />
        <PurchaseButton
          label={t('purchase.restorePurchase')}
          request="restorePurchase"
          purchase={purchase}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
