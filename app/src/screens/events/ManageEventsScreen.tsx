import type { EventSummary } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ManagedEventCard } from '../../components/events/ManagedEventCard';
import { PagedList } from '../../components/query';
import { Button, EmptyState, Screen, SegmentedTabs, SkeletonList } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { useListVenueEventsInfiniteQuery } from '../../services/api/events';
import { layout, space } from '../../utils/theme';

const periods = ['upcoming', 'past'] as const;

export function ManageEventsScreen({ navigation }: ScreenProps<'ManageEvents'>) {
  const { t } = useTranslation();
  const venue = useManagedVenue();
  const now = useNow();
  const [when, setWhen] = useState<(typeof periods)[number]>('upcoming');
  const query = useListVenueEventsInfiniteQuery({ id: venue.id, when });
  const isOwner = venue.role === 'owner';

  const empty = {
    upcoming: {
      title: t('events.manage.noUpcoming'),
      message: t(isOwner ? 'events.manage.noUpcomingOwner' : 'events.manage.noUpcomingHost'),
    },
    past: { title: t('events.manage.noPast'), message: t('events.manage.noPastMessage') },
  };
  const create = (
    <Button
      size="lg"
      icon="add"
      title={t('events.manage.create')}
      onPress={() => navigation.navigate('EventEditor')}
    />
  );

  return (
    <Screen title={t('events.title')} subtitle={venue.name} footer={isOwner && create}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={periods.map((value) => ({ value, title: t(`events.manage.${value}`) }))}
          value={when}
          onChange={setWhen}
        />
      </View>
      <PagedList<EventSummary>
        key={when}
        query={query}
        renderItem={({ item }) => <ManagedEventCard event={item} now={now} />}
        skeleton={<SkeletonList shape="ticket" />}
        empty={<EmptyState icon="musical-notes" {...empty[when]} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: layout.gutter, paddingVertical: space.xs },
});
