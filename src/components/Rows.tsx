import { formatPhone, leftToRight } from '@himma/contract';
import { Children, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, useCramped, type Tone } from '../theme';
import { CountBadge } from './Badge';
import { Card } from './Card';
import { Disc, Glyph, IconDisc, type Icon } from './Glyph';
import { ChevronRight, Circle, CircleCheck, Phone } from './icons';
import { Label, type LabelProps } from './Label';
import { Column } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

/** A card of rows with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, at) => (
        <View key={(row as { key: string }).key} style={at > 0 && styles.ruled}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface RowProps extends Pick<TappableProps, 'onPress' | 'disabled'> {
  icon: Icon;
  title: string;
  /** A grey line under the title. */
  hint?: string;
  /** How the title reads, where it is someone's own words. */
  reads?: LabelProps['reads'];
  tone?: Tone;
}

function BaseRow({
  icon,
  title,
  hint,
  reads,
  tone = 'brand',
  trailing,
  titleColor,
  ...rest
}: RowProps & TappableProps & { trailing: ReactNode; titleColor?: string }) {
  const cramped = useCramped();
  return (
    <Tappable
      {...rest}
      style={[styles.row, cramped && styles.cramped]}
      pressedStyle={styles.pressed}
    >
      {cramped ? (
        <Glyph icon={icon} color={tones[tone].ink} />
      ) : (
        <IconDisc icon={icon} tone={tone} size={40} />
      )}
      <Column gap="none" grow align="flex-start">
        <Label variant="label" reads={reads} color={titleColor}>
          {title}
        </Label>
        {!!hint && (
          <Label variant="caption" muted>
            {hint}
          </Label>
        )}
      </Column>
      {trailing}
    </Tappable>
  );
}

export const Chevron = () => <Glyph icon={ChevronRight} mirrors />;

/** A row that leads somewhere, with how many things wait there. */
export function LinkRow({ count = 0, ...row }: RowProps & { count?: number }) {
  return (
    <BaseRow
      {...row}
      trailing={
        <>
          <CountBadge count={count} tone={row.tone} />
          <Chevron />
        </>
      }
    />
  );
}

/** A row that rings a number, once `before` has succeeded. */
export function CallRow({
  title,
  phone,
  before,
}: {
  title: string;
  phone: string;
  before?(): Promise<void>;
}) {
  async function ring() {
    await before?.();
    await Linking.openURL(`tel:${phone}`);
  }
  return (
    <LinkRow
      icon={Phone}
      tone="success"
      title={title}
      hint={leftToRight(formatPhone(phone))}
      onPress={ring}
    />
  );
}

/** A red row for signing out, closing and the like. */
export const DangerRow = (row: RowProps) => (
  <BaseRow
    {...row}
    tone="danger"
    titleColor={tones.danger.ink}
    trailing={null}
  />
);

export function ChoiceRow({
  chosen,
  role = 'radio',
  ...row
}: RowProps & { chosen: boolean; role?: 'radio' | 'checkbox' }) {
  return (
    <BaseRow
      {...row}
      role={role}
      aria-checked={chosen}
      trailing={
        <Glyph
          icon={chosen ? CircleCheck : Circle}
          color={chosen ? colors.brand : colors.muted}
          size={24}
        />
      }
    />
  );
}

export function SwitchRow({ on, ...row }: RowProps & { on: boolean }) {
  return (
    <BaseRow
      {...row}
      role="switch"
      aria-checked={on}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <Disc size={22} color={colors.white} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  cramped: { minHeight: 56, gap: space.sm, paddingHorizontal: 10 },
  pressed: { backgroundColor: colors.hairline },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.brand, alignItems: 'flex-end' },
});
