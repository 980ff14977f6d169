import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useReference } from '../../api/reference';
import { useLocale } from '../../i18n';
import { space } from '../../theme';
import { ChipGroup, toggled, type Option } from '../Chips';
import { ChoiceSheet } from '../ChoiceSheet';
import { Glyph, type Icon } from '../Glyph';
import { ChevronDown, MapPin } from '../icons';
import { Label } from '../Label';
import { Row } from '../Layout';
import { Tappable } from '../Tappable';
import { Field, FieldBox } from './Field';
import type { Bound } from './useForm';

type ChoiceProps<T extends FieldValues> = Bound<T> & {
  options: Option<unknown>[];
  hint?: string;
};

/** A few choices, all in view. A field that holds a list takes several. */
export function ChipsField<T extends FieldValues>({
  form,
  name,
  label,
  options,
  hint,
}: ChoiceProps<T>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen: unknown = field.value;
  return (
    <Field label={label} hint={hint} problem={fieldState.error?.message}>
      <ChipGroup
        label={label}
        options={options}
        chosen={chosen}
        onChoose={value =>
          field.onChange(Array.isArray(chosen) ? toggled(chosen, value) : value)
        }
      />
    </Field>
  );
}

interface PickerFieldProps {
  label: string;
  icon: Icon;
  shown?: string;
  hint?: string;
  problem?: string;
  onPress(): void;
}

/** A field that opens something to choose from. */
export function PickerField({
  label,
  icon,
  shown,
  hint,
  problem,
  onPress,
}: PickerFieldProps) {
  const { t } = useLocale();
  const text = shown ?? t('common.choose');
  return (
    <Field label={label} hint={hint} problem={problem}>
      <Tappable aria-label={`${label}: ${text}`} onPress={onPress}>
        <FieldBox icon={icon} wrong={!!problem}>
          <Row grow style={styles.value}>
            <Label variant="reading" muted={!shown}>
              {text}
            </Label>
            <Glyph icon={ChevronDown} />
          </Row>
        </FieldBox>
      </Tappable>
    </Field>
  );
}

/** One of many choices, made in a sheet. */
export function SelectField<T extends FieldValues>({
  form,
  name,
  label,
  options,
  hint,
  icon,
}: ChoiceProps<T> & { icon: Icon }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon={icon}
        hint={hint}
        shown={options.find(option => option.value === field.value)?.label}
        problem={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          options={options}
          chosen={field.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function GovernorateField<T extends FieldValues>(
  props: Omit<Bound<T>, 'label'> & { label?: string },
) {
  const { t } = useLocale();
  return (
    <SelectField
      label={t('fields.governorate')}
      {...props}
      icon={MapPin}
      options={useReference().governorates}
    />
  );
}

const styles = StyleSheet.create({
  value: {
    justifyContent: 'space-between',

    paddingVertical: space.sm,
  },
});
