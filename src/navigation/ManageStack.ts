import { ManageScreen } from '../screens/manage/ManageScreen';
import { manageScreens, sharedScreens } from './screens';
import { stackOf } from './stackOf';

export const ManageStack = stackOf({
  Manage: ManageScreen,
  ...manageScreens,
  ...sharedScreens,
});
