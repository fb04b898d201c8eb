import { screen, waitFor } from '@testing-library/react-native';
import { Share, StyleSheet } from 'react-native';
import { usualTable } from '@partiu/app/src/components/discover/filters';
import { UsualCrowd } from '@partiu/app/src/components/discover/venue/UsualCrowd';
import { wazeLink, whatsAppLink } from '@partiu/app/src/utils/outsideLinks';
import { aVenue, kmNorthOf, PAULISTA, people } from '../support/factories';
import { openApp } from './support/phone';
import { show } from './support/show';
import { useStandInServer } from './support/standInServer';
import { fill, press, see } from './support/steps';

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

describe('Discover', () => {
  const server = useStandInServer();

  async function aGuestAtHome() {
    const [owner, guest] = await people(server, 2);
    await guest.createAddress({
      label: 'Casa',
      street: 'Avenida Paulista',
      city: 'São Paulo',
      state: 'SP',
      ...PAULISTA,
    });
    return { owner, guest };
  }

  test('a search leads to a venue with its photos, crowd and menu, where Rate waits for a check-in', async () => {
    const { owner, guest } = await aGuestAtHome();
    await aVenue(owner);
    const photos = [(await owner.uploadPhoto(PIXEL)).url, (await owner.uploadPhoto(PIXEL)).url];
    const { id } = await aVenue(owner, { name: 'Casa do Açaí', photos, ...kmNorthOf(PAULISTA, 2) });
    const section = await owner.createMenuSection({ id, name: 'Tigelas' });
    await owner.createMenuItem({ id: section.id, name: 'Açaí com granola', priceCents: 1990 });
    await owner.updateVenue({ id, crowd: 'high' });
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await openApp(server, { as: guest });
    await see('Bar do Zé');
    await fill('Search by name', 'acai');
    await waitFor(() => expect(screen.queryAllByTestId('venue-card').length).toBe(1));
    await press(/^Casa do Açaí, .*2\.0\skm, Crowd: High$/);

    await see(/^updated \d min ago$/);
    await see('Açaí com granola');
    await see('Check in here to rate this venue.');
    expect(screen.getByRole('button', { name: 'Rate' })).toBeDisabled();
    expect(await screen.findByLabelText('Photo 1 of 2')).toBeOnTheScreen();
    await press('Share');
    expect(share).toHaveBeenCalledWith({
      message: `How about Casa do Açaí? ${server.url}/open/venues/${id}`,
    });
  });

  test('an empty neighbourhood offers a wider search', async () => {
    const { owner, guest } = await aGuestAtHome();
    await aVenue(owner, kmNorthOf(PAULISTA, 20));
    await openApp(server, { as: guest });
    await see('No venues within 15 km');
    await press(/Widen to 50\skm/);
    await see('Bar do Zé');
  });
});

test("the usual crowd's chart highlights a night's peak, unless the night is steady", async () => {
  const night = (weekday, levels) =>
    levels.map((level, index) => ({ weekday, hour: 20 + index, level }));
  const opacities = () =>
    screen
      .getByRole('img')
      .findAllByType('View')
      .flatMap(({ props }) => StyleSheet.flatten(props.style)?.opacity ?? []);
  const hours = [...night('fri', [1, 2.8, 2]), ...night('sat', [2, 2, 2])];

  await show(<UsualCrowd hours={hours} localNow="2027-03-05T19:00" />);
  await see('Friday: busiest at 21h');
  expect(opacities()).toEqual([0.45, 1, 0.45]);

  await press('Next day');
  await see('Saturday: Normal');
  expect(opacities()).toEqual([1, 1, 1]);
});

test.each([
  ['2027-03-05T12:00', '2027-03-05', '20:00'],
  ['2027-03-05T21:30', '2027-03-05', '22:00'],
  ['2027-03-05T23:45', '2027-03-05', '00:30'],
  ['2027-03-06T04:10', '2027-03-06', '20:00'],
])('at %s the table first offered is on %s at %s', (localNow, date, time) => {
  expect(usualTable(localNow)).toEqual({ date, time, partySize: 2 });
});

test.each([
  ['(11) 91234-5678', 'https://wa.me/5511912345678'],
  ['011 3123-4567', 'https://wa.me/551131234567'],
  ['55 11 91234-5678', 'https://wa.me/5511912345678'],
  ['(55) 99123-4567', 'https://wa.me/5555991234567'],
  ['+595 981 123456', 'https://wa.me/595981123456'],
  ['3123-4567', undefined],
  ['0800 123 4567', undefined],
])('the WhatsApp link for %s is %s', (phone, link) => {
  expect(whatsAppLink(phone)).toBe(link);
});

test('a route on the equator has plain decimals', () => {
  expect(wazeLink({ lat: 1e-7, lng: -50 })).toBe(
    'https://waze.com/ul?ll=0.0000001%2C-50&navigate=yes',
  );
});
