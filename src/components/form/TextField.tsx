import { parseWhole } from '@himma/contract';
import { useState } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useLocale } from '../../i18n';
import type { Icon } from '../Glyph';
import { Banknote, Phone } from '../icons';
import { Field, FieldBox, Input } from './Field';
import type { Bound } from './useForm';

type TextFieldProps<T extends FieldValues> = Bound<T> &
  TextInputProps & { icon?: Icon; hint?: string };

export function TextField<T extends FieldValues>({
  form,
  name,
  label,
  icon,
  hint,
  ...input
}: TextFieldProps<T>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} problem={fieldState.error?.message}>
      <FieldBox icon={icon} focused={focused} wrong={fieldState.invalid}>
        <Input
          {...input}
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </FieldBox>
    </Field>
  );
}

export function PhoneField<T extends FieldValues>(props: TextFieldProps<T>) {
  return (
    <TextField
      icon={Phone}
      inputMode="tel"
      autoComplete="tel"
      placeholder="07XX XXX XXXX"
      {...props}
    />
  );
}

/** Whole dinars. The amount is read back with its separators, so that a zero too many shows. */
export function MoneyField<T extends FieldValues>(props: TextFieldProps<T>) {
  const { format } = useLocale();
  const amount = parseWhole(
    useWatch({ control: props.form.control, name: props.name }) ?? '',
  );
  return (
    <TextField
      icon={Banknote}
      inputMode="numeric"
      {...props}
      hint={
        amount !== null && Number.isSafeInteger(amount)
          ? format.money(amount)
          : props.hint
      }
    />
  );
}
