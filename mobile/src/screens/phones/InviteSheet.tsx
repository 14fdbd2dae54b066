import { GUEST_ACCESS_HOURS, type PhoneAccess } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWakeLock } from '../../hooks/useWakeLock';
import { colors } from '../../theme';
import { InvitationCode } from './InvitationCode';
import { useInvitation } from './useInvitation';

const SCOPE_TILES = {
  guest: { icon: 'gamepad', color: colors.positive },
  full: { icon: 'unlock', color: colors.caution },
} as const;

interface Props {
  access: PhoneAccess;
  onClose: () => void;
}

export function InviteSheet({ access, onClose }: Props) {
  const { t } = useTranslation();
  const { state, renewInvitation } = useInvitation(access);
  useWakeLock(state.status === 'open');
  useAnnouncement(
    state.status === 'paired' ? t('phones.code.joined', { name: state.deviceName }) : null,
  );

  return (
    <Sheet
      onClose={onClose}
      footer={<Button label={t('common.done')} variant="secondary" onPress={onClose} />}
    >
      <AppText role="heading" variant="heading" isCentered>
        {t(`phones.${access}.title`)}
      </AppText>
      <InvitationCode access={access} state={state} onRenew={renewInvitation} />
      {state.status !== 'closed' && state.status !== 'failed' && (
        <ListGroup>
          <ListRow
            leading={<IconTile {...SCOPE_TILES[access]} />}
            title={t(`phones.${access}.scope.title`)}
            subtitle={t(`phones.${access}.scope.summary`)}
          />
          <ListRow
            leading={<IconTile icon="clock" />}
            title={t(`phones.${access}.duration.title`)}
            subtitle={t(`phones.${access}.duration.summary`, { hours: GUEST_ACCESS_HOURS })}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
