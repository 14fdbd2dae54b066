import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { BoxVolumeRow } from './BoxVolumeRow';
import { MediaRow } from './MediaRow';
import type { useAudio } from './useAudio';
import type { useMedia } from './useMedia';

interface Props {
  audio: ReturnType<typeof useAudio>;
  media: ReturnType<typeof useMedia>;
  onChooseOutput: () => void;
}

export function BoxSoundCard({ audio, media: { player, sendCommand }, onChooseOutput }: Props) {
  return (
    <Card style={styles.card}>
      {player && <MediaRow player={player} onCommand={sendCommand} />}
      <BoxVolumeRow audio={audio} onChooseOutput={onChooseOutput} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
