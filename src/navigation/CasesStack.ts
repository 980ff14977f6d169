import { CasesScreen } from '../screens/cases/CasesScreen';
import { sharedScreens } from './screens';
import { stackOf } from './stackOf';

export const CasesStack = stackOf({ Cases: CasesScreen, ...sharedScreens });
