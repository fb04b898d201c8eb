import type { notificationEndpoints } from '@partiu/contract';
import { pageByTime } from '../../db/paging';
import { defineModule } from '../../module';
import { notificationMail } from './notificationMail';

export const notifications = defineModule<typeof notificationEndpoints>(
  {
    listNotifications: ({ db, user }, paging) =>
      pageByTime(
        db.selectFrom('notifications').selectAll().where('userId', '=', user.id),
        ['createdAt', 'id', 'desc'],
        paging,
      ),

    async markNotificationsRead({ db, user }, { id }) {
      const { createdAt } = await db
        .selectFrom('notifications')
        .select('createdAt')
        .where('id', '=', id)
        .where('userId', '=', user.id)
        .executeTakeFirstOrThrow();
      await db
        .updateTable('notifications')
        .set({ read: true })
        .where('userId', '=', user.id)
        .where((eb) => eb.not(eb.ref('read')))
        .where((eb) => eb(eb.refTuple('createdAt', 'id'), '<=', eb.tuple(createdAt, id)))
        .execute();
    },
  },
  { mails: [notificationMail] },
);
