import { limits, type Endpoints } from '@partiu/contract';
import type { StaffContext } from '../../context';
import type { Row } from '../../db/database';
import { pageOfList } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { invitationMail } from './invitationMail';

// Nothing here reads the invited person's account, so no answer can tell whether there is one.

function maskEmail(email: string): string {
  const at = email.lastIndexOf('@');
  return `${email.slice(0, Math.min(2, at - 1))}•••${email.slice(at)}`;
}

const present = (host: Row<'staff'>) => ({ ...host, emailHint: maskEmail(host.email) });

const hostsOf = ({ db, venueId }: StaffContext) =>
  db.selectFrom('staff').selectAll().where('venueId', '=', venueId).orderBy('id').execute();

const callerEmail = ({ db, user }: StaffContext) =>
  db.selectFrom('users').select('authSubject').where('id', '=', user.id);

export const listStaff: Handler<Endpoints['listStaff']> = async (ctx, paging) =>
  pageOfList((await hostsOf(ctx)).map(present), paging);

export const inviteStaff: Handler<Endpoints['inviteStaff']> = async (ctx, { email, name }) => {
  const owner = await callerEmail(ctx).executeTakeFirstOrThrow();
  if (owner.authSubject === email) refuse('ALREADY_OWNER');

  const hosts = await hostsOf(ctx);
  const invitedBefore = hosts.find((host) => host.email === email);
  if (invitedBefore) return present(invitedBefore);
  if (hosts.length >= limits.staffPerVenue)
    refuse('LIMIT_REACHED', `A venue has at most ${limits.staffPerVenue} hosts.`);

  const host = await ctx.db
    .insertInto('staff')
    .values({ venueId: ctx.venueId, email, name, createdAt: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await invitationMail.queue(ctx, [{ id: host.id }]);
  return present(host);
};

export const removeStaff: Handler<Endpoints['removeStaff']> = async ({ db }, { id }) => {
  await db.deleteFrom('staff').where('id', '=', id).execute();
};

export const leaveStaff: Handler<Endpoints['leaveStaff']> = async (ctx) => {
  await ctx.db
    .deleteFrom('staff')
    .where('venueId', '=', ctx.venueId)
    .where('email', '=', callerEmail(ctx))
    .execute();
};
