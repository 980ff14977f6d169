import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export function Frame({
  color,
  children,
}: {
  color: string;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom =
    useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <View
      style={[
        styles.screen,
        {
          paddingBottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      {/* Drawn edge to edge, Android no longer resizes for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View
          style={[
            styles.screen,
            { paddingTop: insets.top, backgroundColor: color },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
});
