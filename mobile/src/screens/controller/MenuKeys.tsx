import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import type { InputChannel } from '../../services/input/inputChannel';

// In Steam's menus B goes back. The pad's BACK button is View.
const KEYS = [
  { button: 'B', icon: 'corner-up-left' },
  { button: 'GUIDE', icon: 'home' },
  { button: 'START', icon: 'menu' },
] as const;

interface Props {
  channel: InputChannel;
}

export function MenuKeys({ channel }: Props) {
  const { t } = useTranslation();
  return (
    <EqualColumns>
      {KEYS.map(({ button, icon }) => (
        <KeyTile
          key={button}
          icon={icon}
          label={t(`controller.menuKeys.${button}`)}
          onPress={() => channel.tapButton(button)}
        />
      ))}
    </EqualColumns>
  );
}
