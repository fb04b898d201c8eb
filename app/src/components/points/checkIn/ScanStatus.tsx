import { useTranslation } from 'react-i18next';
import { failureSentence } from '../../../i18n/failureSentence';
import { Notice } from '../../ui';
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
        <Notice
          tone={scan.failure.arrived ? 'success' : 'danger'}
          title={scan.failure.arrived ? t('points.scanner.arrived') : undefined}
          message={failureSentence(scan.failure)}
        />
      );
    default:
      return <Notice tone="neutral" icon="qr-code" message={t('points.scanner.aim')} />;
  }
}
