import { useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { feedback } from '../theme';
import { toastFailure } from './Toasts';

export interface TappableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> {
  /** While a promise that it returns is pending, taps are ignored. Its failure is shown. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual dimming. */
  pressedStyle?: ViewStyle;
  children?: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of everything that can be tapped. */
export function Tappable({
  onPress,
  style,
  pressedStyle = feedback.pressed,
  children,
  disabled,
  ...rest
}: TappableProps) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function press() {
    if (running.current) {
      return;
    }
    const work = onPress();
    if (work instanceof Promise) {
      running.current = true;
      setBusy(true);
      await work.catch(toastFailure);
      running.current = false;
      setBusy(false);
    }
  }

  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && feedback.disabled,
      ]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}
