import { endpoints } from '@partiu/contract';
import { expect, test } from 'vitest';
import { aPlace, people } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { useServer } from '../../support/useServer';
import { bare, fieldsOf, isPhotoUrl } from './inputs';
import { samples } from './samples';
import { aScene, picture } from './scene';

const server = useServer();

/** The owner's sample call, with something of someone else's put into it. */
const borrowing = (code, borrow) => async (scene, name) => {
  const args = { ...(await samples[name](scene, scene.owner)), ...(await borrow(scene)) };
  expect(await outcome(scene.owner[name](args))).toBe(code);
};

const othersPhoto = (place) =>
  borrowing('INVALID_INPUT', async ({ guest }) => place((await guest.uploadPhoto(picture)).url));

/** Calls that work while the venue is published, and find nothing once it is not. */
const behindUnpublished =
  (...aims) =>
  async (scene, name) => {
    const [early, late] = await people(server, 2);
    const calls = await Promise.all(aims.map((aim) => aim(scene)));
    for (const args of calls) expect(await outcome(early[name](args))).toBe('ok');
    await scene.owner.updateVenue({ id: scene.id, published: false });
    for (const args of calls) expect(await outcome(late[name](args))).toBe('NOT_FOUND');
  };

const report = (target, { id }) => ({ target, targetId: id, reason: 'spam' });

const checks = {
  'updateMe activeAddressId': borrowing('NOT_FOUND', async ({ address }) => ({
    activeAddressId: (await address()).id,
  })),
  'updateMenuItem sectionId': borrowing('NOT_FOUND', async () => ({
    sectionId: (await (await aScene(server)).section()).id,
  })),
  'createVenue photos': othersPhoto((url) => ({ photos: [url] })),
  'updateVenue photos': othersPhoto((url) => ({ photos: [url] })),
  'createMenuItem photo': othersPhoto((photo) => ({ photo })),
  'updateMenuItem photo': othersPhoto((photo) => ({ photo })),
  'createEvent poster': othersPhoto((poster) => ({ poster })),
  'updateEvent poster': othersPhoto((poster) => ({ poster })),
  'createReservation venueId': behindUnpublished(samples.createReservation),
  'joinWaitlist eventId': behindUnpublished(samples.joinWaitlist),
  'joinWaitlist venueId': behindUnpublished(async ({ id, owner, table }) => {
    const wish = table();
    await owner.setSlotsClosed({ id, date: wish.date, closed: true });
    return { venueId: id, ...wish };
  }),
  'blockAuthor reviewId': behindUnpublished(samples.blockAuthor),
  'createReport targetId': behindUnpublished(
    (scene) => report('venue', scene),
    async ({ event }) => report('event', await event()),
    async ({ review }) => report('review', await review()),
  ),
};

test('every field that names a record has a check', () => {
  const naming = Object.keys(endpoints).flatMap((name) =>
    fieldsOf(name)
      .filter(([key, schema]) => bare(schema).format === 'uuid' || isPhotoUrl(key))
      .map(([key]) => `${name} ${key}`),
  );
  expect(Object.keys(checks).sort()).toEqual(naming.sort());
});

test.each(Object.entries(checks))(
  "%s reaches nothing beyond the caller's rights",
  async (field, check) => {
    await check(await aScene(server), field.split(' ')[0]);
  },
);

test("a body cannot name another record than its path, or set what is the server's to set", async () => {
  const { id, owner, guest, table } = await aScene(server);
  const otherPlace = await aPlace(server);
  const response = await fetch(`${server.url}/venues/${id}`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      id: otherPlace.id,
      name: 'Tomado',
      managerId: guest.user.id,
      ratingAvg: 5,
    }),
  });
  expect(await response.json()).toMatchObject({
    id,
    name: 'Tomado',
    managerId: owner.user.id,
    ratingAvg: 0,
  });
  expect(await guest.getVenue({ id: otherPlace.id })).toMatchObject({ name: 'Bar do Zé' });

  expect(
    await guest.updateMe({ id: owner.user.id, points: 999, authSubject: owner.email }),
  ).toMatchObject({
    id: guest.user.id,
    points: 0,
    authSubject: guest.email,
  });
  expect(
    await guest.createReservation({
      venueId: id,
      ...table(),
      status: 'approved',
      userId: owner.user.id,
    }),
  ).toMatchObject({
    status: 'pending',
    userId: guest.user.id,
  });
});
