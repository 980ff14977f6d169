import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Reading } from '../../api/reads';
import { colors, space, useGutter } from '../../theme';
import { Column } from '../Layout';
import { usePullToRefresh } from '../usePullToRefresh';

interface ScrollerProps {
  children: ReactNode;
  /** What pulling down reads again. */
  refreshes?: Reading;
  /** Centres content that is shorter than the screen. */
  centered?: boolean;
}

/** A screen's scrolling content, inside its margins. */
export function Scroller({ children, refreshes, centered }: ScrollerProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(refreshes)}
      contentContainerStyle={[
        styles.content,
        useGutter(),
        centered && styles.centered,
      ]}
    >
      <Column>{children}</Column>
    </ScrollView>
  );
}

/** Keeps a screen's main button in reach, under its content. */
export function Footer({ children }: { children: ReactNode }) {
  return (
    <Column gap="sm" style={[styles.footer, useGutter()]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.lg, paddingBottom: space.xl },
  centered: { justifyContent: 'center' },
  footer: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.white,
  },
});
