import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { buildPairingTarget } from '../../services/pairing/pairingTarget';
import { colors } from '../../theme';
import { DiscoveredAgentRow } from './DiscoveredAgentRow';
import { PairCommandSheet } from './PairCommandSheet';
import { useDiscoveredAgents } from '../../hooks/useDiscoveredAgents';
import { usePinDisplay } from './usePinDisplay';

/** The discovered boxes. A press asks one to show its QR code. */
export function ShowCodeList() {
  const { t } = useTranslation();
  const services = useDiscoveredAgents();
  const { requestDisplay, notShownMessage, clearResult } = usePinDisplay();

  if (services.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('pairing.discovered')} />
      <ListGroup>
        {services.map((service) => (
          <DiscoveredAgentRow
            key={service.name}
            service={service}
            trailing={
              <AppText variant="label" color={colors.brand}>
                {t('pairing.showCode.action')}
              </AppText>
            }
            onPress={() => requestDisplay(buildPairingTarget(service))}
          />
        ))}
      </ListGroup>
      {notShownMessage !== null && (
        <PairCommandSheet message={notShownMessage} onClose={clearResult} />
      )}
    </>
  );
}
