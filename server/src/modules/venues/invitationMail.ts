import { links } from '@partiu/contract';
import { defineMail } from '../../mail/mailKind';

const wording = (venue: string) => ({
  'pt-BR': {
    title: `Você entrou para a equipe de ${venue}`,
    body: 'Entre no Partiu com este e-mail para responder pedidos de mesa, cuidar da lista da portaria, informar o movimento e mostrar o QR de check-in.',
    footnote: 'Não conhece esse lugar? É só ignorar: ninguém de lá vê seus dados.',
  },
  en: {
    title: `You are now on the staff of ${venue}`,
    body: 'Sign in to Partiu with this address to answer table requests, run the door list, set the crowd level and show the check-in QR.',
    footnote: 'Never heard of this venue? Just ignore this: nobody there sees your data.',
  },
});

export const invitationMail = defineMail(
  'staff_invitation',
  async ({ db }, { id }: { id: string }) => {
    const invitation = await db
      .selectFrom('staff')
      .innerJoin('venues', 'venues.id', 'venueId')
      .innerJoin('users as owner', 'owner.id', 'managerId')
      .leftJoin('users as invited', 'invited.authSubject', 'email')
      .select((eb) => [
        'email',
        'venueId',
        'venues.name',
        eb.fn.coalesce('invited.language', 'owner.language').as('language'),
      ])
      .where('staff.id', '=', id)
      .executeTakeFirst();
    if (!invitation) return undefined;
    const { email, venueId, name, language } = invitation;
    return { to: email, language, link: links.myVenue(venueId), ...wording(name)[language] };
  },
);
