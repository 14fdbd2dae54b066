import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { IconTile } from '../../components/IconTile';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useSavedTv, useTvClient, useTvsStore, useTvState } from '../../hooks/useTvs';
import { createTvLink } from '../../services/tv/linkedInput';
import type { TvLink } from '../../services/tv/tv.types';
import { canControlTv, describeTvState } from '../../services/tv/tvStatus';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { joinDetails } from '../../utils/joinDetails';
import { LinkedInputPicker } from './LinkedInputPicker';
import { TvAccessNotice } from './TvAccessNotice';
import { TvBoxPicker } from './TvBoxPicker';
import { TvManagementList } from './TvManagementList';

export function TvDetailsScreen({ navigation, route }: RootScreenProps<'TvDetails'>) {
  const { t } = useTranslation();
  const { tvId } = route.params;
  const tv = useSavedTv(tvId);
  const tvState = useTvState(useTvClient(tvId), (state) => state);
  const networkFault = usePhoneNetworkFault({ isEnabled: tvState.connection === 'unreachable' });
  const { linkTv, deleteTv } = useTvsStore((state) => state);
  const { mutate: saveLink } = useSaveMutation((link: TvLink) => linkTv(tvId, link));
  const deletion = useSaveMutation(deleteTv);

  // A deleted TV's screen stays mounted during its exit animation.
  if (!tv) return null;

  function linkBox(linkedBoxId: string | null) {
    if (tv && linkedBoxId !== tv.linkedBoxId) saveLink(createTvLink(tv, linkedBoxId));
  }

  const iconColor = canControlTv(tvState) ? colors.violet : colors.textSecondary;
  return (
    <ScreenFrame isNarrow>
      <StackHeader title={tv.name} />
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="tv" color={iconColor} />}
            title={networkFault ? t(`tv.status.${networkFault}`) : describeTvState(tvState)}
            subtitle={joinDetails([t(`tv.kind.${tv.kind}`), tv.ip])}
          />
        </ListGroup>
        {networkFault === 'accessDenied' && <PhoneNetworkNotice />}
        {tvState.accessError && <TvAccessNotice tv={tv} error={tvState.accessError} />}
        {tv.kind === 'cec' && <AppText variant="secondary">{t('tv.cec.limits')}</AppText>}
        <TvBoxPicker tv={tv} onSelect={linkBox} />
        <LinkedInputPicker
          tv={tv}
          tvState={tvState}
          onSelect={(linkedInputId) => saveLink({ linkedBoxId: tv.linkedBoxId, linkedInputId })}
        />
        <TvManagementList
          tv={tv}
          onDelete={() => deletion.mutate(tv, { onSuccess: () => navigation.goBack() })}
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
