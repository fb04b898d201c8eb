import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestsBadge } from '../components/floor/useRequestsBadge';
import { Icon, PillTabBar } from '../components/ui';
import { usePreferences } from '../hooks/usePreferences';
import { gateRoute } from './gateRoute';
import { routes } from './routes';
import { tabSets, type TabSet } from './tabs';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const tabSet = useRoute().name as TabSet;
  const waitingRequests = useRequestsBadge(tabSet === 'VenueTabs');

  // The next launch opens on the same side.
  const [, change] = usePreferences();
  useEffect(() => change({ mode: tabSet === 'VenueTabs' ? 'venue' : 'guest' }), [tabSet, change]);

  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenLayout={gateRoute}
      screenOptions={{ headerShown: false }}
    >
      {tabSets[tabSet].map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={routes[name].component as ComponentType}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarBadge: name === 'Requests' ? waitingRequests : undefined,
            tabBarIcon: ({ focused, color, size }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
