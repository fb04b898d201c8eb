import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type ReservationsParams = {
  Reservations: undefined;
  Reserve: { venueId: string; date?: string; slot?: string; partySize?: number };
  Reservation: { id: string };
};

export const reservationsRoutes: RouteTable<ReservationsParams> = {
  Reservations: { path: 'reservations', component: NotFoundScreen },
  Reserve: {
    path: 'venues/:venueId/reserve',
    component: NotFoundScreen,
    parse: { partySize: Number },
  },
  Reservation: { path: 'reservations/:id', component: NotFoundScreen, access: 'signedIn' },
};
