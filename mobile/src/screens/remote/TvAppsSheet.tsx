import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { Sheet } from '../../components/Sheet';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { useTvErrorToast, useTvState } from '../../hooks/useTvs';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { applyOpacity, colors, radii, spacing } from '../../theme';
import { keyStyles } from './RemoteKeys';

const MONOGRAM_COLORS = [
  colors.brand,
  colors.danger,
  colors.orange,
  colors.positive,
  colors.violet,
];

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
  const columnCount = useIsNarrowWindow() ? 2 : 3;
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
        {apps.map(({ id, name }, index) => (
          <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <PressableScale
              aria-label={name}
              disabled={launch.isPending}
              onPress={() => launch.mutate(id, { onSuccess: onClose })}
              style={[keyStyles.surface, keyStyles.centered, styles.tile]}
            >
              <AppMonogram
                name={name}
                index={index}
                isLaunching={launch.isPending && launch.variables === id}
              />
              <AppText variant="label" numberOfLines={2} isCentered>
                {name}
              </AppText>
            </PressableScale>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

function AppMonogram({
  name,
  index,
  isLaunching,
}: {
  name: string;
  index: number;
  isLaunching: boolean;
}) {
  const color = MONOGRAM_COLORS[index % MONOGRAM_COLORS.length] ?? colors.brand;
  return (
    <View
      aria-hidden
      style={[styles.monogram, keyStyles.centered, { backgroundColor: applyOpacity(color, 0.14) }]}
    >
      {isLaunching ? (
        <ActivityIndicator color={color} />
      ) : (
        <AppText variant="heading" color={color} allowFontScaling={false}>
          {Array.from(name)[0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { width: 44, height: 44, borderRadius: radii.tile },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
