import type { Letter } from '../../mail/letter';
import { defineMail } from '../../mail/mailKind';

const footnotes = {
  'pt-BR': 'Você pode desligar estes e-mails no app, em Conta.',
  en: 'You can turn these e-mails off in the app, under Account.',
};

export const notificationMail = defineMail(
  'notification_mail',
  async (
    { db, now },
    { id, until, attachments }: { id: string; until: number } & Pick<Letter, 'attachments'>,
  ) => {
    if (now.getTime() > until) return undefined;
    const letter = await db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'userId')
      .select(['authSubject as to', 'language', 'title', 'body', 'link'])
      .where('notifications.id', '=', id)
      .where('mailEnabled', '=', true)
      .executeTakeFirst();
    return letter && { ...letter, attachments, footnote: footnotes[letter.language] };
  },
);
