import type { Position } from '@partiu/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { roughlyNearest } from './nearest';

const BRASILIA = 'America/Sao_Paulo';

/** The zone that most of the nearest venues keep. */
export async function zoneAround(db: Db, origin: Position): Promise<string> {
  const { rows } = await sql<{ zone: string | null }>`
    select mode() within group (order by time_zone) as zone
    from (${roughlyNearest(origin, 9)}) as neighbours
  `.execute(db);
  return rows[0]?.zone ?? BRASILIA;
}
