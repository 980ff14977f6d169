import {
  HOUR,
  baghdadDay,
  fromBaghdadClock,
  startOfBaghdadDay,
  type Day,
} from '@himma/contract';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useLocale } from '../../i18n';
import { useDevice } from '../../utils/device';
import { CalendarDays } from '../icons';
import { PickerField } from './ChoiceFields';
import type { Bound } from './useForm';

interface DateChoice {
  /** A `date` is YYYY-MM-DD; a `datetime` is an ISO moment. */
  mode: 'date' | 'datetime';
  /** Which side of today may be chosen, today included. */
  only?: 'future' | 'past';
}

const noonOf = (day: Day) => fromBaghdadClock(`${day}T12:00`);
const nextHour = () => Math.ceil(Date.now() / HOUR) * HOUR;

interface DateDialogProps extends DateChoice {
  title: string;
  value?: string | null;
  onPick(value: string): void;
  onClose(): void;
}

/** The device's picker, in Baghdad time and the reader's language. */
export function DateDialog({
  mode,
  only,
  title,
  value,
  onPick,
  onClose,
}: DateDialogProps) {
  const { t, language } = useLocale();
  const { DatePicker } = useDevice();
  const today = baghdadDay(Date.now());
  return (
    <DatePicker
      mode={mode}
      value={
        mode === 'date' ? noonOf(value || today) : new Date(value || nextHour())
      }
      min={only === 'future' ? startOfBaghdadDay(today) : undefined}
      max={only === 'past' ? fromBaghdadClock(`${today}T23:59`) : undefined}
      language={language}
      words={{ title, confirm: t('common.ok'), cancel: t('common.cancel') }}
      onCancel={onClose}
      onPick={picked => {
        onClose();
        onPick(mode === 'date' ? baghdadDay(picked) : picked.toISOString());
      }}
    />
  );
}

export function DateField<T extends FieldValues>({
  form,
  name,
  label,
  ...choice
}: Bound<T> & DateChoice) {
  const { t, format } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const timed = choice.mode === 'datetime';
  return (
    <>
      <PickerField
        label={label}
        icon={CalendarDays}
        shown={
          field.value
            ? format[timed ? 'dateTime' : 'day'](field.value)
            : undefined
        }
        hint={timed ? t('fields.baghdadTime') : undefined}
        problem={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateDialog
          {...choice}
          title={label}
          value={field.value}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
