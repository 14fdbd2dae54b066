import type { Phone } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useToast } from '../../hooks/useToast';
import { removePhone } from '../../services/agent/api/phones.api';
import { colors } from '../../theme';
import { formatElapsedTime, formatTimeAgo } from '../../utils/formatTime';

const CLOCK_INTERVAL_MS = 60_000;
const TILES = {
  guest: { icon: 'user', color: colors.violet },
  full: { icon: 'smartphone', color: colors.brand },
} as const;

interface Props {
  phone: Phone;
  refetchPhones: () => Promise<unknown>;
}

export function PhoneRow({ phone, refetchPhones }: Props) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const client = useAgentClient();
  const { showToast, showErrorToast } = useToast();
  const currentTimeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, remainingS } = phone;

  const removal = useMutation({
    mutationFn: () => removePhone(client, phone.id),
    onSuccess({ isSaved }) {
      if (isSaved) showToast('success', t('phones.remove.done', { name }));
      else showToast('error', t('phones.remove.notSaved', { name }));
    },
    onError: showErrorToast,
    onSettled: () => refetchPhones(),
  });

  function describeAccess(): string {
    if (phone.isCaller) return t('phones.thisPhone');
    if (remainingS !== undefined) {
      return t('phones.guest.row', { time: formatElapsedTime(Math.max(remainingS, 60)) });
    }
    return t('phones.full.row', { timeAgo: formatTimeAgo(phone.pairedAt, currentTimeMs) });
  }

  return (
    <>
      <ListRow
        leading={<IconTile {...TILES[phone.access]} />}
        title={name}
        subtitle={describeAccess()}
        trailing={
          !phone.isCaller && (
            <Button
              label={t('phones.remove.label')}
              accessibilityLabel={t('phones.remove.labelWithName', { name })}
              variant="secondary"
              isCompact
              isLoading={removal.isPending}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          icon="user-x"
          color={colors.danger}
          isDestructive
          title={t('phones.remove.title', { name })}
          message={t('phones.remove.message', { name: box.name })}
          confirmLabel={t('phones.remove.label')}
          onConfirm={() => removal.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
