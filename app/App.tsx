import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { Shell } from './src/navigation/Shell';
import { DeviceContext, type DeviceServices } from './src/services/device';
import { setApiUrl } from './src/services/http';
import type { PushService } from './src/services/push';
import { openStore, type AppStore } from './src/store';
import { fonts } from './src/utils/theme';

void preventAutoHideAsync();

interface Props {
  apiUrl: string;
  device: DeviceServices;
  /** Without it, news reaches people through the bell and by e-mail. */
  push?: PushService;
}

export function App({ apiUrl, device, push }: Props) {
  const [fontsLoaded, fontError] = useFonts({ ...fonts, ...Ionicons.font });
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    setApiUrl(apiUrl);
    void openStore(device).then(setStore);
  }, [apiUrl, device]);

  if (!store || !(fontsLoaded || fontError)) return null;
  return (
    <Provider store={store}>
      <DeviceContext value={device}>
        <Shell push={push} />
      </DeviceContext>
    </Provider>
  );
}
