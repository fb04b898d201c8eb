import { expect } from 'vitest';
import { PAULISTA } from '../../../support/factories';
import { outcome } from '../../../support/outcomes';
import { SATURDAY } from '../../../support/useServer';

const id = '00000000-0000-7000-8000-000000000011';

const expectItems = async (page, items) => expect((await page).items).toMatchObject(items);

/** For each fixture, how today's API must show and use what it stored. */
export const readings = {
  async '001_accounts'({ guest }) {
    expect(await guest.getMe()).toMatchObject({ displayName: 'Ana Conceição 🎉' });
    await expectItems(guest.listAddresses(), [{ label: 'Casa', ...PAULISTA }]);
  },

  async '002_venues'({ guest, owner }) {
    await expectItems(guest.searchVenues(PAULISTA), [{ id, name: 'Bar do Zé' }]);
    await expectItems(guest.getMenu({ id }), [{ name: 'Petiscos', items: [{ priceCents: 1890 }] }]);
    await expectItems(owner.listStaff({ id }), [{ name: 'Bia' }]);
    await expectItems(guest.listNotifications(), [{ title: 'Abriu uma mesa' }]);
    const table = { date: SATURDAY, slot: '00:30', partySize: 2, fullName: 'Dona Célia' };
    expect(await outcome(owner.createBooking({ id, source: 'phone', ...table }))).toBe('ok');
  },

  async '003_discover'({ guest }) {
    expect(await guest.getVenue({ id })).toMatchObject({ favourite: true });
  },

  async '004_events'({ guest }) {
    await expectItems(guest.listMyEvents(), [
      { localStartsAt: '2027-03-06T22:00', confirmedCount: 1, going: true },
    ]);
  },

  async '005_reservations'({ guest }) {
    await expectItems(guest.listReservations(), [
      { slot: '00:30', status: 'cancelled' },
      { slot: '20:00', status: 'approved', note: 'Perto da janela' },
    ]);
    const { items } = await guest.listSlots({ id, date: SATURDAY });
    expect(items[0]).toMatchObject({ slot: '20:00', reason: 'full' });
  },

  async '006_points'({ guest, owner }) {
    await expectItems(guest.listLedger(), [{ points: -25 }, { points: 20 }, { points: 10 }]);
    await expectItems(guest.listVenueChallenges({ id }), [{ completedAt: expect.any(String) }]);
    expect(await owner.confirmRedemption({ id, code: 'ACE347' })).toMatchObject({ title: 'Chope' });
  },

  async '007_reviews'({ guest, owner }) {
    expect(await guest.listReviews({ id })).toMatchObject({
      ratingAvg: 4,
      items: [{ comment: 'Chope gelado 🍺', reply: 'Volte sempre!' }],
    });
    await expectItems(owner.listReviews({ id }), []);
  },

  async '008_postcodes'({ guest }) {
    expect(await guest.lookUpCep({ cep: '01999-001' })).toMatchObject({
      street: 'Rua Inventada',
      lat: -23.56,
    });
  },

  async '009_listing_cards'({ guest }) {
    const card = {
      district: 'Consolação',
      crowdUpdatedAt: '2027-03-05T20:30:00.125Z',
      ratingAvg: 4,
    };
    await expectItems(guest.searchVenues(PAULISTA), [card]);
    await expectItems(guest.listFavourites(), [card]);
  },

  async '010_refusals'({ owner }) {
    const table = { id, source: 'phone', slot: '20:00', partySize: 2, fullName: 'Seu Nilo' };
    const bookInClosedSlot = () => outcome(owner.createBooking({ ...table, date: '2027-03-13' }));
    expect([await bookInClosedSlot(), await bookInClosedSlot()]).toEqual(['ok', 'SLOT_FULL']);
  },

  async '011_guards_at_commit'({ guest }) {
    const keyed = guest.via({
      headers: { authorization: 'Bearer guest-token', 'idempotency-key': 'forro' },
    });
    const join = () => keyed.joinList({ id: '00000000-0000-7000-8000-000000000029' });
    const first = await join();
    expect(first).toMatchObject({ capacity: 30, confirmedCount: 1, going: true });
    expect(await join()).toEqual(first);
  },
};
