import { BAGHDAD_OFFSET_MINUTES, locales } from '@himma/contract';
import NativePicker from 'react-native-date-picker';
import { colors } from '../theme';
import type { DatePickerProps } from '../utils/device';

export function DatePicker({
  mode,
  value,
  min,
  max,
  language,
  words,
  onPick,
  onCancel,
}: DatePickerProps) {
  return (
    <NativePicker
      modal
      open
      mode={mode}
      date={value}
      minimumDate={min}
      maximumDate={max}
      minuteInterval={5}
      locale={locales[language].tag}
      timeZoneOffsetInMinutes={BAGHDAD_OFFSET_MINUTES}
      theme="light"
      buttonColor={colors.brand}
      title={words.title}
      confirmText={words.confirm}
      cancelText={words.cancel}
      onConfirm={onPick}
      onCancel={onCancel}
    />
  );
}
