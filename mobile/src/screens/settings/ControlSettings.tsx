import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ToggleRow } from '../../components/ToggleRow';
import { usePreferencesStore } from '../../hooks/useStores';
import { useUpdatePreferences } from '../../hooks/useSaveMutation';
import { colors, spacing } from '../../theme';
import { MAX_POLL_SECONDS, MIN_POLL_SECONDS } from '../../types/preferences.types';

export function ControlSettings() {
  const { t } = useTranslation();
  const haptics = usePreferencesStore((state) => state.haptics);
  const updatePreferences = useUpdatePreferences();
  return (
    <ListGroup>
      <ToggleRow
        leading={<IconTile icon="vibration" color={colors.violet} />}
        title={t('settings.haptics.title')}
        subtitle={t('settings.haptics.summary')}
        isOn={haptics}
        onToggle={(isOn) => updatePreferences({ haptics: isOn })}
      />
      <ListRow
        leading={<IconTile icon="refresh-cw" color={colors.positive} />}
        title={t('settings.polling.title')}
        trailing={<PollIntervalStepper />}
      />
    </ListGroup>
  );
}

function PollIntervalStepper() {
  const { t } = useTranslation();
  const pollSeconds = usePreferencesStore((state) => state.pollSeconds);
  const updatePreferences = useUpdatePreferences();

  function changeInterval(seconds: number) {
    updatePreferences({ pollSeconds: seconds });
    AccessibilityInfo.announceForAccessibility(t('settings.polling.seconds', { seconds }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        isRepeatable
        label={t('settings.polling.decrease')}
        isDisabled={pollSeconds <= MIN_POLL_SECONDS}
        onPress={() => changeInterval(pollSeconds - 1)}
      />
      <AppText variant="row" isCentered style={styles.value}>
        {t('settings.polling.seconds', { seconds: pollSeconds })}
      </AppText>
      <IconButton
        icon="plus"
        isRepeatable
        label={t('settings.polling.increase')}
        isDisabled={pollSeconds >= MAX_POLL_SECONDS}
        onPress={() => changeInterval(pollSeconds + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 42, paddingHorizontal: spacing.sm },
});
