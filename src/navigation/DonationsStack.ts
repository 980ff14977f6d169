import { MyDonationsScreen } from '../screens/donations/MyDonationsScreen';
import { sharedScreens } from './screens';
import { stackOf } from './stackOf';

export const DonationsStack = stackOf({
  MyDonations: MyDonationsScreen,
  ...sharedScreens,
});
