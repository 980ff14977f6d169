import { cleanLine, maxLength } from '@himma/contract';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReference } from '../api/reference';
import { useLocale } from '../i18n';
import { colors, space } from '../theme';
import { IconButton } from './Button';
import { Chip, type Option } from './Chips';
import { ChoiceSheet } from './ChoiceSheet';
import { FieldBox, Input } from './form/Field';
import type { Icon } from './Glyph';
import { MapPin, Search, X } from './icons';

interface FilterChipProps<T> {
  /** What is being chosen. */
  title: string;
  /** The words for no filter. */
  all: string;
  icon?: Icon;
  options: Option<T>[];
  value: T | undefined;
  onChange(value: T | undefined): void;
}

/** A chip that shows one filter's value, and opens its choices. */
export function FilterChip<T>({
  title,
  all,
  icon,
  options,
  value,
  onChange,
}: FilterChipProps<T>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon={icon}
        label={options.find(option => option.value === value)?.label ?? all}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet<T | undefined>
          title={title}
          options={[{ value: undefined, label: all }, ...options]}
          chosen={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function GovernorateFilter(
  props: Pick<FilterChipProps<string>, 'value' | 'onChange'>,
) {
  const { t } = useLocale();
  return (
    <FilterChip
      {...props}
      title={t('fields.governorate')}
      all={t('common.allIraq')}
      icon={MapPin}
      options={useReference().governorates}
    />
  );
}

const TYPING_PAUSE = 350;

/** Reports what is typed once the typing pauses. */
export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch(text: string): void;
}) {
  const { t } = useLocale();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => onSearch(cleanLine(text)),
      text ? TYPING_PAUSE : 0,
    );
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <FieldBox icon={Search}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        maxLength={maxLength.search}
        value={text}
        onChangeText={setText}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color={colors.muted}
          onPress={() => setText('')}
          style={styles.clear}
        />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({ clear: { marginHorizontal: -space.md } });
