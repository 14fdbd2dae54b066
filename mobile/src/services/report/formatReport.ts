import type { ErrorLine, OsStatus, SystemReport, UncleanShutdown } from '@armrest/shared';
import { t } from 'i18next';
import type { CheckId, CheckResult } from '../diagnosis/diagnosis.types';

interface ReportContent {
  appVersion: string;
  agentVersion: string;
  results: Record<CheckId, CheckResult>;
  /** These three are undefined when the box could not report them. */
  system: SystemReport | undefined;
  os: OsStatus | undefined;
  uncleanShutdown: UncleanShutdown | null | undefined;
}

/** Plain text for a forum. It omits what the user has named: the box, the TV and its inputs. */
export function formatReport(content: ReportContent): string {
  const sections = [
    [t('report.text.heading'), ...listVersionLines(content)],
    [t('report.text.checks'), ...listCheckLines(content), ...listBootLines(content)],
    [t('report.text.errors'), ...listErrorLines(content.system?.errorLines)],
  ];
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}

function listVersionLines({ system, os, agentVersion, appVersion }: ReportContent): string[] {
  const unknown = t('report.text.unknown');
  const previousVersion = os?.rollbackAction?.versionChange?.targetVersion;
  return [
    t('report.text.os', { value: system?.os ?? unknown }),
    ...(previousVersion ? [t('report.text.previousOs', { value: previousVersion })] : []),
    t('report.text.kernel', { value: system?.kernel ?? unknown }),
    t('report.text.gpu', { value: system?.gpus.join(', ') || unknown }),
    t('report.text.agent', { value: agentVersion }),
    t('report.text.app', { value: appVersion }),
  ];
}

function listCheckLines({ results }: ReportContent): string[] {
  const checkIds = Object.keys(results) as CheckId[];
  return checkIds.map((id) => `${t(`diagnosis.checks.${id}.name`)}: ${formatResult(results[id])}`);
}

function formatResult(result: CheckResult): string {
  switch (result.status) {
    case 'failed':
      return t(`diagnosis.causes.${result.cause}.title`, { ...result.values });
    case 'unknown':
      return t(`diagnosis.unknown.${result.reason}`, { ...result.values });
    case 'running':
    case 'passed':
      return t(`common.stepStatus.${result.status}`);
  }
}

function listBootLines({ os, uncleanShutdown }: ReportContent): string[] {
  const lines: string[] = [];
  if (os?.unverifiedUpdateAt) {
    lines.push(t('report.text.unverifiedUpdate', { time: formatUtcTime(os.unverifiedUpdateAt) }));
  }
  if (uncleanShutdown) {
    const time = formatUtcTime(uncleanShutdown.restartedAt);
    const cause = t(`uncleanShutdown.causes.${uncleanShutdown.cause}.title`);
    lines.push(t('report.text.uncleanShutdown', { time, cause }));
  }
  return lines;
}

function listErrorLines(errorLines: ErrorLine[] | null | undefined): string[] {
  if (!errorLines) return [t('report.text.errorsUnreadable')];
  if (errorLines.length === 0) return [t('report.text.noErrors')];
  return errorLines.map(({ ts, source, message }) => `${formatUtcTime(ts)} ${source}: ${message}`);
}

/** `2027-01-09T21:14:03.120Z` becomes `2027-01-09 21:14:03`. */
function formatUtcTime(isoTime: string): string {
  return isoTime.replace('T', ' ').replace(/(\.\d+)?Z$/, '');
}
