import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '../../screens/auth/SignInEmailScreen';
import { SignInNameScreen } from '../../screens/auth/SignInNameScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { NotFoundScreen } from '../../screens/shell/NotFoundScreen';
import type { RouteTable } from '../routeTable';

export type ShellParams = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  SignInName: undefined;
  NotFound: undefined;
};

export const shellRoutes: RouteTable<ShellParams> = {
  Welcome: { path: 'welcome', component: WelcomeScreen },
  SignInEmail: { path: 'sign-in', component: SignInEmailScreen },
  SignInCode: { path: 'sign-in/:email/code', component: SignInCodeScreen },
  SignInName: { path: 'sign-in/name', component: SignInNameScreen, access: 'signedIn' },
  NotFound: { path: '*', component: NotFoundScreen },
};
