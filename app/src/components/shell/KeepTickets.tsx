import { useSignedIn } from '../../hooks/useMe';
import { useOpenCodes } from '../points/rewards/useOpenCodes';
import { usePlans } from '../reservations/usePlans';

function TicketSubscriptions() {
  usePlans('upcoming');
  useOpenCodes();
  return null;
}

/** Keeps tables, lists and codes on the phone for a door with no signal, even if their tabs were never opened. */
export const KeepTickets = () => (useSignedIn() ? <TicketSubscriptions /> : null);
