import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectionMark } from '../../components/SelectionMark';
import { TextField } from '../../components/TextField';
import type { PairingTargetState } from './usePairingTarget';
import { DiscoveredAgentRow } from './DiscoveredAgentRow';

interface Props {
  targetState: PairingTargetState;
  onChange: () => void;
}

export function PairingTargetPicker({ targetState, onChange }: Props) {
  const { t } = useTranslation();
  const { services, selectedService, address, addressError } = targetState;

  function selectService(serviceName: string | undefined) {
    targetState.selectService(serviceName);
    onChange();
  }

  function changeAddress(text: string) {
    targetState.changeAddress(text);
    onChange();
  }

  if (!selectedService) {
    return (
      <>
        <TextField
          label={t('pairing.address.label')}
          placeholder={t('pairing.address.placeholder')}
          hint={services.length === 0 ? t('pairing.address.searching') : undefined}
          errorMessage={addressError}
          value={address}
          onChangeText={changeAddress}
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
            onPress={() => selectService(services[0]?.name)}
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
          onPress: () => changeAddress(selectedService.hostname),
        }}
      />
      <ListGroup>
        {services.map((service) => (
          <DiscoveredAgentRow
            key={service.name}
            service={service}
            role="radio"
            aria-checked={service === selectedService}
            trailing={<SelectionMark isSelected={service === selectedService} />}
            onPress={() => selectService(service.name)}
          />
        ))}
      </ListGroup>
    </>
  );
}
