import type { LogLine } from '@armrest/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl } from 'react-native';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ListGroupCell } from '../../components/ListGroupCell';
import { useCopyText } from '../../hooks/useCopyText';
import { useListHeightProps } from '../../components/layout/useFormSheet';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { colors, spacing } from '../../theme';
import { LogLineRow } from './LogLineRow';

interface Props {
  ref: Ref<FlashListRef<LogLine>>;
  lines: LogLine[];
  header: ReactElement;
  emptyState: ReactElement;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  /** `isScrolled` is false while the list is at its top. */
  onScrolledChange: (isScrolled: boolean) => void;
}

export function LogLineList({
  ref,
  lines,
  header,
  emptyState,
  footer,
  isRefreshing,
  onRefresh,
  onScrolledChange,
}: Props) {
  const paddingBottom = useBottomPadding();
  const heightProps = useListHeightProps();
  const copyText = useCopyText();
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.raised}
    />
  );

  // FlashList's own empty component cannot fill the height.
  if (lines.length === 0) {
    return (
      <ScreenScrollView
        refreshControl={refreshControl}
        onContentSizeChange={() => onScrolledChange(false)}
      >
        {header}
        {emptyState}
        {footer}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      {...heightProps}
      ref={ref}
      data={lines}
      keyExtractor={(line) => line.cursor}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={lines.length} isFlat>
          <LogLineRow line={item} onCopy={copyText} />
        </ListGroupCell>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      // By default the lines that a refresh adds would stay hidden above the visible ones.
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => onScrolledChange(false)}
      onScroll={({ nativeEvent }) => onScrolledChange(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}
