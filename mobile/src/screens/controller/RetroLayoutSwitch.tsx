import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferencesStore } from '../../hooks/useStores';
import { useUpdatePreferences } from '../../hooks/useSaveMutation';
import { KeyCap } from './keyboard/KeyCap';

export function RetroLayoutSwitch() {
  const { t } = useTranslation();
  const isRetro = usePreferencesStore((state) => state.padLayout === 'retro');
  const updatePreferences = useUpdatePreferences();
  return (
    <View style={styles.frame}>
      <KeyCap
        label={t('controller.retroLayout')}
        isOn={isRetro}
        onPress={() => updatePreferences({ padLayout: isRetro ? 'standard' : 'retro' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 54 },
});
