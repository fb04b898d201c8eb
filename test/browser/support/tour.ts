import { anEvent } from '../../support/events';
import { PAULISTA, visit } from '../../support/factories';
import { aChallenge, aReward, earn } from '../../support/points';
import { aHouse } from '../../support/reservations';
import type { TestServer } from '../../support/testServer';

/** A guest and an owner who have used everything, with words that only the server can put on each screen. */
export async function aTour(server: TestServer) {
  server.clock.set('2027-03-05T12:00-03:00');
  const { guest, owner, venue } = await aHouse(server);
  const { id } = venue;
  const place = { ...venue, owner };
  const street = { street: 'Rua Augusta', city: 'São Paulo', state: 'SP' };
  await guest.createAddress({ label: 'Casa', ...street, ...PAULISTA });
  const section = await owner.createMenuSection({ id, name: 'Petiscos' });
  await owner.createMenuItem({ id: section.id, name: 'Coxinha', priceCents: 1200 });
  await owner.updateVenue({ id, crowd: 'high' });
  await owner.inviteStaff({ id, email: 'helena@partiu.test', name: 'Helena' });
  const event = await anEvent(owner, venue);
  await guest.joinList({ id: event.id, fullName: 'Ana Maria' });
  await earn(server, 110, guest);
  await visit(guest, place);
  await aChallenge(place, { title: 'Freguesia', target: 5 });
  const code = await guest.redeemReward({ id: (await aReward(place)).id });
  await guest.saveReview({ id, stars: 5, comment: 'Voltarei' });
  await guest.addFavourite({ id });
  const table = await guest.createReservation({
    venueId: id,
    date: '2027-03-05',
    slot: '20:00',
    partySize: 2,
    fullName: 'Ana Maria',
  });

  return {
    guest: {
      as: guest,
      screens: {
        '': venue.name,
        [`venues/${id}`]: 'Coxinha',
        [`venues/${id}/reserve`]: 'You already have a reservation here',
        events: event.name,
        [`events/${event.id}`]: 'DJ Lua',
        reservations: event.name,
        [`reservations/${table.id}`]: venue.name,
        rewards: code.code,
        challenges: 'Freguesia',
        points: venue.name,
        [`redemptions/${code.id}`]: code.code,
        favourites: venue.name,
        addresses: street.street,
      },
    },
    venue: {
      as: owner,
      screens: {
        manage: event.name,
        'manage/requests': 'Ana Maria',
        'manage/day-book': 'Ana Maria',
        'manage/venue': 'Bela Vista',
        'manage/menu': 'Coxinha',
        'manage/staff': 'Helena',
        'manage/events': event.name,
        [`manage/events/${event.id}/door`]: 'Ana Maria',
        'manage/challenges': 'Freguesia',
        'manage/rewards': code.title,
        'manage/reviews': 'Voltarei',
        notifications: '20:00',
      },
    },
  };
}
