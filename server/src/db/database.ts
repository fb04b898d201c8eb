import { Kysely, type PostgresPool, type Selectable } from 'kysely';
import { camelCaseResults, SnakeCaseDialect } from './names';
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

export const createDb = (pool: PostgresPool): Db =>
  new Kysely({
    dialect: new SnakeCaseDialect({ pool }),
    plugins: [camelCaseResults],
  });
