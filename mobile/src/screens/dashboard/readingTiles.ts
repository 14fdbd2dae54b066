import type { Telemetry } from '@armrest/shared';
import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import { colors } from '../../theme';
import { roundToTenth } from '../../utils/formatSize';
import { formatElapsedTime } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

const HOT_TEMPERATURE_C = 90;
const LOW_BATTERY_PERCENT = 20;
const TEMPERATURE_MIN_RANGE_C = 8;

export interface ReadingTileModel {
  title: string;
  icon: IconName;
  color: string;
  /** Omitted when the box has no such reading. */
  value?: string;
  unit?: string;
  /** Wraps below the value in a narrow tile. */
  detail?: string;
  sparkline?: { values: number[]; minRange: number };
  meterFraction?: number;
}

/** Telemetry of the last two minutes, oldest first. */
type History = readonly Telemetry[];

function selectSeries(history: History, selectValue: (sample: Telemetry) => number | null) {
  return history.map(selectValue).filter((value) => value !== null);
}

/** Hardware that could not be read keeps its tile, and hardware that the box lacks has none. */
function keepTileIfUnknown(tile: ReadingTileModel, telemetry: Telemetry, readingName: string) {
  return telemetry.unknownReadings.includes(readingName) ? tile : null;
}

function buildCpuTile(
  { cpuTempC }: Pick<Telemetry, 'cpuTempC'>,
  history: History,
): ReadingTileModel {
  const tile = { title: t('dashboard.cpu'), icon: 'thermometer', color: colors.orange } as const;
  if (cpuTempC === null) return tile;
  return {
    ...tile,
    color: cpuTempC >= HOT_TEMPERATURE_C ? colors.danger : tile.color,
    value: cpuTempC.toFixed(0),
    unit: t('dashboard.celsiusUnit'),
    sparkline: {
      values: selectSeries(history, (sample) => sample.cpuTempC),
      minRange: TEMPERATURE_MIN_RANGE_C,
    },
  };
}

function buildLoadTile({ load }: Pick<Telemetry, 'load'>, history: History): ReadingTileModel {
  const tile = { title: t('dashboard.load'), icon: 'bar-chart-2', color: colors.brand } as const;
  if (load === null) return tile;
  const [oneMinuteLoad, ...longerLoads] = load.map((average) => average.toFixed(2));
  return {
    ...tile,
    value: oneMinuteLoad,
    detail: joinDetails(longerLoads),
    sparkline: { values: selectSeries(history, (sample) => sample.load?.[0] ?? null), minRange: 1 },
  };
}

function buildMemoryTile({
  memUsedMb,
  memTotalMb,
}: Pick<Telemetry, 'memUsedMb' | 'memTotalMb'>): ReadingTileModel {
  const tile = { title: t('dashboard.memory'), icon: 'layers', color: colors.violet } as const;
  if (memUsedMb === null || memTotalMb === null) return tile;
  return {
    ...tile,
    value: (memUsedMb / 1024).toFixed(1),
    detail: t('dashboard.memoryTotal', { total: roundToTenth(memTotalMb / 1024) }),
    meterFraction: memUsedMb / memTotalMb,
  };
}

function buildGpuTile(telemetry: Telemetry): ReadingTileModel | null {
  const { gpuTempC, gpuBusyPct } = telemetry;
  const tile = { title: t('dashboard.gpu'), icon: 'cpu', color: colors.orange } as const;
  if (gpuTempC === null && gpuBusyPct === null) return keepTileIfUnknown(tile, telemetry, 'gpu');
  const meterFraction = gpuBusyPct === null ? undefined : gpuBusyPct / 100;
  if (gpuTempC === null) {
    return { ...tile, value: t('common.percent', { value: gpuBusyPct }), meterFraction };
  }
  const unit = t('dashboard.celsiusUnit');
  const detail = gpuBusyPct === null ? undefined : t('dashboard.gpuBusy', { percent: gpuBusyPct });
  return { ...tile, value: gpuTempC.toFixed(0), unit, detail, meterFraction };
}

function buildBatteryTile(telemetry: Telemetry): ReadingTileModel | null {
  const { batteryPct, isCharging } = telemetry;
  const tile = { title: t('dashboard.battery'), icon: 'battery', color: colors.positive } as const;
  if (batteryPct === null) return keepTileIfUnknown(tile, telemetry, 'battery');
  return {
    ...tile,
    icon: isCharging ? 'battery-charging' : tile.icon,
    color: batteryPct <= LOW_BATTERY_PERCENT ? colors.caution : tile.color,
    value: t('common.percent', { value: batteryPct }),
    detail: isCharging ? t('dashboard.charging') : undefined,
    meterFraction: batteryPct / 100,
  };
}

function buildUptimeTile({ uptimeS }: Pick<Telemetry, 'uptimeS'>): ReadingTileModel {
  const tile = { title: t('dashboard.uptime'), icon: 'clock', color: colors.positive } as const;
  return uptimeS === null ? tile : { ...tile, value: formatElapsedTime(uptimeS) };
}

function buildPowerProfileTile(telemetry: Telemetry): ReadingTileModel | null {
  const { powerProfile } = telemetry;
  const tile = {
    title: t('dashboard.powerProfile'),
    icon: 'trending-up',
    color: colors.brand,
  } as const;
  if (powerProfile === null) return keepTileIfUnknown(tile, telemetry, 'powerProfile');
  // The kernel can add profile names to those such as `low-power`, so the label is derived from the
  // name.
  const value = powerProfile.charAt(0).toUpperCase() + powerProfile.slice(1).replaceAll('-', ' ');
  return { ...tile, value };
}

export function buildReadingTiles(telemetry: Telemetry, history: History): ReadingTileModel[] {
  return [
    buildCpuTile(telemetry, history),
    buildLoadTile(telemetry, history),
    buildMemoryTile(telemetry),
    buildGpuTile(telemetry),
    buildBatteryTile(telemetry),
    buildUptimeTile(telemetry),
    buildPowerProfileTile(telemetry),
  ].filter((tile) => tile !== null);
}

/** The tiles of a box that has sent no telemetry since the app started, at their usual size. */
export function buildEmptyTiles(): ReadingTileModel[] {
  const sparkline = { values: [], minRange: 1 };
  return [
    { ...buildCpuTile({ cpuTempC: null }, []), sparkline },
    { ...buildLoadTile({ load: null }, []), sparkline },
    buildMemoryTile({ memUsedMb: null, memTotalMb: null }),
    buildUptimeTile({ uptimeS: null }),
  ];
}
