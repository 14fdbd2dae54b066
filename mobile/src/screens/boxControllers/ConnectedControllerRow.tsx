import type { ConnectedController } from '@armrest/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import {
  formatBattery,
  formatControllerName,
  needsCharging,
} from '../../services/controllers/controllerRules';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';

interface Props {
  controller: ConnectedController;
  /** Replaces the battery. */
  button?: ReactNode;
}

export function ConnectedControllerRow({ controller, button }: Props) {
  const { t } = useTranslation();
  const { name, connection, playerNumber, isOwnPad, battery } = controller;

  if (connection === 'phone') {
    return (
      <ListRow
        title={t(isOwnPad ? 'controllers.thisPhone' : 'controllers.phone')}
        subtitle={t('controller.player', { playerNumber })}
        leading={<IconTile icon="smartphone" />}
      />
    );
  }

  const isLow = needsCharging(controller);
  const color = isLow ? colors.caution : colors.positive;
  const details = joinDetails([
    t(`controllers.connections.${connection}`),
    battery?.isCharging && t('controllers.battery.charging'),
  ]);
  const batteryChip = battery && (
    <Chip
      label={formatBattery(battery)}
      aria-label={t('controllers.battery.label', { value: formatBattery(battery) })}
      color={color}
    />
  );
  return (
    <ListRow
      title={formatControllerName(name)}
      subtitle={isLow ? t('controllers.battery.chargeSoon') : details}
      leading={<IconTile icon="gamepad" color={color} />}
      trailing={button ?? batteryChip}
    />
  );
}
