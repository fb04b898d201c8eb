import { anEmail, PAULISTA, qrOf } from '../../support/factories';
import { earn } from '../../support/points';
import { SATURDAY } from '../../support/useServer';
import { HOME, picture } from './scene';
import { mailedCode } from './wire';

const just =
  (input = {}) =>
  () =>
    input;
const atVenue =
  (input = {}) =>
  ({ id }) => ({ id, ...input });
/** Aimed at a new record of the scene. Those that belong to a person are its guest's. */
const onNew =
  (record: string, input = {}) =>
  async (scene) => ({ id: (await scene[record]()).id, ...input });

const party = {
  name: 'Forró',
  startsAt: '2027-03-07T01:00:00Z',
  lineup: ['Trio'],
  priceTiers: [{ label: 'Pista', priceCents: 2000 }],
};
const { label, ...door } = HOME;
const bar = {
  name: label,
  category: 'bar',
  ...door,
  slots: ['20:00'],
  slotCapacity: 2,
  maxParty: 4,
};

/**
 * A call that succeeds, for every endpoint: `(scene, caller) => args`. They are filed by who may
 * make them, so that opening a route wider takes a change here as well as in the contract.
 */
export const samplesByAccess = {
  anyone: {
    requestSignInCode: () => ({ email: anEmail() }),
    async signIn({ server }) {
      const email = anEmail();
      await server.nobody.requestSignInCode({ email });
      return { email, code: await mailedCode(server, email) };
    },
    lookUpCep: just({ cep: '01310-100' }),
    geocode: just({ street: HOME.street, city: HOME.city }),
    suggestCities: just({ q: 'são' }),
    searchVenues: just({ ...PAULISTA, limit: 100 }),
    searchEvents: just({ ...PAULISTA, limit: 100 }),
    getVenue: atVenue(),
    getMenu: atVenue(),
    getUsualCrowd: atVenue(),
    listSlots: atVenue(),
    listReviews: atVenue(),
    listVenueChallenges: atVenue(),
    listVenueEvents: atVenue(),
    listVenueRewards: atVenue(),
    getEvent: onNew('event'),
  },
  signedIn: {
    getMe: just(),
    updateMe: just({ displayName: 'Novo Nome' }),
    exportMe: just(),
    listAddresses: just(),
    listBlocks: just(),
    listChallenges: just({ ...PAULISTA, limit: 100 }),
    listFavourites: just(),
    listLedger: just(),
    listMyEvents: just(),
    listNotifications: just(),
    listRedemptions: just(),
    listReservations: just(),
    listWaitlist: just(),
    searchRewards: just({ ...PAULISTA, limit: 100 }),
    createAddress: just(HOME),
    createVenue: just(bar),
    uploadPhoto: () => picture,
    addFavourite: atVenue(),
    removeFavourite: atVenue(),
    createReservation: ({ id, table }) => ({ venueId: id, ...table() }),
    joinWaitlist: async ({ fullEvent }) => ({ eventId: (await fullEvent()).id }),
    joinList: onNew('event'),
    leaveList: onNew('joinedEvent'),
    checkIn: async ({ placeFor }, caller) => ({ payload: await qrOf(await placeFor(caller)) }),
    async redeemReward({ server, reward }, caller) {
      await earn(server, 20, caller);
      return { id: (await reward()).id };
    },
    saveReview: async ({ visited }, caller) => ({ id: await visited(caller), stars: 5 }),
    deleteReview: async ({ review }, caller) => ({ id: (await review(caller)).venueId }),
    createReport: ({ id }) => ({ target: 'venue', targetId: id, reason: 'spam' }),
    blockAuthor: async ({ strangersReview }) => ({ reviewId: (await strangersReview()).id }),
    signOut: just(),
    signOutEverywhere: just(),
    deleteMe: just(),
  },
  holder: {
    updateAddress: onNew('address', { label: 'Trabalho' }),
    deleteAddress: onNew('address'),
    getReservation: onNew('request'),
    moveReservation: onNew('request', { status: 'cancelled' }),
    leaveWaitlist: onNew('wait'),
    getRedemption: onNew('redemption'),
    markNotificationsRead: onNew('notification'),
    unblockAuthor: onNew('block'),
  },
  staff: {
    updateVenue: atVenue({ crowd: 'high' }),
    getTonight: atVenue(),
    getVenueQr: atVenue(),
    getEventQr: onNew('event'),
    getDoorList: onNew('joinedEvent'),
    setDoorArrival: onNew('rsvp', { arrived: true }),
    listBookings: atVenue(),
    getDayBook: atVenue({ date: SATURDAY }),
    createBooking: atVenue({
      date: SATURDAY,
      slot: '20:00',
      partySize: 2,
      source: 'phone',
      fullName: 'Célia',
    }),
    setAttendance: onNew('booking', { attendance: 'arrived' }),
    callOffBooking: onNew('booking', { reason: 'Faltou luz' }),
    setSlotsClosed: atVenue({ date: SATURDAY, closed: true }),
    confirmRedemption: async ({ id, redemption }) => ({ id, code: (await redemption()).code }),
    leaveStaff: atVenue(),
  },
  owner: {
    countHeldPlaces: atVenue(),
    listWeekFigures: atVenue(),
    listStaff: atVenue(),
    inviteStaff: ({ id }) => ({ id, email: anEmail() }),
    removeStaff: async ({ id, owner }) => ({
      id: (await owner.inviteStaff({ id, email: anEmail() })).id,
    }),
    createMenuSection: atVenue({ name: 'Petiscos' }),
    updateMenuSection: onNew('section', { name: 'Bebidas' }),
    deleteMenuSection: onNew('section'),
    createMenuItem: onNew('section', { name: 'Pastel', priceCents: 1200 }),
    updateMenuItem: onNew('item', { soldOut: true }),
    deleteMenuItem: onNew('item'),
    createEvent: atVenue(party),
    updateEvent: onNew('joinedEvent', { name: 'Baile' }),
    cancelEvent: onNew('joinedEvent'),
    duplicateEvent: onNew('event'),
    createChallenge: atVenue({ title: 'Freguês', kind: 'checkins', target: 5, rewardPoints: 50 }),
    endChallenge: onNew('challenge'),
    createReward: atVenue({ title: 'Chope', costPoints: 50 }),
    updateReward: onNew('reward', { active: false }),
    replyToReview: onNew('strangersReview', { reply: 'Valeu!' }),
  },
};

export const samples = Object.assign({}, ...Object.values(samplesByAccess));

/** After one of these, its caller can make no other call. */
export const endsSession = (name: string) =>
  ['signOut', 'signOutEverywhere', 'deleteMe'].includes(name);

/** Someone who may call an endpoint. */
export const insider = ({ owner, guest }, { access }) =>
  access === 'staff' || access === 'owner' ? owner : guest;
