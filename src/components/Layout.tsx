import type { Direction } from '@himma/contract';
import { createContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLocale } from '../i18n';
import { dirProp } from '../i18n/language';
import { space, type Space } from '../theme';

interface BoxProps extends ViewProps {
  /** The space between children. */
  gap?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
}

interface ColumnProps extends BoxProps {
  /** Children keep their own width, at this side. */
  align?: 'flex-start' | 'center';
}

export function Column({
  gap = 'lg',
  grow,
  align,
  style,
  ...rest
}: ColumnProps) {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

interface RowProps extends BoxProps {
  /** Continues on a new line when text is large. */
  wrap?: boolean;
  /** Pushes children to both ends, and wraps. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  spread,
  style,
  ...rest
}: RowProps) {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { columnGap: space[gap] },
        grow && styles.grow,
        (wrap || spread) && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export const ScreenDirection = createContext<Direction>('rtl');

/** A root that follows the language at once. The app has one, and so does each modal. */
export function Mirrored({ style, ...rest }: ViewProps) {
  const { direction } = useLocale();
  return (
    <ScreenDirection value={direction}>
      <View
        {...dirProp(direction)}
        {...rest}
        style={[styles.grow, { direction }, style]}
      />
    </ScreenDirection>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', rowGap: space.sm },
  spread: { justifyContent: 'space-between', rowGap: space.xs },
});
