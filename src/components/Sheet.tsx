import {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../i18n';
import { colors, radius, space, useGutter } from '../theme';
import { createStore } from '../utils/store';
import { useBackPress } from '../utils/useBackPress';
import { IconButton } from './Button';
import { askToDiscard } from './Dialog';
import { X } from './icons';
import { Heading } from './Label';
import { Column, Row } from './Layout';

export const InsideSheet = createContext(false);

const openSheets = createStore(0);

/** Draws sheets over the app, which screen readers then skip. A sheet's content sees only the contexts above this. */
export function SheetHost({ children }: { children: ReactNode }) {
  return (
    <BottomSheetModalProvider>
      <View
        aria-hidden={openSheets.useValue() > 0}
        collapsable={false}
        style={styles.fill}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

// The library's own handle and ground announce themselves in English.
const Handle = () => <View style={styles.handle} />;
const Ground = ({ style }: ViewProps) => (
  <View style={[style, styles.ground]} />
);

interface SheetProps {
  title: string;
  /** Asks before closing, as something has been typed. */
  guarded?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, guarded, onClose, children }: SheetProps) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const sheet = useRef<BottomSheetModal>(null);

  const leave = useCallback(async () => {
    if (!guarded || (await askToDiscard())) {
      sheet.current?.dismiss();
    }
  }, [guarded]);
  useBackPress(leave);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    openSheets.set(openSheets.get() + 1);
    return () => openSheets.set(openSheets.get() - 1);
  }, []);

  const renderScrim = useCallback(
    () => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={leave}
        style={styles.scrim}
      />
    ),
    [leave],
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      topInset={insets.top + space.xl}
      enablePanDownToClose={!guarded}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      handleComponent={Handle}
      backgroundComponent={Ground}
      backdropComponent={renderScrim}
      // It also fires after an unmounted sheet has slid away, when another may be open.
      onDismiss={() => sheet.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          style={[gutter, { paddingBottom: insets.bottom + space.xl }]}
        >
          <Row style={styles.top}>
            <Heading maxFontSizeMultiplier={1.5} style={styles.fill}>
              {title}
            </Heading>
            <IconButton
              icon={X}
              label={t('common.close')}
              color={colors.muted}
              onPress={leave}
            />
          </Row>
          <InsideSheet value>{children}</InsideSheet>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const SLIDE = { duration: 200 };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { marginEnd: -space.md, marginBottom: -space.sm },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
});
