import { limits } from '@partiu/contract';
import { expect, test } from 'vitest';
import { anEmail, aPerson, aVenue } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { deliveredTo, useServer } from '../../support/useServer';

const server = useServer();

async function venueWithHost(changes?) {
  const [owner, host] = [await aPerson(server), await aPerson(server, 'Bia', 'en')];
  const { id } = await aVenue(owner, changes);
  const member = await owner.inviteStaff({ id, email: host.email });
  return { owner, host, id, member };
}

test('an invitation is mailed once, in the language of whoever gets it', async () => {
  const { owner, host, id, member } = await venueWithHost({ name: '<b>Bar</b>' });
  expect(await owner.inviteStaff({ id, email: ` ${host.email.toUpperCase()} ` })).toEqual(member);

  const mail = await deliveredTo(server, host.email);
  expect(mail.map(({ subject }) => subject)).toEqual(['You are now on the staff of <b>Bar</b>']);
  expect(mail[0].html).not.toContain('<b>Bar');
});

test('an invitation works before its account exists, and the list never shows the difference', async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  await owner.inviteStaff({ id, email: 'carla@partiu.test', name: 'Carla da porta' });
  const before = await owner.listStaff({ id });
  expect(before.items).toMatchObject([{ name: 'Carla da porta', emailHint: 'ca•••@partiu.test' }]);

  const carla = await server.signIn('carla@partiu.test', 'Carla Lima');
  expect((await carla.getMe()).venues).toMatchObject([{ id, role: 'host' }]);
  expect(await owner.listStaff({ id })).toEqual(before);
});

test('a host sets the crowd and edits nothing else', async () => {
  const { host, id } = await venueWithHost();
  await host.updateVenue({ id, crowd: 'high' });
  const attempts = [
    host.updateVenue({ id, crowd: 'low', name: 'Meu' }),
    host.updateVenue({ id, published: false }),
    host.updateVenue({ id, phone: null }),
    host.createMenuSection({ id, name: 'Meu' }),
    host.inviteStaff({ id, email: anEmail() }),
    host.listStaff({ id }),
  ];
  expect(await tally(attempts)).toEqual({ FORBIDDEN: attempts.length });
  expect(await host.getVenue({ id })).toMatchObject({ crowd: 'high', published: true });
});

test.each([
  ['removed', ({ owner, member }) => owner.removeStaff({ id: member.id })],
  ['gone of their own will', ({ host, id }) => host.leaveStaff({ id })],
])('a host who is %s loses that venue at once, and no other', async (_, part) => {
  const team = await venueWithHost({ published: false });
  const { owner, host, id } = team;
  const other = await aVenue(owner);
  await owner.inviteStaff({ id: other.id, email: host.email });

  await part(team);
  expect(await outcome(host.updateVenue({ id, crowd: 'low' }))).toBe('FORBIDDEN');
  expect(await outcome(host.getVenue({ id }))).toBe('NOT_FOUND');
  expect((await host.getMe()).venues).toMatchObject([{ id: other.id }]);
});

test('the owner cannot be invited, and nor can one host too many', async () => {
  const { owner, id } = await venueWithHost();
  expect(await outcome(owner.inviteStaff({ id, email: owner.email }))).toBe('ALREADY_OWNER');
  const invitations = Array.from({ length: limits.staffPerVenue }, () =>
    owner.inviteStaff({ id, email: anEmail() }),
  );
  expect(await tally(invitations)).toEqual({ ok: limits.staffPerVenue - 1, LIMIT_REACHED: 1 });
});
