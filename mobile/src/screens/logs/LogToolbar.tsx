import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme';

interface Props {
  lineCount: number;
  filterText: string;
  showsErrorsOnly: boolean;
  onChangeFilterText: (filterText: string) => void;
  onToggleErrorsOnly: () => void;
  onRefresh: () => void;
}

export function LogToolbar({
  lineCount,
  filterText,
  showsErrorsOnly,
  onChangeFilterText,
  onToggleErrorsOnly,
  onRefresh,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <View style={styles.filter}>
          <SearchField
            placeholder={t('logs.filter', { count: lineCount })}
            value={filterText}
            onChangeText={onChangeFilterText}
          />
        </View>
        <IconButton
          icon="alert-triangle"
          label={t('logs.errorsOnly')}
          isOn={showsErrorsOnly}
          onPress={onToggleErrorsOnly}
        />
        <IconButton icon="refresh-cw" label={t('logs.refresh')} onPress={onRefresh} />
      </View>
      {showsErrorsOnly && (
        <SectionHeader
          title={t('logs.errorsOnly')}
          action={{ label: t('logs.showAll'), onPress: onToggleErrorsOnly }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filter: { flex: 1 },
});
