import type { LogLine } from '@armrest/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useToggleWatchedUnit } from '../../hooks/useToggleWatchedUnit';
import { formatUnitName } from '../../utils/formatUnitName';
import { LogEmptyState } from './LogEmptyState';
import { LogLineList } from './LogLineList';
import { filterLogLines } from './logLineText';
import { LogListFooter } from './LogListFooter';
import { LogListHeader } from './LogListHeader';
import { LogToolbar } from './LogToolbar';
import { UnitStatusBar } from './UnitStatusBar';
import { useLogs } from './useLogs';
import { WatchUnitPrompt } from './WatchUnitPrompt';

interface Props {
  unit: string;
  showsErrorsOnly: boolean;
  onToggleErrorsOnly: () => void;
}

export function UnitLog(props: Props) {
  const { unit } = props;
  const watchedUnits = useWatchedUnits();
  const toggleWatchedUnit = useToggleWatchedUnit();

  if (watchedUnits.includes(unit)) return <WatchedUnitLog {...props} />;
  const name = formatUnitName(unit, watchedUnits);
  return <WatchUnitPrompt cause="notWatched" name={name} onPress={() => toggleWatchedUnit(unit)} />;
}

function WatchedUnitLog({ unit, showsErrorsOnly, onToggleErrorsOnly }: Props) {
  const { query, isRefreshing, refreshLines, setIsScrolled } = useLogs(unit, showsErrorsOnly);
  const isBoxAvailable = useIsBoxAvailable();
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

  if (!isBoxAvailable && !query.data?.length) {
    return (
      <ScreenScrollView>
        <BoxStatusBanner isAlone />
      </ScreenScrollView>
    );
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
