import { DoorListScreen } from '../../screens/events/DoorListScreen';
import { EventEditorScreen } from '../../screens/events/EventEditorScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import { ManageEventsScreen } from '../../screens/events/ManageEventsScreen';
import type { RouteTable } from '../routeTable';

export type EventsParams = {
  Events: undefined;
  Event: { id: string };
  ManageEvents: undefined;
  EventEditor: { id?: string } | undefined;
  DoorList: { eventId: string };
};

export const eventsRoutes: RouteTable<EventsParams> = {
  Events: { path: 'events', component: EventsScreen },
  Event: { path: 'events/:id', component: EventScreen },
  ManageEvents: { path: 'manage/events', component: ManageEventsScreen, access: 'staff' },
  EventEditor: { path: 'manage/events/edit', component: EventEditorScreen, access: 'owner' },
  DoorList: { path: 'manage/events/:eventId/door', component: DoorListScreen, access: 'staff' },
};
