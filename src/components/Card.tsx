import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, tones, type Tone } from '../theme';
import { Heading } from './Label';
import { Column } from './Layout';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?(): unknown;
  /** No padding, for a photo or rows that reach the edge. */
  flush?: boolean;
  /** A tinted ground in place of white. */
  tone?: Tone;
}

export function Card({ children, onPress, flush, tone }: CardProps) {
  const style = [
    styles.card,
    !flush && styles.padded,
    tone ? { backgroundColor: tones[tone].tint } : styles.white,
  ];
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {children}
    </Tappable>
  ) : (
    <View style={style}>{children}</View>
  );
}

/** A titled part of a screen. */
export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Heading variant="lead">{title}</Heading>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  white: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.hairline,
    ...shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
});
