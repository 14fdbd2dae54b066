import type { Download } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { UsageMeter } from '../../components/UsageMeter';
import { useHasLargeText } from '../../hooks/useWindowSize';
import {
  describeDownload,
  describeDownloadSpeed,
  describeRemainingTime,
  sortDownloads,
} from '../../services/games/downloads';
import { colors, spacing } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { useDownloads } from './useGames';

// A long queue would push the library off the screen.
const MAX_ROW_COUNT = 2;
const STATE_ICONS = { downloading: 'download', paused: 'pause', queued: 'clock' } as const;

export function DownloadList() {
  const { t } = useTranslation();
  const downloads = sortDownloads(useDownloads().data ?? []);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // An empty queue resets `isSheetOpen`, so that the next download does not reopen the sheet.
  if (downloads.length === 0 && isSheetOpen) setIsSheetOpen(false);
  if (downloads.length === 0) return null;

  const rows = downloads.map((download) => (
    <DownloadRow key={download.appId} download={download} />
  ));
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListGroup>
        {rows.slice(0, MAX_ROW_COUNT)}
        {rows.length > MAX_ROW_COUNT && (
          <ListRow
            title={t('games.downloads.more', { count: rows.length - MAX_ROW_COUNT })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <Sheet
          footer={<Button label={t('common.done')} variant="secondary" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <AppText role="heading" variant="heading">
            {t('games.downloads.title')}
          </AppText>
          <ListGroup>{rows}</ListGroup>
        </Sheet>
      )}
    </>
  );
}

function DownloadRow({ download }: { download: Download }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { name, state, downloadedBytes, totalBytes } = download;
  const color = state === 'downloading' ? colors.brand : colors.textSecondary;
  const estimate = joinDetails([describeDownloadSpeed(download), describeRemainingTime(download)]);
  return (
    <View accessible style={styles.row}>
      <IconTile icon={STATE_ICONS[state]} color={color} />
      <View style={styles.progress}>
        <View style={!hasLargeText && styles.inlineTexts}>
          <AppText variant="row" numberOfLines={2} style={styles.name}>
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
        {estimate !== '' && (
          <AppText variant="secondary" style={styles.size}>
            {estimate}
          </AppText>
        )}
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
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  size: { fontVariant: ['tabular-nums'] },
});
