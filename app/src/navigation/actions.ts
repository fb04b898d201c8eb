import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { ScreenParams } from './routes';
import { tabSetOf, type TabName } from './tabs';
import type { StackParams } from './types';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** The action that shows any screen from wherever the person is. */
export function showScreen(name: string, params?: object) {
  const tabSet = tabSetOf(name);
  if (!tabSet) {
    const current = navigationRef.getCurrentRoute();
    const isShown =
      current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
    return isShown ? CommonActions.navigate(name, params) : StackActions.push(name, params);
  }
  return navigationRef.getRootState()?.routes[0]?.name === tabSet
    ? StackActions.popTo(tabSet, { screen: name, params })
    : CommonActions.reset({ routes: [{ name: tabSet, state: { routes: [{ name, params }] } }] });
}

/** Closes whatever covers the tabs and shows this one, changing between guest and venue if need be. */
export function openTab<Name extends TabName>(name: Name, params?: ScreenParams[Name]) {
  navigationRef.dispatch(showScreen(name, params));
}

const signInSteps = ['Welcome', 'SignInEmail', 'SignInCode', 'SignInName'];

/** Takes the sign-in steps off the stack, which leaves the person where they were, or else at home. */
export function leaveSignIn(home: 'GuestTabs' | 'VenueTabs', nextStep?: 'SignInName') {
  const state = navigationRef.getRootState();
  const before = state?.routes.filter(({ name }) => !signInSteps.includes(name)) ?? [];
  const routes = [
    ...(before.length > 0 ? before : [{ name: home }]),
    ...(nextStep ? [{ name: nextStep }] : []),
  ];
  navigationRef.dispatch({ type: 'RESET', payload: { index: routes.length - 1, routes } });
}
