import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams } from './routes';
import type { TabName, TabSet } from './tabs';

export type ScreenName = keyof ScreenParams;

export type StackParams = Omit<ScreenParams, TabName> &
  Record<TabSet, NavigatorScreenParams<Pick<ScreenParams, TabName>> | undefined>;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
  navigation: NativeStackNavigationProp<StackParams & Pick<ScreenParams, Name>, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
