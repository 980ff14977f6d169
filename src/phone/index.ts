import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Share } from 'react-native';
import type { Device } from '../utils/device';
import { DatePicker } from './DatePicker';
import { PaymentView } from './PaymentView';
import { pickPhotos } from './pickPhotos';

/** The native parts that the phone's entry hands to the app. */
export const phone: Device = {
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  PaymentView,
  DatePicker,
  SheetInput: BottomSheetTextInput as Device['SheetInput'],
  pickPhotos,
  share: message => Share.share({ message }),
};
