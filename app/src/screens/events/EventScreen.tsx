import { eventPhase, placesLeft, type EventDetail, type EventSummary } from '@partiu/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DoorContact } from '../../components/events/DoorContact';
import { EventDetails } from '../../components/events/EventDetails';
import { EventHeading } from '../../components/events/EventHeading';
import { EventPoster } from '../../components/events/EventPoster';
import { ListActions } from '../../components/events/ListActions';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { QueryView, usePullToRefresh } from '../../components/query';
import { Button, HeroList, HeroSkeleton, IconButton, SkeletonList } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useShareLink } from '../../hooks/useShareLink';
import type { ScreenProps } from '../../navigation/types';
import { selectListedEvent, useGetEventQuery } from '../../services/api/events';
import { useAppStore } from '../../store/hooks';

const CLOCK_BEAT_MS = 10_000;

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const now = useNow(CLOCK_BEAT_MS);
  const share = useShareLink();
  const store = useAppStore();
  const listed = useMemo(() => selectListedEvent(store.getState(), id), [store, id]);
  const query = useGetEventQuery({ id });
  const pull = usePullToRefresh(query);

  return (
    <QueryView<EventSummary>
      query={{ ...query, currentData: query.currentData ?? listed }}
      screen={{}}
      skeletonScreen={
        <HeroSkeleton>
          <SkeletonList shape="row" />
        </HeroSkeleton>
      }
    >
      {(event) => (
        <HeroList
          {...pull}
          title={event.name}
          hero={<EventPoster event={event} />}
          actions={
            <IconButton
              icon="share-social-outline"
              label={t('events.page.share')}
              onPress={() => void share('event', event)}
            />
          }
          header={
            <>
              <EventHeading
                event={event}
                now={now}
                cancelReason={query.currentData?.cancelReason}
              />
              <QueryView query={query}>
                {(detail) => <EventBody event={detail} now={now} />}
              </QueryView>
            </>
          }
          footer={<ListActions event={event} now={now} />}
          data={[]}
          renderItem={() => null}
        />
      )}
    </QueryView>
  );
}

/** What a card does not know. */
function EventBody({ event, now }: { event: EventDetail; now: Date }) {
  const { t } = useTranslation();
  const me = useMe();
  const [reporting, setReporting] = useState(false);
  const hasPlace = eventPhase(event, now) === 'upcoming' && (event.going || placesLeft(event) > 0);

  return (
    <>
      {me && hasPlace && <DoorContact event={event} contact={event.myEntry ?? me} />}
      <EventDetails event={event} />
      <Button
        variant="ghost"
        size="sm"
        icon="flag-outline"
        title={t('events.page.report')}
        onPress={() => setReporting(true)}
      />
      <ReportSheet
        open={reporting}
        onClose={() => setReporting(false)}
        target="event"
        targetId={event.id}
      />
    </>
  );
}
