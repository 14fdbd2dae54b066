import { GUEST_QR_VERSION } from '@armrest/shared';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlatform } from '../../hooks/useAppRuntime';
import { hasErrorCode } from '../../services/agent/agentError';
import {
  describeJoinError,
  describePairingError,
} from '../../services/pairing/describePairingError';
import { parseQrPayload } from '../../services/pairing/qrPayload';
import { colors } from '../../theme';
import { CameraDeniedState } from './CameraDeniedState';
import { LastAttemptNotice, PairingStatus } from './PairingStatus';
import { QrViewfinder } from './QrViewfinder';
import { ShowCodeList } from './ShowCodeList';
import { useAttemptLimit } from './useAttemptLimit';
import { useCameraPermission } from './useCameraPermission';
import type { PairingState } from './usePairing';

interface Props {
  pairing: PairingState;
  /** Refuses a code for full access. */
  isGuestOnly?: boolean;
  onEnterPin?: () => void;
}

export function QrPairingPanel({ pairing, isGuestOnly = false, onEnterPin }: Props) {
  const { t } = useTranslation();
  const { ScannerView } = usePlatform().qrScanner;
  const { permission, openCameraSettings } = useCameraPermission();
  const { lockMessage, isLastAttempt } = useAttemptLimit(pairing.lastTarget);
  const [codeErrorMessage, setCodeErrorMessage] = useState<string | null>(null);
  // The camera reports a code at every frame, and each rejected code counts towards the lockout.
  const handledTextRef = useRef<string | null>(null);
  const rejectedTextsRef = useRef(new Set<string>());
  const scanErrorMessage =
    codeErrorMessage ??
    describePairingError(pairing.error, 'qr') ??
    describeJoinError(pairing.guestError);
  const errorMessage = lockMessage ?? scanErrorMessage;
  const canScanAgain =
    (codeErrorMessage ?? pairing.error ?? pairing.guestError) !== null && lockMessage === null;
  useAnnouncement(scanErrorMessage);

  // The code that failed without a network is scanned again as soon as there is one.
  useEffect(() => {
    if (!pairing.hasNetworkFault) handledTextRef.current = null;
  }, [pairing.hasNetworkFault]);

  function resetScan() {
    handledTextRef.current = null;
    setCodeErrorMessage(null);
    pairing.clearError();
  }

  function handleScan(text: string) {
    if (pairing.isPairing || text === handledTextRef.current) return;
    resetScan();
    handledTextRef.current = text;
    const result = parseQrPayload(text);
    if (!result.isValid) {
      setCodeErrorMessage(t(`pairing.qr.${result.reason}`));
      return;
    }
    if (result.payload.v === GUEST_QR_VERSION) {
      pairing.startGuestPairing(result.payload);
      return;
    }
    if (isGuestOnly) {
      setCodeErrorMessage(t('guest.join.notGuestCode'));
      return;
    }
    if (rejectedTextsRef.current.has(text)) {
      setCodeErrorMessage(t('pairing.qr.outdated'));
      return;
    }
    const { ip, port, fp, code } = result.payload;
    pairing.startPairing(
      { target: { ip, port, expectedFingerprint: fp }, pin: code },
      {
        onError(error) {
          if (hasErrorCode(error, 'incorrect_pin')) rejectedTextsRef.current.add(text);
        },
      },
    );
  }

  if (permission === 'denied') {
    return <CameraDeniedState onEnterPin={onEnterPin} onOpenSettings={openCameraSettings} />;
  }
  return (
    <>
      <QrViewfinder>{permission === 'granted' && <ScannerView onScan={handleScan} />}</QrViewfinder>
      {pairing.isPairing || errorMessage !== null ? (
        <PairingStatus isPairing={pairing.isPairing} errorMessage={errorMessage} />
      ) : (
        <AppText color={colors.textSecondary} isCentered>
          {t(isGuestOnly ? 'guest.join.hint' : 'pairing.qr.hint')}
        </AppText>
      )}
      {isLastAttempt && <LastAttemptNotice />}
      {canScanAgain && (
        <Button
          label={t('pairing.qr.scanAgain')}
          variant="secondary"
          isCompact
          onPress={resetScan}
        />
      )}
      {!isGuestOnly && <ShowCodeList />}
    </>
  );
}
