import type { NavigatorScreenParams } from '@react-navigation/native';
import type { manageScreens, sharedScreens, signInScreens } from './screens';

/** Each screen's parameters, read from its own props. */
type ParamsOf<Screens> = {
  [Name in keyof Screens]: Screens[Name] extends (props: infer Props) => unknown
    ? Props extends { route: { params: infer Params } }
      ? Params
      : undefined
    : never;
};

type StackRoutes = ParamsOf<typeof sharedScreens & typeof manageScreens>;

export type TabName = 'cases' | 'blood' | 'donations' | 'account' | 'manage';
export type TabRoutes = Record<
  TabName,
  NavigatorScreenParams<StackRoutes> | undefined
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends StackRoutes, TabRoutes, ParamsOf<typeof signInScreens> {}
  }
}
