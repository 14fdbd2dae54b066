import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SheetSummary } from '../../components/SheetSummary';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SameBoxPrompt } from './usePairing';

/** Asks whether an agent with a new key runs on a saved box. Dismissing it adds a new box. */
export function SameBoxSheet({ boxes, onChoose }: SameBoxPrompt) {
  const { t } = useTranslation();
  const question = t('pairing.sameBox.title');
  const addNewBox = () => onChoose(undefined);
  useAnnouncement(question);

  return (
    <Sheet ignoresBackdropPress onClose={addNewBox}>
      <SheetSummary icon="key" title={question} message={t('pairing.sameBox.message')} />
      {boxes.map(({ id, name }) => (
        <Button
          key={id}
          label={t('pairing.sameBox.confirm', { name })}
          onPress={() => onChoose(id)}
        />
      ))}
      <Button label={t('pairing.sameBox.addNew')} variant="secondary" onPress={addNewBox} />
    </Sheet>
  );
}
