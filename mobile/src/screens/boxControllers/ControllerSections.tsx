import type { BluetoothPad, ConnectedController } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { listConnectedControllers } from '../../services/controllers/controllerRules';
import { colors } from '../../theme';
import { ConnectedControllerRow } from './ConnectedControllerRow';
import { ConnectPadButton, ForgetPadButton } from './PadButtons';

interface Props {
  controllers: ConnectedController[];
  bondedPads: BluetoothPad[];
  /** Shows Forget beside each bonded pad. */
  isEditing: boolean;
}

export function ControllerSections({ controllers, bondedPads, isEditing }: Props) {
  const { t } = useTranslation();
  const connectedControllers = listConnectedControllers(controllers, bondedPads);
  const connectedAddresses = connectedControllers.map(({ address }) => address);
  const disconnectedPads = bondedPads.filter(
    ({ address }) => !connectedAddresses.includes(address),
  );
  const inactiveIcon = <IconTile icon="gamepad" color={colors.textSecondary} />;

  function renderForgetButton(address: string | null) {
    const pad = bondedPads.find((candidate) => candidate.address === address);
    return isEditing && pad ? <ForgetPadButton pad={pad} /> : undefined;
  }

  return (
    <>
      <ListGroup>
        {connectedControllers.map((controller) => (
          <ConnectedControllerRow
            key={controller.id}
            controller={controller}
            button={renderForgetButton(controller.address)}
          />
        ))}
        {connectedControllers.length === 0 && (
          <ListRow
            title={t('controllers.empty.title')}
            subtitle={t('controllers.empty.message')}
            leading={inactiveIcon}
          />
        )}
      </ListGroup>
      {disconnectedPads.length > 0 && (
        <>
          <SectionHeader title={t('controllers.notConnected')} />
          <ListGroup>
            {disconnectedPads.map((pad) => (
              <ListRow
                key={pad.address}
                title={pad.name}
                subtitle={t('controllers.connect.hint')}
                leading={inactiveIcon}
                trailing={renderForgetButton(pad.address) ?? <ConnectPadButton pad={pad} />}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
