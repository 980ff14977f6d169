import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { explain } from '../api/errors';
import { colors, radius, shadows, space, tones } from '../theme';
import { Glyph } from './Glyph';
import { CircleAlert, CircleCheck } from './icons';
import { Label } from './Label';
import { Row } from './Layout';

type Kind = 'success' | 'danger';

function show(type: Kind, text: string) {
  Toast.show({
    type,
    text1: text,
    visibilityTime: type === 'danger' ? 7000 : 3000,
    swipeable: false,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toastSuccess = (text: string) => show('success', text);
export const toastProblem = (text: string) => show('danger', text);
export const toastFailure = (error: unknown) => toastProblem(explain(error));

const render: ToastConfig[string] = ({ type, text1 = '', isVisible }) =>
  isVisible && (
    <Row
      role="alert"
      gap="md"
      style={[styles.toast, { borderColor: tones[type as Kind].fill }]}
    >
      <Glyph
        icon={type === 'success' ? CircleCheck : CircleAlert}
        color={tones[type as Kind].ink}
      />
      <Label variant="label">{text1}</Label>
    </Row>
  );

const config = { success: render, danger: render };

/** Toasts show under the bar, so that the way back stays free. */
export const ToastHost = () => (
  <Toast config={config} topOffset={useSafeAreaInsets().top + 64} />
);

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    padding: space.lg,
    borderStartWidth: 6,
    borderRadius: radius.button,
    backgroundColor: colors.white,
    pointerEvents: 'none',
    ...shadows.floating,
  },
});
