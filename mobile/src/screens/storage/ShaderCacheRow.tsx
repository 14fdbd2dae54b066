import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { colors } from '../../theme';
import { formatBytes } from '../../utils/formatSize';
import { joinDetails } from '../../utils/joinDetails';

interface Props {
  /** Undefined until the caches are measured. Clearing does not wait for that. */
  sizeBytes: number | undefined;
  hasMeasurementFailed: boolean;
  isClearing: boolean;
  onClear: () => void;
}

export function ShaderCacheRow({ sizeBytes, hasMeasurementFailed, isClearing, onClear }: Props) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const [isConfirming, setIsConfirming] = useState(false);

  function getSubtitle(): string {
    if (hasMeasurementFailed) return t('storage.shaders.unmeasured');
    if (sizeBytes === undefined) return t('storage.shaders.measuring');
    return t(sizeBytes === 0 ? 'storage.shaders.empty' : 'storage.shaders.hint');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={joinDetails([
            t('storage.shaders.title'),
            sizeBytes ? formatBytes(sizeBytes) : null,
          ])}
          subtitle={getSubtitle()}
          leading={!isNarrowWindow && <IconTile icon="trash-2" color={colors.orange} />}
          trailing={
            <Button
              label={t('storage.shaders.clear')}
              accessibilityLabel={t('storage.shaders.clearLabel')}
              variant="secondary"
              isCompact
              isDisabled={sizeBytes === 0}
              isLoading={isClearing}
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          icon="trash-2"
          color={colors.orange}
          title={t('storage.shaders.question')}
          message={t('storage.shaders.consequence')}
          confirmLabel={t('storage.shaders.confirm')}
          onConfirm={onClear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
