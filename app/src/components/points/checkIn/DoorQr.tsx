import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { beats } from '../../../services/api';
import { radius } from '../../../utils/theme';
import { QueryView, type Query } from '../../query';
import { Button, Skeleton } from '../../ui';
import { RotatingQr, type QrBatch } from './RotatingQr';

/** A batch lasts half an hour. Asking every minute, also out of view, keeps nearly all of it for an outage. */
export const KEEP_TOPPED_UP = { pollingInterval: beats.slow };

export function DoorQr({ query }: { query: Query<QrBatch> & { fulfilledTimeStamp?: number } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  return (
    <>
      <QueryView query={query} skeleton={<Skeleton height={350} radius={radius.xl} />}>
        {(batch) =>
          focused && (
            <RotatingQr
              batch={batch}
              receivedAt={query.fulfilledTimeStamp ?? 0}
              onRetry={() => void query.refetch()}
            />
          )
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="gift-outline"
        title={t('points.confirm.link')}
        onPress={() => navigation.navigate('ConfirmCode')}
      />
    </>
  );
}
