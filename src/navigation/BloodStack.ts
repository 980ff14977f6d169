import { BloodScreen } from '../screens/blood/BloodScreen';
import { sharedScreens } from './screens';
import { stackOf } from './stackOf';

export const BloodStack = stackOf({ Blood: BloodScreen, ...sharedScreens });
