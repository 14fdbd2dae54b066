import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { IconTile } from '../../components/IconTile';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { ControlSettings } from './ControlSettings';
import { DeviceSettings } from './DeviceSettings';
import { EntitlementCard } from './EntitlementCard';

export function AppSettingsScreen({ navigation }: RootScreenProps<'AppSettings'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('common.settings')} />
      <ScreenScrollView>
        <EntitlementCard />
        <SectionHeader title={t('settings.controls')} />
        <ControlSettings />
        <SectionHeader title={t('settings.devices')} />
        <DeviceSettings />
        <SectionHeader title={t('settings.about.title')} />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="info" color={colors.textSecondary} />}
            title={t('settings.about.nameAndVersion', { version })}
            subtitle={t('settings.about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
