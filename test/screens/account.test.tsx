import { screen, waitFor } from '@testing-library/react-native';
import { aPerson, aVenue, aVisitor } from '../support/factories';
import { openApp } from './support/phone';
import { useStandInServer } from './support/standInServer';
import { fill, press, see } from './support/steps';

const server = useStandInServer();

test('signed out, Account offers sign-in and the language, and nothing personal', async () => {
  await openApp(server, { path: 'account' });
  await see('Going out?');
  expect(screen.queryByText('Delete account')).not.toBeOnTheScreen();
  await press(/^Language/);
  await press('Português', 'radio');
  await see('Bora sair?');
});

test('the export goes to the share sheet as JSON', async () => {
  const ana = await aPerson(server);
  const { device } = await openApp(server, { as: ana, path: 'account' });
  await press(/^Export my data/);
  await waitFor(() =>
    expect(device.shareFile).toHaveBeenCalledWith({
      name: 'partiu-my-data.json',
      mimeType: 'application/json',
      text: expect.stringContaining(ana.email),
    }),
  );
});

test('an owner is told that deletion takes the venue down, and it does', async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  const { secrets } = await openApp(server, { as: owner, path: 'account' });
  await press('Delete account');
  await see(/^Bar do Zé is taken down/);
  await press('Delete for good');
  await see('Your night starts here');
  expect(secrets.size).toBe(0);
  await expect((await aPerson(server)).getVenue({ id })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a link to the review form does not get around the check-in', async () => {
  const { id } = await aVenue(await aPerson(server));
  await openApp(server, { as: await aPerson(server), path: `venues/${id}/review` });
  await see('Check in at the venue before you rate it.');
});

test('a review needs stars, and takes 500 characters but not 501', async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  const guest = await aVisitor(server, { id, owner });
  await openApp(server, { as: guest, path: `venues/${id}/review` });
  await fill('Comment (optional)', '🍺'.repeat(501));
  await press('Publish review');
  await see('Choose from 1 to 5 stars.');
  await see(/500 characters/);

  await press('4 stars', 'radio');
  await fill('Comment (optional)', '🍺'.repeat(500));
  await press('Publish review');
  await see('Review published. Thanks!');
  expect((await guest.getVenue({ id })).myReview).toEqual({ stars: 4, comment: '🍺'.repeat(500) });
});
