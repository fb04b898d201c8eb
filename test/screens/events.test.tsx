import { anEvent } from '../support/events';
import { aPerson, aVenue } from '../support/factories';
import { openApp } from './support/phone';
import { useStandInServer } from './support/standInServer';
import { fill, press, see, seeFocusOn } from './support/steps';

const server = useStandInServer();

async function aParty() {
  await server.setClock('2027-03-05T18:00:00-03:00');
  const [owner, guest] = [await aPerson(server), await aPerson(server, 'Tainá Araújo')];
  const { id } = await anEvent(owner, await aVenue(owner));
  return { owner, guest, id };
}

test('a guest joins a list and leaves it', async () => {
  const { guest, id } = await aParty();
  await openApp(server, { as: guest, path: `events/${id}` });
  await see('Grupo Raiz');
  await press('Confirm');
  await see('1 confirmed');
  await press('Leave list');
  await press('Leave');
  await see('0 confirmed');
});

test('a failed save leads to a blank price, although the address below it appeared earlier', async () => {
  const { owner, id } = await aParty();
  await openApp(server, { as: owner, path: `manage/events/edit?id=${id}` });
  await press(/^At the venue/, 'switch');
  await press('Save');
  await seeFocusOn('City');

  await press('Add a price');
  await fill('Tier 3', 'Camarote');
  await press('Save');
  await seeFocusOn('Price 3');
});

test('the door finds a name without its accents and ticks it', async () => {
  const { owner, guest, id } = await aParty();
  await guest.joinList({ id });
  await openApp(server, { as: owner, path: `manage/events/${id}/door` });
  await fill('Search names', 'zeca');
  await see("That name isn't on the list");
  await fill('Search names', 'araujo');
  await press('Tainá Araújo', 'checkbox');
  await fill('Search names', '');
  await see('1 of 1 arrived');
});
