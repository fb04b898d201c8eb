import pMap from 'p-map';
import type { Cast, SeedStep } from './cast';
import { praise, remarks, replies, type Mood } from './data/opinions';
import { cycle, seededRandom } from './random';

const WRITES_AFTER_MS = 50 * 60_000;

/** The stars of a venue's reviews, in turn: a well-liked place, a loved one, and a middling one. */
const reputations = [
  [5, 4, 5, 5, 4, 5, 3, 5, 5, 4, 5, 2, 5, 5, 4],
  [5, 5, 4, 5, 5, 5, 5, 4],
  [4, 5, 4, 3, 5, 4, 5, 5],
  [4, 3, 5, 4, 1, 5, 4, 4, 5, 2],
];

const moodOf = (stars: number): Mood =>
  cycle(['upset', 'upset', 'lukewarm', 'pleased', 'delighted'] as const, stars - 1);

/** Gives a venue's reviews one by one, and never the same sentence twice. */
function opinionsOf({ name, category }: Cast['venues'][number], index: number) {
  const random = seededRandom(name);
  const said = new Set<string>();
  const fresh = (sentences: string[]) => {
    const left = sentences.filter((sentence) => !said.has(sentence));
    const sentence = left.length > 0 ? random.pick(left) : '';
    said.add(sentence);
    return sentence;
  };
  let turn = random.int(0, 9);

  return () => {
    const stars = cycle(cycle(reputations, index), turn++);
    const mood = moodOf(stars);
    const comment = [
      stars >= 4 && random.chance(0.75) && fresh(praise[category]),
      (stars < 4 || random.chance(0.7)) && fresh(remarks[mood]),
    ]
      .filter(Boolean)
      .join(' ');
    const reply = comment && random.chance(stars < 4 ? 0.6 : 0.2) ? fresh(replies[mood]) : '';
    return { stars, comment, reply };
  };
}

export const seedReviews: SeedStep = async ({ db, clock }, { venues, guest, regulars }) => {
  const now = clock.now().getTime();
  const visits = await db
    .selectFrom('checkIns')
    .select(['userId', 'venueId', (eb) => eb.fn.max('at').as('at')])
    .where('at', '<', new Date(now - WRITES_AFTER_MS))
    .groupBy(['userId', 'venueId'])
    // Newest first, so that the reviews left without words are the oldest.
    .orderBy('at', 'desc')
    .execute();

  const drafts = venues.flatMap((venue, index) => {
    // The guest has been to the first venue, and has still to rate it.
    const authors = index === 0 ? regulars : [...regulars, guest];
    const nextOpinion = opinionsOf(venue, index);
    return visits.flatMap(({ userId, venueId, at }) => {
      const author = venueId === venue.id && authors.find(({ user }) => user.id === userId);
      return author ? [{ venue, author, at, day: at.toDateString(), ...nextOpinion() }] : [];
    });
  });

  // There is one clock, so a day's reviews are written together.
  for (const day of new Set(drafts.map((draft) => draft.day))) {
    const thatDay = drafts.filter((draft) => draft.day === day);
    const lastVisit = Math.max(...thatDay.map(({ at }) => at.getTime()));
    clock.set(lastVisit + WRITES_AFTER_MS);
    await pMap(
      thatDay,
      async ({ venue, author, stars, comment, reply }) => {
        const { id } = await author.saveReview({ id: venue.id, stars, comment });
        if (reply) await venue.owner.replyToReview({ id, reply });
      },
      { concurrency: 8 },
    );
  }
};
