import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { navigationRef, showScreen } from './actions';
import { routes } from './routes';
import { tabSetOf, type TabSet } from './tabs';
import type { ScreenName } from './types';

const pathsIn = (tabSet?: TabSet) =>
  Object.fromEntries(
    Object.entries(routes)
      .filter(([name]) => tabSetOf(name) === tabSet)
      .map(([name, { path, parse }]) => [name, { path, parse }]),
  );

const config = {
  screens: {
    GuestTabs: { screens: pathsIn('GuestTabs') },
    VenueTabs: { screens: pathsIn('VenueTabs') },
    ...pathsIn(),
  },
} as NonNullable<LinkingOptions<ParamListBase>['config']>;

function parseLink(path: string) {
  const notFound = { routes: [{ name: 'NotFound' }] };
  try {
    return getStateFromPath(path, config) ?? notFound;
  } catch {
    // A link that was cut short can end in half of a percent escape.
    return notFound;
  }
}

function actionFor(state: ReturnType<typeof parseLink>) {
  const target = findFocusedRoute(state);
  return showScreen(target?.name ?? 'NotFound', target?.params);
}

export const openLink = (path: string) => navigationRef.dispatch(actionFor(parseLink(path)));

export const createLinking = (): LinkingOptions<ParamListBase> => ({
  prefixes: [createURL('/'), 'partiu://'],
  config,
  getStateFromPath(path) {
    // A plain launch opens on the navigator's own first screen.
    if (/^\/?(\?|$)/.test(path)) return undefined;
    const state = parseLink(path);
    const name = findFocusedRoute(state)?.name as ScreenName;
    if (tabSetOf(name) || name === 'Welcome') return state;
    // With tabs beneath it, Back from a linked screen stays in the app.
    const beneath = routes[name].access === 'staff' ? 'VenueTabs' : 'GuestTabs';
    return { index: 1, routes: [{ name: beneath }, ...state.routes] };
  },
  getActionFromState: actionFor as LinkingOptions<ParamListBase>['getActionFromState'],
});
