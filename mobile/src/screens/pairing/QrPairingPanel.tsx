import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useCameraPermission } from './useCameraPermission';
import { usePairing } from './usePairing';
import { parseQrPayload } from '../../services/pairing/qrPayload';
import { colors } from '../../theme';
import { CameraDeniedState } from './CameraDeniedState';
import { PairingStatus } from './PairingStatus';
import { QrViewfinder } from './QrViewfinder';
import { ShowCodeList } from './ShowCodeList';

interface Props {
  onEnterPin: () => void;
}

export function QrPairingPanel({ onEnterPin }: Props) {
  const { t } = useTranslation();
  const { ScannerView } = usePlatform().qrScanner;
  const { permission, openCameraSettings } = useCameraPermission();
  const pairing = usePairing();
  const [codeErrorMessage, setCodeErrorMessage] = useState<string | null>(null);
  // The camera reports a code at every frame, and each wrong try counts towards the lockout.
  const handledTextRef = useRef<string | null>(null);
  const errorMessage = codeErrorMessage ?? pairing.errorMessage;
  useAnnouncement(codeErrorMessage);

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
    const { ip, port, fp, code } = result.payload;
    pairing.startPairing({ target: { ip, port, expectedFingerprint: fp }, pin: code });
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
          {t('pairing.qr.hint')}
        </AppText>
      )}
      {errorMessage !== null && (
        <Button
          label={t('pairing.qr.scanAgain')}
          variant="secondary"
          isCompact
          onPress={resetScan}
        />
      )}
      <ShowCodeList />
    </>
  );
}
