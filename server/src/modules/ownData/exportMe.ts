import type { Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { PublicContext } from '../../context';
import type { Handler } from '../../module';
import { photoUrl } from '../photos/photoUrl';
import { isVisible } from '../venues/access';

const venueName = sql`(select name from venues where venues.id = venue_id)`.as('venueName');
/** Unlike a visit or a table, a favourite gives no right to see a venue that was taken down. */
const visibleVenueName = (ctx: PublicContext) =>
  sql`(select name from venues where venues.id = venue_id and ${isVisible(ctx)})`.as('venueName');
const eventName = sql`(select name from events where events.id = event_id)`.as('eventName');
const challengeTitle = sql`(select title from challenges where challenges.id = challenge_id)`.as(
  'title',
);

/** One key for each table that knows the person. Secrets and other people's ids stay out. */
export const exportMe: Handler<Endpoints['exportMe']> = async (ctx) => {
  const { db } = ctx;
  const { id } = ctx.user;
  const isMine = sql<boolean>`user_id = ${id}`;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const venues = await db.selectFrom('venues').selectAll().where('managerId', '=', id).execute();
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'createdAt'])
    .where('uploaderId', '=', id)
    .execute();

  const queries = {
    addresses: db.selectFrom('addresses').selectAll().where(isMine),
    reservations: db.selectFrom('reservations').selectAll().select(venueName).where(isMine),
    waitlistEntries: db
      .selectFrom('waitlistEntries')
      .selectAll()
      .select([venueName, eventName])
      .where(isMine),
    rsvps: db.selectFrom('rsvps').selectAll().select(eventName).where(isMine),
    checkIns: db.selectFrom('checkIns').selectAll().select(venueName).where(isMine),
    challengeProgress: db
      .selectFrom('challengeProgress')
      .selectAll()
      .select(challengeTitle)
      .where(isMine),
    ledgerEntries: db.selectFrom('ledgerEntries').selectAll().select(venueName).where(isMine),
    redemptions: db.selectFrom('redemptions').selectAll().select(venueName).where(isMine),
    reviews: db.selectFrom('reviews').selectAll().select(venueName).where(isMine),
    favourites: db.selectFrom('favourites').selectAll().select(visibleVenueName(ctx)).where(isMine),
    notifications: db.selectFrom('notifications').selectAll().where(isMine),
    reports: db.selectFrom('reports').selectAll().where(isMine),
    blocks: db.selectFrom('blocks').select(['id', 'createdAt']).where(isMine),
    staff: db
      .selectFrom('staff')
      .selectAll()
      .select(venueName)
      .where('email', '=', user.authSubject),
    sessions: db.selectFrom('sessions').select('createdAt').where(isMine),
    signInCodes: db
      .selectFrom('signInCodes')
      .select(['createdAt', 'wrongTries'])
      .where('email', '=', user.authSubject),
    idempotencyKeys: db.selectFrom('idempotencyKeys').select('createdAt').where(isMine),
  };

  const data: Record<string, unknown> = {
    exportedAt: ctx.now,
    user,
    venues: venues.map(({ qrSecret, ...venue }) => venue),
    photos: photos.map((photo) => ({ ...photo, url: photoUrl(ctx, photo.id, 'full') })),
  };
  for (const [table, query] of Object.entries(queries)) {
    data[table] = (await sql`${query} order by 1`.execute(db)).rows;
  }
  return data;
};
