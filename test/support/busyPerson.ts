import sharp from 'sharp';
import { anEvent } from './events';
import { aPerson, aVenue, PAULISTA, visit } from './factories';
import { FRIDAY, SATURDAY } from './useServer';

let lastPhone = 1000;

/** Someone who has done one of everything, as a guest, a host and an owner, signing it all with their name. */
export async function aBusyPerson(server, name) {
  const [person, owner, other] = await Promise.all([
    aPerson(server, name),
    aPerson(server, 'Otávio Dono'),
    aPerson(server, 'Olívia Outra'),
  ]);
  const contact = { fullName: name, phone: `(11) 95555-${++lastPhone}` };

  async function useEverything(guest, manager, venue, signature = {}) {
    const id = venue.id;
    const event = await anEvent(manager, venue);
    await manager.createChallenge({
      id,
      title: 'Primeira vez',
      kind: 'checkins',
      target: 1,
      rewardPoints: 20,
    });
    const reward = await manager.createReward({ id, title: 'Chope', costPoints: 10, stock: 5 });
    const reservation = await guest.createReservation({
      venueId: id,
      date: SATURDAY,
      slot: '20:00',
      partySize: 2,
      note: signature.fullName,
      ...signature,
    });
    await guest.joinList({ id: event.id, ...signature });
    await visit(guest, { id, owner: manager });
    const redemption = await guest.redeemReward({ id: reward.id });
    const review = await guest.saveReview({ id, stars: 5, comment: signature.fullName });
    await guest.addFavourite({ id });
    return { venue, event, reward, reservation, redemption, review };
  }

  const asGuest = await useEverything(
    person,
    owner,
    await aVenue(owner, { slotCapacity: 1 }),
    contact,
  );
  const withKey = { headers: { 'idempotency-key': 'once' } };
  await owner.via(withKey).moveReservation({ id: asGuest.reservation.id, status: 'approved' });
  await owner.replyToReview({ id: asGuest.review.id, reply: `Valeu, ${name}!` });

  const table = { venueId: asGuest.venue.id, date: FRIDAY, slot: '21:00', partySize: 2 };
  const declined = await person.createReservation(table);
  await owner.moveReservation({ id: declined.id, status: 'declined', reason: `Desculpe, ${name}` });
  await other.createReservation(table);
  await person.via(withKey).joinWaitlist(table);

  const picture = await sharp({
    create: { width: 64, height: 48, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const photo = await person.uploadPhoto(picture);
  const asOwner = await useEverything(
    other,
    person,
    await aVenue(person, { photos: [photo.url], phone: contact.phone }),
  );
  await person.inviteStaff({
    id: asOwner.venue.id,
    email: owner.email,
    name: owner.user.displayName,
  });
  await other.inviteStaff({ id: (await aVenue(other)).id, email: person.email, name });

  await person.createAddress({
    label: `Casa de ${name}`,
    street: 'Avenida Paulista',
    city: 'São Paulo',
    state: 'SP',
    ...PAULISTA,
  });
  await person.createReport({
    target: 'review',
    targetId: asOwner.review.id,
    reason: 'spam',
    details: `Assinado: ${name}`,
  });
  await person.blockAuthor({ reviewId: asOwner.review.id });
  await other.blockAuthor({ reviewId: asGuest.review.id });
  await server.nobody.requestSignInCode({ email: person.email });
  return { person, owner, other, contact, photo, asGuest, asOwner };
}
