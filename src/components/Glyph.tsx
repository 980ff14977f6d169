import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '../theme';
import { ScreenDirection } from './Layout';

export type Icon = LucideIcon;

interface GlyphProps {
  icon: Icon;
  color?: string;
  size?: number;
  /** Turns around in Arabic and Kurdish. */
  mirrors?: boolean;
}

/** An icon. The words beside it carry the meaning, so screen readers skip it. */
export function Glyph({
  icon: Shape,
  color = colors.muted,
  size = 20,
  mirrors,
}: GlyphProps) {
  const direction = useContext(ScreenDirection);
  return (
    <View aria-hidden style={mirrors && direction === 'rtl' && styles.turned}>
      <Shape color={color} size={size} />
    </View>
  );
}

export function Disc({
  size,
  color,
  children,
}: {
  size: number;
  color: string;
  children?: ReactNode;
}) {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

interface IconDiscProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
  /** A filled disc inside a pale ring. */
  halo?: boolean;
}

export function IconDisc({
  icon,
  tone = 'brand',
  size = 48,
  halo,
}: IconDiscProps) {
  const { fill, tint, ink } = tones[tone];
  return (
    <Disc size={size} color={tint}>
      {halo ? (
        <Disc size={size * 0.72} color={fill}>
          <Glyph icon={icon} color={colors.white} size={size * 0.38} />
        </Disc>
      ) : (
        <Glyph icon={icon} color={ink} size={size / 2} />
      )}
    </Disc>
  );
}

const styles = StyleSheet.create({
  turned: { transform: [{ scaleX: -1 }] },
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
