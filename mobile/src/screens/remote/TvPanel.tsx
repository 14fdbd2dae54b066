import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CautionText } from '../../components/CautionText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTvState } from '../../hooks/useTvs';
import { useTvPowerOn } from '../../hooks/useWake';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { spacing } from '../../theme';
import { TvInputSheet } from './TvInputSheet';
import { TvPanelHeader } from './TvPanelHeader';
import { TvPanelKeys } from './TvPanelKeys';

interface Props {
  tv: Tv;
  client: TvClient;
  onSwitchTv: () => void;
  onUseDirectionKeys: () => void;
}

export function TvPanel({ tv, client, onSwitchTv, onUseDirectionKeys }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const needsPairing = useTvState(client, ({ connection }) => connection === 'pairing_required');
  const { turnOnTv, isTurningOn, errorMessage } = useTvPowerOn(tv, client);
  const [isInputSheetOpen, setIsInputSheetOpen] = useState(false);
  const warning = needsPairing ? t('tv.errors.pairing_required') : errorMessage;

  return (
    <Card style={styles.card}>
      <TvPanelHeader
        tv={tv}
        client={client}
        isTurningOn={isTurningOn}
        onTurnOn={turnOnTv}
        onSwitchTv={onSwitchTv}
      />
      {warning !== null && (
        <>
          <CautionText message={warning} />
          {/* A TV with a new IP address is unreachable, like one that is off. */}
          <Button
            label={t(needsPairing ? 'tv.pairAgain' : 'remote.tv.alreadyOn')}
            variant={needsPairing ? 'primary' : 'secondary'}
            isCompact
            onPress={() => navigation.navigate('AddTv', { tvId: tv.id })}
          />
        </>
      )}
      {warning === null && (
        <TvPanelKeys tv={tv} client={client} onChooseInput={() => setIsInputSheetOpen(true)} />
      )}
      {isInputSheetOpen && (
        <TvInputSheet
          tv={tv}
          client={client}
          onUseDirectionKeys={onUseDirectionKeys}
          onClose={() => setIsInputSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
