import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GameCover } from '../../components/GameCover';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useRunningPrograms } from '../../hooks/useRunningPrograms';
import { getProgramKey } from '../../services/games/runningPrograms';
import { QuitProgramButton } from './QuitProgramButton';

/** The programs that run beside the one on the "Now playing" card. */
export function OtherProgramList() {
  const { t } = useTranslation();
  const boxId = useActiveBox().id;
  const programs = useRunningPrograms().slice(1);

  if (programs.length === 0) return null;
  return (
    <ListGroup>
      {programs.map((program) => (
        <ListRow
          key={getProgramKey(program)}
          title={program.title}
          subtitle={t('games.nowPlaying.alsoRunning')}
          leading={<GameCover boxId={boxId} {...program} isThumbnail style={styles.cover} />}
          trailing={
            <QuitProgramButton
              program={program}
              accessibilityLabel={t('games.quit.namedButton', { title: program.title })}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ cover: { width: 36 } });
