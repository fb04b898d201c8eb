import { useTranslation } from 'react-i18next';
import { failureSentence } from '../../../i18n/failureSentence';
import { Notice, Stack } from '../../ui';
import type { Scan } from './useScan';

export function ScanStatus({
  scan,
  onResend,
}: {
  scan: Scan;
  onResend: (payload: string) => void;
}) {
  const { t } = useTranslation();
  switch (scan.step) {
    case 'sending':
      return <Notice icon="hourglass" message={t('points.scanner.sending')} />;
    case 'unanswered':
      return (
        <Notice
          tone="danger"
          message={failureSentence(scan.failure)}
          action={{ title: t('common.retry'), onPress: () => onResend(scan.payload) }}
        />
      );
    case 'refused':
      return (
        <Stack gap="xs">
          {scan.failure.arrived && <Notice tone="success" message={t('points.scanner.arrived')} />}
          <Notice tone="danger" message={failureSentence(scan.failure)} />
        </Stack>
      );
    default:
      return <Notice tone="neutral" icon="qr-code" message={t('points.scanner.aim')} />;
  }
}
