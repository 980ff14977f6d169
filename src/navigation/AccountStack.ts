import { AccountScreen } from '../screens/account/AccountScreen';
import { sharedScreens } from './screens';
import { stackOf } from './stackOf';

export const AccountStack = stackOf({
  Account: AccountScreen,
  ...sharedScreens,
});
