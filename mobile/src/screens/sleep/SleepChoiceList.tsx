import type { Download } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow, SelectionMark } from '../../components/RadioRow';
import { describeDownload, describeRemainingTime } from '../../services/games/downloads';
import { joinDetails } from '../../utils/joinDetails';

export type SleepChoice = 'now' | 'downloads' | 'delay';

interface Props {
  choices: SleepChoice[];
  selectedChoice: SleepChoice;
  /** The active download first. */
  downloads: Download[];
  /** The title of the running game. */
  game: string | undefined;
  onSelect: (choice: SleepChoice) => void;
}

export function SleepChoiceList({ choices, selectedChoice, downloads, game, onSelect }: Props) {
  const { t } = useTranslation();
  const [download, ...otherDownloads] = downloads;

  function describeImmediateSleep(): string {
    if (download?.state === 'downloading') {
      return game ? t('power.sleep.pausesBoth', { game }) : t('power.sleep.pausesDownload');
    }
    return game ? t('power.sleep.pausesGame', { game }) : t('actions.suspend.summary');
  }

  /** Only the active download has an estimate, which would understate the time of a queue. */
  function describeDownloads(): string {
    if (!download) return '';
    const { name } = download;
    const count = otherDownloads.filter(({ state }) => state !== 'paused').length;
    return joinDetails([
      count > 0 ? t('power.sleep.moreDownloads', { name, count }) : name,
      count === 0 && (describeRemainingTime(download) ?? describeDownload(download)),
      game !== undefined && t('power.sleep.waitsForGame', { game }),
    ]);
  }

  const subtitles: Record<SleepChoice, string> = {
    now: describeImmediateSleep(),
    downloads: describeDownloads(),
    delay: t('power.sleep.delayRange'),
  };
  return (
    <ListGroup>
      {choices.map((choice) => (
        <RadioRow
          key={choice}
          title={t(`power.sleep.choices.${choice}`)}
          subtitle={subtitles[choice]}
          isSelected={choice === selectedChoice}
          leading={<SelectionMark isSelected={choice === selectedChoice} />}
          trailing={null}
          onPress={() => onSelect(choice)}
        />
      ))}
    </ListGroup>
  );
}
