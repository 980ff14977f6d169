import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { TOUCH_TARGET, colors, radius, space, tones } from '../theme';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface ButtonProps extends Pick<TappableProps, 'onPress' | 'disabled'> {
  title: string;
  /** Solid for a screen's main action; the others for the rest. */
  variant?: 'solid' | 'soft' | 'plain';
  /** Red for blood, and for what cannot be undone. */
  tone?: 'brand' | 'danger';
  /** `entry` on the sign-in screens, `large` under a detail. */
  size?: 'regular' | 'entry' | 'large';
  /** Shown before the title. */
  icon?: Icon;
  /** Shows the spinner for work that a tap did not start. */
  busy?: boolean;
}

export function Button({
  title,
  variant = 'solid',
  tone = 'brand',
  size = 'regular',
  icon,
  busy,
  ...rest
}: ButtonProps) {
  const { ink, tint } = tones[tone];
  const solid = variant === 'solid';
  const color = solid ? colors.white : ink;
  const backgroundColor = { solid: ink, soft: tint, plain: undefined }[variant];
  return (
    <Tappable
      {...rest}
      style={[styles.button, styles[size], { backgroundColor }]}
      pressedStyle={solid && tone === 'brand' ? styles.pressed : undefined}
    >
      {working => (
        <>
          {working || busy ? (
            <ActivityIndicator aria-hidden color={color} />
          ) : (
            icon && <Glyph icon={icon} color={color} />
          )}
          <Label
            variant={size === 'regular' ? 'label' : 'lead'}
            color={color}
            center
            maxFontSizeMultiplier={size === 'regular' ? undefined : 1.6}
          >
            {title}
          </Label>
        </>
      )}
    </Tappable>
  );
}

/** Buttons side by side, or stacked when their words need the room. */
export const ButtonRow = (props: ViewProps) => (
  <View {...props} style={styles.row} />
);

interface IconButtonProps extends Pick<TappableProps, 'onPress' | 'style'> {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  color?: string;
  /** Turns around in Arabic and Kurdish. */
  mirrors?: boolean;
}

export function IconButton({
  icon,
  label,
  color = colors.white,
  mirrors,
  style,
  onPress,
}: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.square, style]}
    >
      <Glyph icon={icon} color={color} size={24} mirrors={mirrors} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: TOUCH_TARGET },
  entry: { minHeight: 52, borderRadius: radius.panel },
  large: { minHeight: 56 },
  pressed: { backgroundColor: colors.brandPressed },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  square: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
