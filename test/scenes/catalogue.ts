/**
 * A button to press, named by the key of its label or by a pattern, or one of the town's doors to
 * scan until the sentence with that key shows.
 */
export type Step = string | RegExp | { scan: string; until: string };

/** A scene is a link, then its steps. `:name` in a link is one of the town's ids. */
type Scene = string | [link: string, ...steps: Step[]];

export interface Phone {
  /** One of the town's people. Without one, the phone is signed out. */
  heldBy?: string;
  network?: 'stalled' | 'failing' | 'lost';
  permissions?: string[];
  /** Keeps each celebration on screen until the next one replaces it. */
  lingers?: boolean;
  scenes: Record<string, Scene>;
}

const guest: Phone['scenes'] = {
  discover: '',
  filters: ['', 'discover.filters.title'],
  origin: ['', 'addresses.origin.near'],
  venue: 'venues/:boteco',
  'venue reviews': ['venues/:boteco', 'discover.venue.reviews'],
  'venue rewards': ['venues/:boteco', 'discover.venue.rewards'],
  'long name': 'venues/:longName',
  route: ['venues/:longName', 'discover.route.action'],
  reserve: 'venues/:boteco/reserve?slot=21:30&partySize=4&date=2027-03-06',
  'table held': 'venues/:tableVenue/reserve?date=:tableDate&slot=21:30',
  'reserve long name': 'venues/:longName/reserve',
  'full slots': ['venues/:packed/reserve?date=2027-03-06', 'reservations.waitlist.join'],
  tickets: 'reservations',
  'past tickets': 'reservations?when=past',
  ticket: 'reservations/:table',
  cancel: ['reservations/:table', 'reservations.cancel.action'],
  events: 'events',
  event: 'events/:samba',
  report: ['events/:samba', 'events.page.report'],
  'camera denied': 'check-in',
  rewards: 'rewards',
  redeem: ['rewards', 'points.reward.redeem'],
  challenges: 'challenges',
  points: 'points',
  codes: 'redemptions',
  code: 'redemptions/:code',
  review: 'venues/:boteco/review',
  favourites: 'favourites',
  notifications: 'notifications',
  account: 'account',
  profile: 'account/profile',
  language: ['account', 'account.language.title'],
  'delete account': ['account', 'account.deletion.action'],
  addresses: 'addresses',
  'new address': 'addresses/edit',
  'form errors': ['addresses/edit', 'addresses.form.save'],
  'new venue': 'new-venue',
};

const owner: Phone['scenes'] = {
  tonight: 'manage',
  requests: 'manage/requests',
  decline: ['manage/requests', 'floor.requests.decline'],
  qr: 'manage/qr',
  'day book': 'manage/day-book',
  booking: ['manage/day-book', /, \d+ \w+, \d\d:\d\d$/],
  'new booking': 'manage/new-booking',
  'my venue': 'manage/venue',
  switcher: ['manage/venue', 'venues.switcher.action'],
  profile: 'manage/profile',
  photos: 'manage/photos',
  address: 'manage/address',
  hours: 'manage/hours',
  'hours of a day': ['manage/hours', 'common.weekdays.fri'],
  tables: 'manage/tables',
  'closed dates': 'manage/closed-dates',
  menu: 'manage/menu',
  'menu section': 'manage/menu/section',
  'menu item': 'manage/menu/item?id=:dish',
  staff: 'manage/staff',
  events: 'manage/events',
  'event editor': 'manage/events/edit?id=:samba',
  'door list': 'manage/events/:samba/door',
  'event qr': 'manage/events/:samba/qr',
  challenges: 'manage/challenges',
  'new challenge': 'manage/challenges/new',
  rewards: 'manage/rewards',
  'reward editor': 'manage/rewards/edit',
  'confirm code': 'manage/confirm-code',
  reviews: 'manage/reviews',
  reply: 'manage/reviews/:review',
};

const guestLists = {
  discover: '',
  events: 'events',
  tickets: 'reservations',
  rewards: 'rewards',
};

export const catalogue: Record<string, Phone> = {
  guest: { heldBy: 'guest', scenes: guest },
  owner: { heldBy: 'owner', scenes: owner },
  host: { heldBy: 'host', scenes: { 'my venue': 'manage/venue', 'owner only': 'manage/rewards' } },
  // These scenes save things, so they have a guest of their own.
  'night out': {
    heldBy: 'reveller',
    permissions: ['camera'],
    lingers: true,
    scenes: {
      'stale crowd': 'favourites',
      'repeated scan': ['check-in', { scan: 'longName', until: 'errors.codes.ALREADY_CHECKED_IN' }],
      'checked in': ['check-in', { scan: 'boteco', until: 'points.scanner.done' }],
      'on the list': ['events/:samba', 'events.list.confirm'],
      'table asked for': [guest.reserve as string, /·.*21:30$/],
    },
  },
  'long name': {
    heldBy: 'longNameOwner',
    scenes: { tonight: 'manage', qr: 'manage/qr', 'my venue': 'manage/venue' },
  },
  'new venue': {
    heldBy: 'newOwner',
    scenes: {
      tonight: 'manage',
      requests: 'manage/requests',
      'day book': 'manage/day-book',
      'my venue': 'manage/venue',
      menu: 'manage/menu',
      events: 'manage/events',
    },
  },
  opening: {
    heldBy: 'opener',
    lingers: true,
    scenes: {
      door: ['manage/venue', 'venues.publish.action'],
      published: ['manage/venue', 'venues.publish.action', 'venues.publish.anyway'],
    },
  },
  'signed out': {
    scenes: {
      welcome: 'welcome',
      'e-mail': 'sign-in',
      code: 'sign-in/:email/code',
      tickets: 'reservations',
      account: 'account',
      event: 'events/:samba',
      'unknown link': 'nowhere',
      'venue gone': 'venues/:gone',
      // Last, since its toast would linger over the next scene.
      'location denied': ['', 'addresses.origin.useDevice'],
    },
  },
  empty: {
    heldBy: 'newcomer',
    scenes: {
      name: 'sign-in/name',
      ...guestLists,
      notifications: 'notifications',
      blocked: 'account/blocked',
    },
  },
  loading: {
    heldBy: 'guest',
    network: 'stalled',
    scenes: { ...guestLists, venue: guest.venue, event: guest.event },
  },
  error: { heldBy: 'guest', network: 'failing', scenes: { discover: '', venue: guest.venue } },
  offline: {
    heldBy: 'guest',
    network: 'lost',
    scenes: { tickets: 'reservations', 'nothing kept': 'points' },
  },
};
