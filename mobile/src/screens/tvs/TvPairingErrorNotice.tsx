import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import type { TvPairingTarget } from '../../services/tv/tv.types';
import { TvError, WrongTvKindError } from '../../services/tv/tvError';
import { describeTvError } from '../../services/tv/describeTvError';

interface Props {
  error: unknown;
  target: TvPairingTarget;
  onRetry: (target: TvPairingTarget) => void;
}

export function TvPairingErrorNotice({ error, target, onRetry }: Props) {
  const { t } = useTranslation();
  const isWrongKind = error instanceof WrongTvKindError;
  const kind = isWrongKind ? error.actualKind : target.kind;
  // Every other error comes from the database or the keychain.
  const message =
    error instanceof TvError ? describeTvError(error, target.kind) : t('errors.saveFailed');
  const pairAsLabel = t('tv.pairing.pairAs', { kind: t(`tv.kind.${kind}`) });

  return (
    <NoticeCard icon="alert-triangle" title={t('tv.pairing.failed')} message={message}>
      <Button
        label={isWrongKind ? pairAsLabel : t('common.retry')}
        isCompact
        onPress={() => onRetry({ ...target, kind })}
      />
    </NoticeCard>
  );
}
