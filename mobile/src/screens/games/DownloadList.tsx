import type { Download } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { UsageMeter } from '../../components/UsageMeter';
import { describeDownload, sortDownloads } from '../../services/games/downloads';
import { colors, spacing } from '../../theme';
import { useDownloads } from './useGames';

// A long queue would push the library off the screen.
const MAX_ROW_COUNT = 2;
const STATE_ICONS = { downloading: 'download', paused: 'pause', queued: 'clock' } as const;

export function DownloadList() {
  const { t } = useTranslation();
  const downloads = sortDownloads(useDownloads().data ?? []);
  if (downloads.length === 0) return null;
  return (
    <ListGroup>
      {downloads.slice(0, MAX_ROW_COUNT).map((download) => (
        <DownloadRow key={download.appId} download={download} />
      ))}
      {downloads.length > MAX_ROW_COUNT && (
        <AppText variant="secondary" isCentered style={styles.overflowCount}>
          {t('games.downloads.more', { count: downloads.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </ListGroup>
  );
}

function DownloadRow({ download }: { download: Download }) {
  const { t } = useTranslation();
  const { name, state, downloadedBytes, totalBytes } = download;
  const color = state === 'downloading' ? colors.brand : colors.textSecondary;
  return (
    <View accessible style={styles.row}>
      <IconTile icon={STATE_ICONS[state]} color={color} />
      <View style={styles.progress}>
        <View style={styles.summary}>
          <AppText variant="row" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="secondary" style={styles.size}>
            {describeDownload(download)}
          </AppText>
        </View>
        <UsageMeter
          fraction={totalBytes > 0 ? downloadedBytes / totalBytes : 0}
          label={t('games.downloads.progress', { name })}
          color={color}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: 10,
    paddingRight: spacing.gutter,
  },
  progress: { flex: 1, gap: 6 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  size: { fontVariant: ['tabular-nums'] },
  overflowCount: { padding: spacing.sm },
});
