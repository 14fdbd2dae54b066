import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { Sheet } from '../../components/Sheet';
import { useTvErrorToast } from '../../hooks/useTvCommands';
import { useTvState } from '../../hooks/useTvs';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { colors, radii, spacing } from '../../theme';
import { keyStyles } from './keyStyles';

interface Props {
  tv: Tv;
  client: TvClient;
  onLaunched: () => void;
  onClose: () => void;
}

/** Lists the apps in the TV's own order. */
export function TvAppsSheet({ tv, client, onLaunched, onClose }: Props) {
  const { t } = useTranslation();
  const apps = useTvState(client, (state) => state.apps);
  const launch = useMutation({
    mutationFn: (appId: string) => client.launchApp(appId),
    onSuccess: onLaunched,
    onError: useTvErrorToast(tv.kind),
  });

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('remote.apps.title', { name: tv.name })}
      </AppText>
      <View style={styles.grid}>
        {apps.map(({ id, name }) => (
          <View key={id} style={styles.cell}>
            <PressableScale
              aria-label={name}
              disabled={launch.isPending}
              onPress={() => launch.mutate(id, { onSuccess: onClose })}
              style={[keyStyles.surface, keyStyles.centered, styles.tile]}
            >
              {launch.isPending && launch.variables === id ? (
                <ActivityIndicator aria-hidden color={colors.brand} />
              ) : (
                <AppText variant="row" numberOfLines={2} isCentered>
                  {name}
                </AppText>
              )}
            </PressableScale>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: { flexGrow: 1, minHeight: 64, padding: spacing.sm, borderRadius: radii.control },
});
