/** Paths inside the app. A notification stores one; `partiu://` in front makes it a deep link. */
export const links = {
  venue: (id: string) => `venues/${id}`,
  event: (id: string) => `events/${id}`,
  reservation: (id: string) => `reservations/${id}`,
  redemption: (id: string) => `redemptions/${id}`,
  rewards: () => 'rewards',
  pointsHistory: () => 'points',
  reserve: (table: { venueId: string; date: string; slot: string; partySize: number }) =>
    `venues/${table.venueId}/reserve?date=${table.date}&slot=${encodeURIComponent(table.slot)}&partySize=${table.partySize}`,
  myVenue: (venueId: string) => `manage/venue?venueId=${venueId}`,
  requests: (venueId: string) => `manage/requests?venueId=${venueId}`,
  dayBook: (venueId: string, date: string) => `manage/day-book?venueId=${venueId}&date=${date}`,
};

/** `card` is for lists, `thumb` for a dish beside its name. */
export const photoSizes = ['full', 'card', 'thumb'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export const photoPath = (id: string, size: PhotoSize) => `/photos/${id}/${size}.webp`;

export const photoIdOf = (url: string) =>
  /\/photos\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/\w+\.webp$/.exec(url)?.[1];
