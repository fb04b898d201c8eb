/** Sizes and counts. Text lengths are in code points, so an emoji counts as one. */
export const limits = {
  pageSize: 20,
  maxPageSize: 100,
  bodyBytes: 64 * 1024,
  bodyDepth: 8,

  name: 80,
  addressLine: 200,
  description: 300,
  note: 200,
  comment: 500,
  search: 80,

  signInCodeLength: 6,
  addressesPerAccount: 20,
  waitlistEntriesPerAccount: 20,

  photoBytes: 25 * 1024 * 1024,
  photoPixels: 64_000_000,
  photoSide: 20_000,
  /** Unpacked size of a picture that cannot be read piece by piece. */
  progressivePhotoBytes: 80_000_000,
  photosPerVenue: 10,
  slotsPerVenue: 96,
  spansPerDay: 4,
  closedDates: 120,
  slotCapacity: 100_000,
  partySize: 100,
  staffPerVenue: 50,
  menuSections: 50,
  menuItems: 1000,
  priceCents: 10_000_000,

  lineup: 30,
  priceTiers: 10,
  eventCapacity: 100_000,

  openChallengesPerVenue: 5,
  challengeTarget: 100,
  challengePointsPerCheckIn: 100,
  challengePoints: 500,
  rewardsPerVenue: 100,
  rewardCost: 1_000_000,
  rewardStock: 1_000_000,
  redemptionCodeLength: 6,
} as const;
