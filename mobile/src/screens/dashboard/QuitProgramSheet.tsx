import type { NowPlaying } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors } from '../../theme';

interface Props {
  program: NowPlaying;
  onConfirm: (program: NowPlaying) => void;
  onClose: () => void;
}

export function QuitProgramSheet({ program, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const kind = program.launcherCommand === undefined ? 'game' : 'launcher';
  return (
    <ConfirmSheet
      icon="x-octagon"
      color={colors.danger}
      title={t('games.quit.title', { title: program.title })}
      message={t(`games.quit.message.${kind}`)}
      confirmLabel={t(`games.quit.confirm.${kind}`)}
      isDestructive
      onConfirm={() => onConfirm(program)}
      onClose={onClose}
    />
  );
}
