import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import { PAD_ICONS } from '../../components/Icon';
import type { InputChannel } from '../../services/input/inputChannel';

interface Props {
  channel: InputChannel;
  hasPad: boolean;
}

export function MenuKeys({ channel, hasPad }: Props) {
  const { t } = useTranslation();
  // In Steam's menus B and Esc go back. The pad's BACK button is View.
  const goBack = () => (hasPad ? channel.tapButton('B') : channel.pressKey('Esc'));
  return (
    <EqualColumns>
      <KeyTile icon="corner-up-left" label={t('controller.back')} onPress={goBack} />
      {(['GUIDE', 'START'] as const).map((button) => (
        <KeyTile
          key={button}
          icon={PAD_ICONS[button]}
          label={t(`controller.controls.${button}`)}
          onPress={() => channel.tapButton(button)}
        />
      ))}
    </EqualColumns>
  );
}
