import type { LogLine } from '@armrest/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useLogs } from './useLogs';
import { LogEmptyState } from './LogEmptyState';
import { LogLineList } from './LogLineList';
import { filterLogLines } from './logLineText';
import { LogListFooter } from './LogListFooter';
import { LogListHeader } from './LogListHeader';
import { LogToolbar } from './LogToolbar';
import { UnitStatusBar } from './UnitStatusBar';

interface Props {
  unit: string;
  showsErrorsOnly: boolean;
  onToggleErrorsOnly: () => void;
}

export function UnitLog({ unit, showsErrorsOnly, onToggleErrorsOnly }: Props) {
  const { query, isRefreshing, refreshLines, setIsScrolled } = useLogs(unit, showsErrorsOnly);
  const [filterText, setFilterText] = useState('');
  const lines = useMemo(
    () => filterLogLines(query.data ?? [], filterText),
    [query.data, filterText],
  );
  const listRef = useRef<FlashListRef<LogLine>>(null);

  function changeFilterText(text: string) {
    listRef.current?.scrollToTop();
    setFilterText(text);
  }

  function showNewestLines() {
    listRef.current?.scrollToTop();
    refreshLines();
  }

  return (
    <>
      <UnitStatusBar unit={unit} />
      <LogToolbar
        lineCount={query.data?.length ?? 0}
        filterText={filterText}
        showsErrorsOnly={showsErrorsOnly}
        onChangeFilterText={changeFilterText}
        onToggleErrorsOnly={onToggleErrorsOnly}
        onRefresh={showNewestLines}
      />
      <LogLineList
        key={showsErrorsOnly ? 'errors' : 'all'}
        ref={listRef}
        lines={lines}
        header={<LogListHeader query={query} />}
        emptyState={<LogEmptyState query={query} showsErrorsOnly={showsErrorsOnly} />}
        footer={<LogListFooter query={query} matchCount={lines.length} />}
        isRefreshing={isRefreshing}
        onRefresh={refreshLines}
        onScrolledChange={setIsScrolled}
      />
    </>
  );
}
