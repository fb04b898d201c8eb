import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { boxAround, chordOf, spotOf, type Circle } from './flatMap';

const BRASILIA = 'America/Sao_Paulo';

export interface Zones {
  /** The one that most of the nearest venues keep. */
  zone: string;
  /** Some venue inside the radius keeps another. */
  mixed: boolean;
}

export async function zoneAround(db: Db, circle: Circle): Promise<Zones> {
  const { rows } = await sql<Zones>`
    select zone, exists (
      select from listings where spot <@ ${boxAround(circle, chordOf(circle.radius))} and time_zone <> zone
    ) as mixed
    from (
      select coalesce(mode() within group (order by time_zone), ${BRASILIA}) as zone
      from (select time_zone from listings order by spot <-> ${spotOf(circle)} limit 9) as neighbours
    ) as usual
  `.execute(db);
  return rows[0]!;
}
