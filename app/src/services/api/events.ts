import { endpoints, type DoorEntry, type EventDetail, type EventSummary } from '@partiu/contract';
import { api, itemsOf, pagedRead, read, write } from '.';
import type { Lifecycle } from './keepOffline';

type ApiState = Parameters<typeof api.util.selectCachedArgsForQuery>[0];

const eventReads = api.injectEndpoints({
  endpoints: (build) => {
    const kept = { tags: ['events'], keepOffline: true } as const;
    return {
      searchEvents: pagedRead(build, endpoints.searchEvents, kept),
      listVenueEvents: pagedRead(build, endpoints.listVenueEvents, kept),
      listMyEvents: pagedRead(build, endpoints.listMyEvents, kept),
      getEvent: read(build, endpoints.getEvent, kept),
      getDoorList: read(build, endpoints.getDoorList, { tags: ['doorList'], keepOffline: true }),
    };
  },
});
const { util } = eventReads;

export const {
  useSearchEventsInfiniteQuery,
  useListVenueEventsInfiniteQuery,
  useListMyEventsInfiniteQuery,
  useGetEventQuery,
  useGetDoorListQuery,
} = eventReads;

/** An event as some list already has it, so that its screen can paint before its own answer. */
export function selectListedEvent(state: ApiState, id: string): EventSummary | undefined {
  return (['searchEvents', 'listVenueEvents', 'listMyEvents'] as const)
    .flatMap((list) =>
      util
        .selectCachedArgsForQuery(state, list)
        .map((args) => eventReads.endpoints[list].select(args as never)(state)),
    )
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => itemsOf(data))
    .find((event) => event.id === id);
}

// A write's answer goes on screen at once. A read that left before it would undo that, so it is dropped.

async function showAnswer(
  _args: unknown,
  write: Pick<Lifecycle, 'dispatch'> & { queryFulfilled: Promise<{ data: EventDetail }> },
) {
  const event = (await write.queryFulfilled.catch(() => null))?.data;
  if (!event) return;
  const arg = { id: event.id };
  write.dispatch(util.getRunningQueryThunk('getEvent', arg))?.abort();
  write.dispatch(util.upsertQueryEntries([{ endpointName: 'getEvent', arg, value: event }]));
}

export const showArrival =
  (eventId: string, { id, arrived }: DoorEntry) =>
  (dispatch: Lifecycle['dispatch']) => {
    dispatch(util.getRunningQueryThunk('getDoorList', { id: eventId }))?.abort();
    dispatch(
      util.updateQueryData('getDoorList', { id: eventId }, ({ items }) => {
        const entry = items.find((listed) => listed.id === id);
        if (entry) entry.arrived = arrived;
      }),
    );
  };

export const {
  useJoinListMutation,
  useLeaveListMutation,
  useCreateEventMutation,
  useUpdateEventMutation,
  useCancelEventMutation,
  useDuplicateEventMutation,
  useSetDoorArrivalMutation,
} = api.injectEndpoints({
  endpoints: (build) => {
    const byGuest = { refreshes: ['events', 'waitlist', 'me'] } as const;
    const byVenue = { refreshes: ['events', 'tonight'] } as const;
    return {
      joinList: { ...write(build, endpoints.joinList, byGuest), onQueryStarted: showAnswer },
      leaveList: { ...write(build, endpoints.leaveList, byGuest), onQueryStarted: showAnswer },
      createEvent: write(build, endpoints.createEvent, byVenue),
      updateEvent: { ...write(build, endpoints.updateEvent, byVenue), onQueryStarted: showAnswer },
      cancelEvent: write(build, endpoints.cancelEvent, byVenue),
      duplicateEvent: write(build, endpoints.duplicateEvent, byVenue),
      setDoorArrival: write(build, endpoints.setDoorArrival),
    };
  },
});
