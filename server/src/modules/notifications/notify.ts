import type { Language, Notification } from '@partiu/contract';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../context';
import type { Letter } from '../../mail/letter';
import { notificationMail } from './notificationMail';

/** It never names a guest: what others were told must not outlive that guest's account. */
export type Wording = Record<Language, { title: string; body: string }>;

interface News extends Pick<Notification, 'kind' | 'refId' | 'link'> {
  /** User ids, or a query for them. */
  to: string[] | Expression<{ userId: string | null }>;
  topic: string;
  wording: Wording;
  /** Also sends it by e-mail, unless that takes until after `until`. */
  mail?: { until: Date } & Pick<Letter, 'attachments'>;
}

/** Tells people something, each in their own language, in the caller's transaction. */
export async function notify(
  ctx: Context,
  { to, kind, topic, refId, link, wording, mail }: News,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    insert into notifications (user_id, kind, topic, ref_id, link, title, body, created_at)
    select users.id, ${kind}, ${topic}, ${refId}, ${link}, words.title, words.body, ${ctx.now}
    from users, jsonb_to_record(${JSON.stringify(wording)}::jsonb -> users.language) as words (title text, body text)
    where users.id = any(${Array.isArray(to) ? to : sql`array${to}`})
    returning id
  `.execute(ctx.db);
  if (!mail) return;
  await notificationMail.queue(
    ctx,
    rows.map(({ id }) => ({ id, until: mail.until.getTime(), attachments: mail.attachments })),
  );
}
