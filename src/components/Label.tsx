import { directionOfText, hasArabicScript } from '@himma/contract';
import { useContext } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { dirProp } from '../i18n/language';
import { colors, typeStyle, type TypeVariant } from '../theme';
import { ScreenDirection } from './Layout';

export interface LabelProps extends Omit<TextProps, 'children'> {
  children: string;
  /** Size and weight. */
  variant?: TypeVariant;
  /** Any colour of the theme. */
  color?: string;
  /** Grey, for what matters less. */
  muted?: boolean;
  /** Centres each line. */
  center?: boolean;
  /** `own` is for what users wrote; `ltr` for phones, codes and blood types. */
  reads?: 'own' | 'ltr';
}

export function Label({
  children,
  variant = 'body',
  muted,
  color = muted ? colors.muted : colors.strong,
  center,
  reads,
  style,
  ...rest
}: LabelProps) {
  const screenDirection = useContext(ScreenDirection);
  const direction =
    (reads === 'own' ? directionOfText(children) : reads) ?? screenDirection;
  return (
    <Text
      {...dirProp(direction)}
      {...rest}
      style={[
        styles.text,
        typeStyle(variant, hasArabicScript(children)),
        { color, direction, writingDirection: direction },
        center && styles.center,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

/** A screen's title or, in the `lead` variant, a section's. */
export function Heading({ variant = 'heading', ...rest }: LabelProps) {
  return (
    <Label
      role="heading"
      aria-level={variant === 'lead' ? 2 : 1}
      variant={variant}
      color={colors.title}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // iOS reads "left" as the start of the text's direction, and "auto" as the phone's own.
  text: {
    flexShrink: 1,
    maxWidth: '100%',
    textAlign: Platform.OS === 'ios' ? 'left' : 'auto',
  },
  center: { textAlign: 'center' },
});
