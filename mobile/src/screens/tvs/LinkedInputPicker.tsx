import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { RadioRow } from '../../components/RadioRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useBoxesStore } from '../../hooks/useStores';
import { canSelectInput } from '../../services/tv/linkedInput';
import type { Tv, TvState } from '../../services/tv/tv.types';
import { getInputLabel } from '../../services/tv/tvStatus';
import { findBox } from '../../store/boxesStore';
import { colors } from '../../theme';

interface Props {
  tv: Tv;
  tvState: TvState;
  onSelect: (inputId: string) => void;
}

/** Renders nothing until the TV is linked to a box. HDMI-CEC finds the box's input by itself. */
export function LinkedInputPicker({ tv, tvState, onSelect }: Props) {
  const { t } = useTranslation();
  const { linkedBoxId, linkedInputId } = tv;
  const { inputs, currentInputId } = tvState;
  const boxName = useBoxesStore((state) => findBox(state, linkedBoxId)?.name);
  if (boxName === undefined || tv.kind === 'cec') return null;
  if (!canSelectInput(tv)) {
    return (
      <NoticeCard
        icon="info"
        color={colors.brand}
        title={t('tv.noInputSelection.title')}
        message={t('tv.noInputSelection.message', { name: boxName })}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('tv.details.input', { name: boxName })} />
      <ListGroup>
        {inputs.map(({ id, label }) => (
          <RadioRow
            key={id}
            title={label}
            subtitle={id === currentInputId ? t('tv.details.currentInput') : undefined}
            isSelected={id === linkedInputId}
            onPress={() => onSelect(id)}
          />
        ))}
        {inputs.length === 0 && (
          <ListRow
            title={linkedInputId ? getInputLabel(inputs, linkedInputId) : t('tv.details.noInput')}
            subtitle={t('tv.details.inputsUnknown')}
          />
        )}
      </ListGroup>
    </>
  );
}
