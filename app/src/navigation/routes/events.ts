import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type EventsParams = {
  Events: undefined;
  Event: { id: string };
  ManageEvents: undefined;
  EventEditor: { id?: string } | undefined;
  DoorList: { eventId: string };
};

export const eventsRoutes: RouteTable<EventsParams> = {
  Events: { path: 'events', component: NotFoundScreen },
  Event: { path: 'events/:id', component: NotFoundScreen },
  ManageEvents: { path: 'manage/events', component: NotFoundScreen, access: 'staff' },
  EventEditor: { path: 'manage/events/edit', component: NotFoundScreen, access: 'staff' },
  DoorList: { path: 'manage/events/:eventId/door', component: NotFoundScreen, access: 'staff' },
};
