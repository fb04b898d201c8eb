import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { aPerson, aPlace, qrOf } from '../support/factories';
import { aReward, balanceOf, earn } from '../support/points';
import { openApp } from './support/phone';
import { useStandInServer } from './support/standInServer';
import { fill, press, see } from './support/steps';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    PermissionStatus: jest.requireActual('expo').PermissionStatus,
    useCameraPermissions: jest.fn(),
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

const server = useStandInServer();

function cameraIs(status) {
  const request = jest.fn();
  const permission = {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  } as const;
  jest.mocked(useCameraPermissions).mockReturnValue([permission, request, jest.fn()]);
  return request;
}

test('the camera is explained before it is asked for, and a refusal leads to the settings', async () => {
  const request = cameraIs('undetermined');
  const { device, relaunch } = await openApp(server, {
    as: await aPerson(server),
    path: 'check-in',
  });
  await see(/only to read the check-in QR/);
  expect(request).not.toHaveBeenCalled();
  await press('Use the camera');
  expect(request).toHaveBeenCalled();

  cameraIs('denied');
  await relaunch('check-in');
  await press('Open settings');
  expect(device.openSettings).toHaveBeenCalled();
});

test('the torch lights, and a burst of readings ends in one success with the camera off', async () => {
  cameraIs('granted');
  const ana = await aPerson(server);
  await openApp(server, { as: ana, path: 'check-in' });
  await press('Turn the torch on');
  const camera = screen.getByTestId('camera');
  expect(camera).toHaveProp('enableTorch', true);

  const data = await qrOf(await aPlace(server));
  for (let frame = 0; frame < 10; frame++) fireEvent(camera, 'barcodeScanned', { data });
  await see('+10 points');
  expect(await balanceOf(ana)).toBe(10);
  expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
});

test('editing a title does not bring back stock that was redeemed meanwhile', async () => {
  const ana = await aPerson(server);
  const bar = await earn(server, 50, ana);
  const { id } = await aReward(bar, { stock: 5 });
  await openApp(server, { as: bar.owner, path: 'manage/rewards' });
  await press('Edit: Chope');
  await fill('What the guest gets', 'Chope escuro');

  await ana.redeemReward({ id });
  await press('Save');
  await see('Chope escuro');
  await see('4 left');
});
