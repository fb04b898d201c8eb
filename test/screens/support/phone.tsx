import { App } from '@partiu/app/App';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDevice, createPush } from './device';

/** Starts the whole app on doubles of the device's services, signed in `as` someone or not. */
export async function openApp(server, { as = undefined, path = undefined } = {}) {
  const { device, secrets } = createDevice(as);
  const push = createPush();

  async function launch(link?) {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `partiu://${link}` : null);
    render(<App apiUrl={server.url} device={device} push={push} />);
    await screen.findAllByRole(/button|tab/);
    expect(screen.queryByTestId('crashed')).not.toBeOnTheScreen();
  }

  await launch(path);
  return {
    device,
    push,
    secrets,
    /** A cold start on the same phone. */
    async relaunch(link?) {
      screen.unmount();
      await launch(link);
    },
  };
}
