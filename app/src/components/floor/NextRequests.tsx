import type { Booking, Tonight } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/actions';
import { SectionHeader, Stack } from '../ui';
import { RequestCard } from './RequestCard';
import { useJustShifted } from './useJustShifted';

const SHOWN = 2;

/** The soonest requests. One that has been shown stays until it is answered: its reason may be half typed. */
export function NextRequests({ night, requests }: { night: Tonight; requests: Booking[] }) {
  const { t } = useTranslation();
  const [seen, setSeen] = useState<string[]>([]);
  const shown = requests.filter(({ id }, index) => index < SHOWN || seen.includes(id));
  if (shown.some(({ id }) => !seen.includes(id))) setSeen(shown.map(({ id }) => id));
  const justShifted = useJustShifted(shown);

  return (
    <Stack>
      <SectionHeader
        title={t('floor.requests.title')}
        subtitle={t('floor.requests.waiting', { count: night.waitingRequests })}
        action={
          night.waitingRequests > SHOWN
            ? { title: t('floor.tonight.seeAll'), onPress: () => openTab('Requests') }
            : undefined
        }
      />
      {shown.map((booking) => (
        <RequestCard
          key={booking.id}
          booking={booking}
          today={night.date}
          ignoresTaps={justShifted}
        />
      ))}
    </Stack>
  );
}
