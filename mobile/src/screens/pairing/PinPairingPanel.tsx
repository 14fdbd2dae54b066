import { PIN_LENGTH } from '@armrest/shared';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/agent/agentError';
import { describePairingError } from '../../services/pairing/describePairingError';
import { parsePastedPin } from '../../services/pairing/pastedPin';
import { PairCommandSheet } from './PairCommandSheet';
import { LastAttemptNotice, PairingStatus } from './PairingStatus';
import { PairingTargetPicker } from './PairingTargetPicker';
import { PinDigits } from './PinDigits';
import { PinKeypad } from './PinKeypad';
import { useAttemptLimit } from './useAttemptLimit';
import type { PairingState } from './usePairing';
import { usePairingTarget } from './usePairingTarget';
import { usePinDisplay } from './usePinDisplay';

interface Props {
  pairing: PairingState;
  boxId: string | undefined;
}

export function PinPairingPanel({ pairing, boxId }: Props) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const targetState = usePairingTarget(boxId);
  const { startPairing, isPairing, hasNetworkFault, clearError } = pairing;
  const { lockMessage, isLastAttempt } = useAttemptLimit(targetState.target);
  const { requestDisplay, notShownMessage, clearResult } = usePinDisplay();
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const errorMessage = describePairingError(pairing.error, 'pin');
  useAnnouncement(errorMessage);

  const { boxName, address, selectedService } = targetState;
  const needsSelection = address === null && !selectedService;
  const isInputDisabled = needsSelection || isPairing || lockMessage !== null;
  const canRetry = pin.length === PIN_LENGTH && !isInputDisabled;
  const canShowCode = !needsSelection && !isPairing && !hasNetworkFault;
  const pinTitle = boxName
    ? t('pairing.pin.titleWithBox', { name: boxName })
    : t('pairing.pin.title');

  function handlePairingError(error: Error) {
    // The PIN was not used, so it stays for Retry.
    if (hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'cancelled')) return;
    setPin('');
    setRejectionCount((count) => count + 1);
  }

  function changePin(nextPin: string) {
    targetState.confirmSelection();
    setPin(nextPin);
    clearError();
    if (nextPin.length < PIN_LENGTH) return;
    const target = targetState.validateTarget();
    if (target) startPairing({ target, pin: nextPin }, { onError: handlePairingError });
  }

  function handlePastedText(text: string) {
    const pastedPin = parsePastedPin(text);
    if (pastedPin === null) showToast('error', t('pairing.pin.invalidPaste'));
    else changePin(pastedPin);
  }

  function showCodeOnTv() {
    targetState.confirmSelection();
    const target = targetState.validateTarget();
    if (target) requestDisplay(target);
  }

  return (
    <>
      <PairingTargetPicker targetState={targetState} isDisabled={isPairing} onChange={clearError} />
      <SectionHeader
        title={needsSelection ? t('pairing.pin.chooseBox') : pinTitle}
        action={
          canShowCode ? { label: t('pairing.showCode.action'), onPress: showCodeOnTv } : undefined
        }
      />
      <PinDigits pin={pin} isDisabled={isInputDisabled} rejectionCount={rejectionCount} />
      <PairingStatus isPairing={isPairing} errorMessage={lockMessage ?? errorMessage} />
      {isLastAttempt && <LastAttemptNotice />}
      {canRetry && <Button label={t('common.retry')} isCompact onPress={() => changePin(pin)} />}
      <PinKeypad
        isDisabled={isInputDisabled}
        isCompact={isLastAttempt || hasNetworkFault}
        onDigit={(digit) => changePin(pin.length < PIN_LENGTH ? pin + digit : digit)}
        onDelete={() => changePin(pin.slice(0, -1))}
        onPaste={() => void getStringAsync().then(handlePastedText, showErrorToast)}
      />
      {notShownMessage !== null && (
        <PairCommandSheet message={notShownMessage} onClose={clearResult} />
      )}
    </>
  );
}
