import type { TextStyle } from 'react-native';

type Weight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

const scale = {
  title: [28, 36, 'Bold'],
  heading: [20, 28, 'SemiBold'],
  bar: [18, 28, 'Medium'],
  lead: [16, 24, 'SemiBold'],
  reading: [16, 24, 'Regular'],
  label: [14, 20, 'Medium'],
  body: [14, 20, 'Regular'],
  tag: [12, 18, 'Medium'],
  caption: [12, 18, 'Regular'],
} satisfies Record<string, [size: number, line: number, Weight]>;

export type TypeVariant = keyof typeof scale;

/** Poppins has no Arabic letters. Vazirmatn has, Sorani's too, but runs small and needs taller lines. */
export function typeStyle(
  variant: TypeVariant,
  arabicScript: boolean,
): TextStyle {
  const [size, line, weight] = scale[variant];
  const fontSize = arabicScript && size < 16 ? size + 1 : size;
  return {
    fontFamily: `${arabicScript ? 'Vazirmatn' : 'Poppins'}-${weight}`,
    fontSize,
    lineHeight: arabicScript ? Math.round(fontSize * 1.65) : line,
  };
}
