import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { useTheme } from '../components/ui';
import { useSignedIn } from '../hooks/useMe';
import { OpenLinkContext } from '../hooks/useOpenLink';
import { usePreferences } from '../hooks/usePreferences';
import { navigationRef } from './actions';
import { gateRoute } from './gateRoute';
import { createLinking, openLink } from './linking';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';
import { tabSetNames, tabSetOf } from './tabs';

const Stack = createNativeStackNavigator();
const stackRoutes = Object.entries(routes).filter(([name]) => !tabSetOf(name));
const documentTitle = { formatter: () => 'Partiu' };

function useFirstScreen() {
  const [{ mode, lookingAround }] = usePreferences();
  if (useSignedIn()) return mode === 'venue' ? 'VenueTabs' : 'GuestTabs';
  return lookingAround ? 'GuestTabs' : 'Welcome';
}

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const { dark, colors } = useTheme();
  const [linking] = useState(createLinking);
  const [firstScreen] = useState(useFirstScreen());
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <OpenLinkContext value={openLink}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={theme}
        documentTitle={documentTitle}
        onReady={onReady}
      >
        <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false }}>
          {tabSetNames.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={TabNavigator}
              options={{ animation: 'fade' }}
            />
          ))}
          {stackRoutes.map(([name, { component }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              layout={gateRoute}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </OpenLinkContext>
  );
}
