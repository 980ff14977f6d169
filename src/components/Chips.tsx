import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../theme';
import { Glyph, type Icon } from './Glyph';
import { Check, ChevronDown } from './icons';
import { Label, type LabelProps } from './Label';
import { Row } from './Layout';
import { Tappable } from './Tappable';

export interface Option<T = string> {
  value: T;
  label: string;
  reads?: LabelProps['reads'];
}

interface ChipProps extends Omit<Option, 'value'> {
  selected: boolean;
  /** A `button` opens further choices, and says so with an arrow. */
  role: 'radio' | 'checkbox' | 'button';
  icon?: Icon;
  /** Shares its row's spare width. */
  grow?: boolean;
  onPress(): unknown;
}

export function Chip({
  label,
  reads,
  selected,
  role,
  icon,
  grow,
  onPress,
}: ChipProps) {
  const color = selected ? colors.brand : colors.body;
  const opens = role === 'button';
  const leading = selected && !opens ? Check : icon;
  return (
    <Tappable
      role={role}
      aria-checked={opens ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, grow && styles.grow, selected && styles.selected]}
    >
      {leading && <Glyph icon={leading} color={color} size={16} />}
      <Label variant="label" color={color} reads={reads}>
        {label}
      </Label>
      {opens && <Glyph icon={ChevronDown} color={color} size={16} />}
    </Tappable>
  );
}

interface ChipGroupProps<T> {
  /** The group's name for a screen reader. */
  label: string;
  options: Option<T>[];
  /** One value for a single choice, a list for several. */
  chosen: T | T[] | undefined;
  onChoose(value: T): unknown;
}

/** Chips wrap rather than scroll: sideways lists on a phone keep the old direction until a restart. */
export function ChipGroup<T>({
  label,
  options,
  chosen,
  onChoose,
}: ChipGroupProps<T>) {
  const several = Array.isArray(chosen);
  return (
    <Row wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          grow={options.length <= 3}
          role={several ? 'checkbox' : 'radio'}
          selected={several ? chosen.includes(value) : chosen === value}
          onPress={() => onChoose(value)}
        />
      ))}
    </Row>
  );
}

export const toggled = <T,>(list: T[], value: T) =>
  list.includes(value)
    ? list.filter(other => other !== value)
    : [...list, value];

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    minWidth: 64,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  grow: { flexGrow: 1 },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
});
