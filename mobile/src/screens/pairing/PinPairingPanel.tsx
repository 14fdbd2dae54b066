import { PIN_LENGTH } from '@armrest/shared';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { usePairing } from './usePairing';
import { usePairingTarget } from './usePairingTarget';
import { usePinDisplay } from './usePinDisplay';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/agent/agentError';
import { parsePastedPin } from '../../services/pairing/pastedPin';
import { PairCommandSheet } from './PairCommandSheet';
import { PairingStatus } from './PairingStatus';
import { PairingTargetPicker } from './PairingTargetPicker';
import { PinDigits } from './PinDigits';
import { PinKeypad } from './PinKeypad';

interface Props {
  boxId: string | undefined;
}

export function PinPairingPanel({ boxId }: Props) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const targetState = usePairingTarget(boxId);
  const { startPairing, isPairing, isLocked, errorMessage, clearError } = usePairing();
  const { requestDisplay, isDisplayUnavailable, clearResult } = usePinDisplay();
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  function handlePairingError(error: Error) {
    // The PIN was not used, so it stays for "Try again".
    if (hasErrorCode(error, 'unreachable')) return;
    setPin('');
    setRejectionCount((count) => count + 1);
  }

  function changePin(nextPin: string) {
    setPin(nextPin);
    clearError();
    if (nextPin.length < PIN_LENGTH) return;
    const target = targetState.resolveTarget();
    if (target) startPairing({ target, pin: nextPin }, { onError: handlePairingError });
  }

  function handlePastedText(text: string) {
    const pastedPin = parsePastedPin(text);
    if (pastedPin === null) showToast('error', t('pairing.pin.invalidPaste'));
    else changePin(pastedPin);
  }

  function showCodeOnTv() {
    const target = targetState.resolveTarget();
    if (target) requestDisplay(target);
  }

  return (
    <>
      <PairingTargetPicker targetState={targetState} onChange={clearError} />
      <SectionHeader
        title={t('pairing.pin.title')}
        action={{ label: t('pairing.showCode.action'), onPress: showCodeOnTv }}
      />
      <PinDigits pin={pin} rejectionCount={rejectionCount} />
      <PairingStatus isPairing={isPairing} errorMessage={errorMessage} />
      {pin.length === PIN_LENGTH && !isPairing && (
        <Button label={t('common.tryAgain')} isCompact onPress={() => changePin(pin)} />
      )}
      <PinKeypad
        isDisabled={isPairing || isLocked}
        onDigit={(digit) => changePin(pin.length < PIN_LENGTH ? pin + digit : digit)}
        onDelete={() => changePin(pin.slice(0, -1))}
        onPaste={() => void getStringAsync().then(handlePastedText, showErrorToast)}
      />
      {isDisplayUnavailable && <PairCommandSheet onClose={clearResult} />}
    </>
  );
}
