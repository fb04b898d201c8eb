import { ReservationScreen } from '../../screens/reservations/ReservationScreen';
import { ReservationsScreen } from '../../screens/reservations/ReservationsScreen';
import { ReserveScreen } from '../../screens/reservations/ReserveScreen';
import type { RouteTable } from '../routeTable';

export type ReservationsParams = {
  Reservations: { when?: 'upcoming' | 'past' } | undefined;
  Reserve: { venueId: string; date?: string; slot?: string; partySize?: number };
  Reservation: { id: string };
};

export const reservationsRoutes: RouteTable<ReservationsParams> = {
  Reservations: { path: 'reservations', component: ReservationsScreen },
  Reserve: {
    path: 'venues/:venueId/reserve',
    component: ReserveScreen,
    parse: { partySize: Number },
  },
  Reservation: { path: 'reservations/:id', component: ReservationScreen, access: 'signedIn' },
};
