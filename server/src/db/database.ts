import { Kysely, PostgresAdapter, PostgresIntrospector, type Selectable } from 'kysely';
import type pg from 'pg';
import { pipeliningDriver } from './driver';
import { SnakeCaseCompiler } from './names';
import type { AccountTables } from './tables/accounts';
import type { DiscoverTables } from './tables/discover';
import type { EventTables } from './tables/events';
import type { PointTables } from './tables/points';
import type { PostcodeTables } from './tables/postcodes';
import type { ReservationTables } from './tables/reservations';
import type { ReviewTables } from './tables/reviews';
import type { VenueTables } from './tables/venues';

export interface Tables
  extends
    AccountTables,
    DiscoverTables,
    EventTables,
    PointTables,
    PostcodeTables,
    ReservationTables,
    ReviewTables,
    VenueTables {}

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export const createDb = (pool: pg.Pool): Db =>
  new Kysely({
    dialect: {
      createDriver: () => pipeliningDriver(pool),
      createQueryCompiler: () => new SnakeCaseCompiler(),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
