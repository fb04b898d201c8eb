import { eventPhase, placesLeft, type EventDetail, type EventSummary } from '@partiu/contract';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { DoorContact } from '../../components/events/DoorContact';
import { EventDetails } from '../../components/events/EventDetails';
import { EventHeading } from '../../components/events/EventHeading';
import { ListActions } from '../../components/events/ListActions';
import { QueryView, usePullToRefresh } from '../../components/query';
import { Button, HeroList, IconButton, Notice, Photo } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useShareLink } from '../../hooks/useShareLink';
import type { ScreenProps } from '../../navigation/types';
import { selectListedEvent, useGetEventQuery } from '../../services/api/events';
import type { AppStore } from '../../store';
import { photoUri } from '../../utils/photoUri';

const CLOCK_BEAT_MS = 10_000;

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const now = useNow(CLOCK_BEAT_MS);
  const share = useShareLink();
  const store = useStore<ReturnType<AppStore['getState']>>();
  const listed = useMemo(() => selectListedEvent(store.getState(), id), [store, id]);
  const query = useGetEventQuery({ id });
  const pull = usePullToRefresh(query);

  return (
    <QueryView<EventSummary>
      query={{ ...query, currentData: query.currentData ?? listed }}
      screen={{}}
    >
      {(event) => (
        <HeroList
          {...pull}
          title={event.name}
          hero={<Poster url={event.poster} />}
          actions={
            <IconButton
              icon="share-outline"
              label={t('events.page.share')}
              onPress={() => void share('event', event)}
            />
          }
          header={
            <>
              <EventHeading event={event} now={now} />
              <QueryView query={query}>{(detail) => <Rest event={detail} now={now} />}</QueryView>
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

/** The card's picture is on the phone already, and shows until the large one covers it. */
function Poster({ url }: { url: string | null }) {
  return (
    <>
      <Photo uri={photoUri(url, 'card')} icon="musical-notes" style={styles.hero} />
      {!!url && (
        <Image
          source={photoUri(url, 'full')}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** What a card does not know. */
function Rest({ event, now }: { event: EventDetail; now: Date }) {
  const { t } = useTranslation();
  const me = useMe();
  const requireSignIn = useRequireSignIn();
  const [reporting, setReporting] = useState(false);
  const hasPlace = eventPhase(event, now) === 'upcoming' && (event.going || placesLeft(event) > 0);

  return (
    <>
      {event.cancelled && (
        <Notice
          tone="danger"
          title={t('events.page.cancelled')}
          message={event.cancelReason ?? t('events.page.noReason')}
        />
      )}
      {me && hasPlace && <DoorContact event={event} contact={event.myEntry ?? me} />}
      <EventDetails event={event} />
      <Button
        variant="ghost"
        size="sm"
        icon="flag-outline"
        title={t('events.page.report')}
        onPress={() => requireSignIn(() => setReporting(true))}
      />
    </>
  );
}

const styles = StyleSheet.create({ hero: { flex: 1 } });
