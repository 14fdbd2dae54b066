import type { PhoneAccess } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useEntitlementStore } from '../../hooks/useEntitlement';
import { hasTrialEnded } from '../../store/entitlementStore';
import { colors } from '../../theme';
import { InviteSheet } from './InviteSheet';

const TILES = {
  guest: { icon: 'user-plus', color: colors.violet },
  full: { icon: 'plus', color: colors.brand },
} as const;

export function InviteRow({ access }: { access: PhoneAccess }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBoxAvailable = useIsBoxAvailable();
  const needsUnlock = useEntitlementStore(hasTrialEnded);

  // An unavailable box accepts no code, and the banner behind the sheet states the cause.
  if (isSheetOpen && !isBoxAvailable) setIsSheetOpen(false);

  return (
    <>
      <ListRow
        leading={<IconTile {...TILES[access]} />}
        title={t(`phones.${access}.title`)}
        subtitle={t(needsUnlock ? 'phones.needsUnlock' : `phones.${access}.summary`)}
        isDisabled={needsUnlock || !isBoxAvailable}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <InviteSheet access={access} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
