import type { Endpoints } from '@partiu/contract';
import { pageByTime } from '../../db/paging';
import type { Handler } from '../../module';

export const listLedger: Handler<Endpoints['listLedger']> = ({ db, user }, paging) =>
  pageByTime(
    db
      .selectFrom('ledgerEntries')
      .leftJoin('venues', 'venues.id', 'ledgerEntries.venueId')
      .selectAll('ledgerEntries')
      .select('venues.name as venueName')
      .where('userId', '=', user.id),
    ['ledgerEntries.createdAt', 'ledgerEntries.id', 'desc'],
    paging,
  );
