import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BloodScreen } from '../screens/blood/BloodScreen';
import { CasesScreen } from '../screens/cases/CasesScreen';
import { MyDonationsScreen } from '../screens/donations/MyDonationsScreen';
import { ManageScreen } from '../screens/manage/ManageScreen';
import { manageScreens, sharedScreens, signInScreens } from './screens';

const Stack =
  createNativeStackNavigator<Record<string, { id?: string } | undefined>>();

/** A native stack that starts on the first of its screens. Two things of a kind get a screen each. */
function stackOf(screens: Record<string, (props: never) => ReactNode>) {
  return function ScreenStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
            getId={({ params }) => params?.id}
          />
        ))}
      </Stack.Navigator>
    );
  };
}

export const SignInStack = stackOf(signInScreens);
export const CasesStack = stackOf({ Cases: CasesScreen, ...sharedScreens });
export const BloodStack = stackOf({ Blood: BloodScreen, ...sharedScreens });
export const DonationsStack = stackOf({
  MyDonations: MyDonationsScreen,
  ...sharedScreens,
});
export const AccountStack = stackOf({
  Account: AccountScreen,
  ...sharedScreens,
});
export const ManageStack = stackOf({
  Manage: ManageScreen,
  ...manageScreens,
  ...sharedScreens,
});
