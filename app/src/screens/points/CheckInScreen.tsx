import { CHECK_IN_POINTS } from '@partiu/contract';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CameraGate } from '../../components/points/checkIn/CameraGate';
import { CheckInResult } from '../../components/points/checkIn/CheckInResult';
import { ScanStatus } from '../../components/points/checkIn/ScanStatus';
import { useScan } from '../../components/points/checkIn/useScan';
import { Viewfinder } from '../../components/points/checkIn/Viewfinder';
import { formatPoints } from '../../components/points/formatPoints';
import { SignInPrompt } from '../../components/shell/SignInPrompt';
import { EmptyState, Screen } from '../../components/ui';
import { useSignedIn } from '../../hooks/useMe';
import { useOnline } from '../../hooks/useOnline';

export function CheckInScreen() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  // Leaving the tab forgets the last result. Rating the venue only covers the tab, and so keeps it.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'CheckIn');

  return (
    <Screen
      scroll
      large
      title={t('points.scanner.title')}
      subtitle={t('points.scanner.subtitle', { points: formatPoints(CHECK_IN_POINTS) })}
    >
      {signedIn ? (
        isOpenTab && <Scanner />
      ) : (
        <SignInPrompt
          icon="qr-code"
          title={t('points.scanner.signInTitle')}
          message={t('points.scanner.signInMessage')}
        />
      )}
    </Screen>
  );
}

function Scanner() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const online = useOnline();
  const { scan, see, send, restart } = useScan();

  if (scan.step === 'done') return <CheckInResult checkIn={scan.checkIn} onScanAgain={restart} />;
  if (!online)
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('points.scanner.offlineTitle')}
        message={t('points.scanner.offlineMessage')}
      />
    );
  if (!focused) return null;
  return (
    <CameraGate>
      <Viewfinder onCode={see}>
        <ScanStatus scan={scan} onResend={(payload) => void send(payload)} />
      </Viewfinder>
    </CameraGate>
  );
}
