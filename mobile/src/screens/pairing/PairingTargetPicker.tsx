import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectionMark } from '../../components/RadioRow';
import { TextField } from '../../components/TextField';
import type { DiscoveredAgent } from '../../hooks/useDiscoveredAgents';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { DiscoveredAgentRow } from './DiscoveredAgentRow';
import type { PairingTargetState } from './usePairingTarget';

interface Props {
  targetState: PairingTargetState;
  isDisabled: boolean;
  onChange: () => void;
}

export function PairingTargetPicker({ targetState, isDisabled, onChange }: Props) {
  const { t } = useTranslation();
  const { services, selectedService, address, addressError } = targetState;
  const isSearching = usePhoneNetworkFault() === null && services.length === 0;

  function selectService(service: DiscoveredAgent) {
    targetState.selectService(service);
    onChange();
  }

  function showList() {
    targetState.showList();
    onChange();
  }

  function changeAddress(text: string) {
    targetState.changeAddress(text);
    onChange();
  }

  if (address !== null) {
    return (
      <>
        <TextField
          label={t('pairing.address.label')}
          placeholder={t('pairing.address.placeholder')}
          hint={isSearching && address === '' ? t('pairing.address.searching') : undefined}
          errorMessage={addressError}
          value={address}
          onChangeText={changeAddress}
          onSubmitEditing={targetState.validateTarget}
          readOnly={isDisabled}
          inputMode="url"
          enterKeyHint="done"
          isVerbatim
        />
        {services.length > 0 && (
          <Button
            label={t('pairing.chooseFromList')}
            icon="list"
            variant="secondary"
            isCompact
            onPress={showList}
          />
        )}
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('pairing.discovered')}
        action={{
          label: t('pairing.enterAddress'),
          onPress: () => changeAddress(selectedService?.hostname ?? ''),
        }}
      />
      <ListGroup>
        {services.map((service) => (
          <DiscoveredAgentRow
            key={service.name}
            service={service}
            isDisabled={isDisabled}
            role="radio"
            aria-checked={service === selectedService}
            trailing={<SelectionMark isSelected={service === selectedService} />}
            onPress={() => selectService(service)}
          />
        ))}
      </ListGroup>
    </>
  );
}
