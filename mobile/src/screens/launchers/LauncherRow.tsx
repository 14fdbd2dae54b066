import type { Launcher } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { colors, spacing } from '../../theme';

interface Props extends Launcher {
  onLaunch: () => void;
  onEdit: () => void;
}

export function LauncherRow({ label, command, onLaunch, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.launchArea}>
        <ListRow
          aria-label={label}
          accessibilityHint={t('games.launch.hint')}
          title={label}
          subtitle={command}
          subtitleVariant="mono"
          subtitleLineLimit={2}
          leading={<IconTile icon="play" color={colors.positive} />}
          trailing={null}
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
