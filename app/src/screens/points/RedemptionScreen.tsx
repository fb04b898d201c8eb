import type { Redemption } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPoints } from '../../components/points/formatPoints';
import { CodeTicket, useCodeStatus } from '../../components/points/rewards/CodeTicket';
import { useOpenCodes } from '../../components/points/rewards/useOpenCodes';
import { QueryView } from '../../components/query';
import { Button, Screen, SkeletonList, Text } from '../../components/ui';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import type { ScreenProps } from '../../navigation/types';
import { beats } from '../../services/api';
import { useGetRedemptionQuery } from '../../services/api/points';

export function RedemptionScreen({ route }: ScreenProps<'Redemption'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useGetRedemptionQuery({ id });
  // So that a code opens offline even if it has only ever been seen in the list.
  const listed = useOpenCodes().find((code) => code.id === id);
  const shown = query.currentData ?? listed;

  // The ticket turns to "used" in the guest's hand as the venue confirms it.
  useRefreshInView(() => shown?.status === 'issued' && query.refetch(), beats.live);

  return (
    <Screen scroll title={t('points.codes.one')}>
      <QueryView
        query={{ ...query, currentData: shown }}
        skeleton={<SkeletonList shape="ticket" count={1} />}
      >
        {(redemption) => <Code redemption={redemption} />}
      </QueryView>
    </Screen>
  );
}

function Code({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venueId, costPoints } = redemption;
  const status = useCodeStatus(redemption);

  return (
    <>
      <CodeTicket large redemption={redemption} />
      <Text tone="secondary" align="center">
        {t(`points.codes.note.${status}`, { points: formatPoints(costPoints) })}
      </Text>
      <Button
        variant="secondary"
        icon="storefront-outline"
        title={t('points.codes.openVenue')}
        onPress={() => navigation.navigate('Venue', { id: venueId })}
      />
    </>
  );
}
