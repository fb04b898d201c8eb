import { sql } from 'kysely';
import type { UserContext } from '../../context';

/** SQL for an array of the venues where the caller has checked in. */
export const visitedVenueIds = ({ user }: UserContext) =>
  sql<string[]>`array(select distinct venue_id from check_ins where user_id = ${user.id})`;
