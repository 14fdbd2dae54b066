import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { DiscoveredTv } from '../../services/tv/discovery/tvDiscovery';
import { NETWORK_TV_KINDS, type TvPairingTarget } from '../../services/tv/tv.types';
import { resolveTypedTvAddress, type TypedTvAddress } from '../../services/tv/tvAddresses';
import { spacing } from '../../theme';

interface Props {
  address: TypedTvAddress;
  canChangeKind: boolean;
  discoveredTvs: DiscoveredTv[];
  onChange: (address: TypedTvAddress) => void;
  onSubmit: (target: TvPairingTarget) => void;
  onInvalidAddress: () => void;
}

export function TvAddressForm(props: Props) {
  const { address, canChangeKind, discoveredTvs, onChange, onSubmit, onInvalidAddress } = props;
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(text: string) {
    onChange({ ...address, text });
    setErrorMessage(undefined);
  }

  function submitAddress() {
    const result = resolveTypedTvAddress(address, discoveredTvs);
    if (result.isValid) {
      onSubmit(result.target);
      return;
    }
    setErrorMessage(t(`tv.address.${result.reason}`));
    onInvalidAddress();
  }

  return (
    <>
      <SectionHeader title={t('tv.address.title')} />
      <Card style={styles.card}>
        {canChangeKind && (
          <SegmentedControl
            segments={NETWORK_TV_KINDS.map((value) => ({ value, label: t(`tv.kind.${value}`) }))}
            selectedValue={address.kind}
            onSelect={(kind) => onChange({ ...address, kind })}
          />
        )}
        <TextField
          label={t('tv.address.label')}
          placeholder={t('tv.address.placeholder')}
          hint={t('tv.address.hint')}
          errorMessage={errorMessage}
          value={address.text}
          onChangeText={changeText}
          onSubmitEditing={submitAddress}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="go"
          isVerbatim
        />
        <Button label={t('tv.pairing.submit')} isCompact onPress={submitAddress} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
