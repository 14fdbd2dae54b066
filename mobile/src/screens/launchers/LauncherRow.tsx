import type { Launcher } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { colors, spacing } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';

interface Props extends Launcher {
  badge: string | undefined;
  onLaunch: () => void;
  onEdit: () => void;
}

export function LauncherRow({ label, command, badge, onLaunch, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.launchArea}>
        <ListRow
          aria-label={joinDetails([label, badge])}
          accessibilityHint={t('games.launch.hint')}
          title={label}
          subtitle={command}
          subtitleVariant="mono"
          subtitleLineLimit={1}
          leading={<IconTile icon="play" color={colors.positive} />}
          trailing={
            badge !== undefined && (
              <AppText variant="caption" color={colors.positive}>
                {badge}
              </AppText>
            )
          }
          onPress={onLaunch}
        />
      </View>
      <IconButton icon="edit-2" label={t('launchers.editItem', { name: label })} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.gap },
  launchArea: { flex: 1 },
});
