import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TextField } from '../../components/TextField';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useNameField } from '../../hooks/useNameField';
import { useBoxesStore } from '../../hooks/useStores';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';

export function NameBoxScreen({ navigation }: RootScreenProps<'NameBox'>) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const renameBox = useBoxesStore((state) => state.renameBox);
  const { fieldProps, submitName } = useNameField({
    initialName: box.name,
    saveName: (name) => renameBox(box.id, name),
    onSaved: () => navigation.replace('BoxTabs'),
  });

  return (
    <ScreenFrame isNarrow>
      <ScreenScrollView>
        <HeroHeading
          graphic={<IconTile icon="check" color={colors.positive} shape="large" />}
          title={t('pairing.name.title')}
          message={t('pairing.name.message')}
        />
        <TextField {...fieldProps} />
        <Button label={t('pairing.name.submit')} onPress={submitName} />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
