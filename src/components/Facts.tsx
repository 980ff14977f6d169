import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, tones, type Tone } from '../theme';
import { Glyph, IconDisc, type Icon } from './Glyph';
import { Label, type LabelProps } from './Label';
import { Column, Row } from './Layout';

interface FactProps {
  name: string;
  /** A fact with no value is left out. */
  value: string | null | undefined;
  reads?: LabelProps['reads'];
}

/** An icon row of a facts card. */
export function Fact({ icon, name, value, reads }: FactProps & { icon: Icon }) {
  return (
    !!value && (
      <Row gap="md">
        <IconDisc icon={icon} size={40} />
        <Column gap="none" grow align="flex-start">
          <Label variant="caption" muted>
            {name}
          </Label>
          <Label variant="label" reads={reads} selectable>
            {value}
          </Label>
        </Column>
      </Row>
    )
  );
}

/** A name at one end and its value at the other, as on a receipt. */
export function Entry({ name, value, reads }: FactProps) {
  return (
    !!value && (
      <Row spread gap="lg">
        <Label color={colors.body}>{name}</Label>
        <Label variant="label" reads={reads}>
          {value}
        </Label>
      </Row>
    )
  );
}

/** A small icon and a line of text, for cards in lists. */
export function Detail({
  icon,
  children,
  reads,
}: { icon: Icon } & Pick<LabelProps, 'children' | 'reads'>) {
  return (
    <Row>
      <Glyph icon={icon} size={16} />
      <Label color={colors.body} reads={reads}>
        {children}
      </Label>
    </Row>
  );
}

export function Figure({
  name,
  value,
  tone,
}: {
  name: string;
  value: string;
  tone?: Tone;
}) {
  return (
    <Column gap="none" align="flex-start" style={styles.figure}>
      <Label variant="caption" muted>
        {name}
      </Label>
      <Label variant="lead" color={tone && tones[tone].ink}>
        {value}
      </Label>
    </Column>
  );
}

/** Figures two by two, or one under another when they are long. */
export const Figures = ({ children }: { children: ReactNode }) => (
  <View style={styles.figures}>{children}</View>
);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
