import { useEffect } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { i18n, useLocale } from '../i18n';
import { colors, radius, shadows, space } from '../theme';
import { createStore } from '../utils/store';
import { Button } from './Button';
import { IconDisc, type Icon } from './Glyph';
import { Check, TriangleAlert } from './icons';
import { Heading, Label } from './Label';
import { Column, Mirrored } from './Layout';

interface Question {
  title: string;
  text: string;
  /** The words for going ahead. */
  yes: string;
  /** The words for not. */
  no?: string;
  tone?: 'brand' | 'warning' | 'danger';
  icon?: Icon;
}

const asked = createStore<
  (Question & { answer(agreed: boolean): void }) | null
>(null);

/** Asks in the app's one dialog. */
export function ask(question: Question) {
  return new Promise<boolean>(resolve => {
    const open = {
      ...question,
      answer(agreed: boolean) {
        resolve(agreed);
        // A question that follows at once takes this one's place: iOS cannot open a modal while another closes.
        setTimeout(() => asked.get() === open && asked.set(null));
      },
    };
    asked.set(open);
  });
}

export const askToDiscard = () =>
  ask({
    title: i18n.t('discard.title'),
    text: i18n.t('discard.text'),
    yes: i18n.t('discard.yes'),
    no: i18n.t('discard.no'),
    tone: 'danger',
  });

export function DialogHost() {
  const { t } = useLocale();
  const question = asked.useValue();
  useEffect(() => () => asked.set(null), []);
  if (!question) {
    return null;
  }
  const {
    title,
    text,
    yes,
    no = t('common.goBack'),
    tone = 'brand',
    icon = tone === 'brand' ? Check : TriangleAlert,
    answer,
  } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <Mirrored style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.center}>
          <Column style={styles.panel}>
            <Column align="center">
              <IconDisc icon={icon} tone={tone} size={80} halo />
            </Column>
            <Column gap="sm">
              <Heading center maxFontSizeMultiplier={1.5}>
                {title}
              </Heading>
              <Label color={colors.body} center>
                {text}
              </Label>
            </Column>
            <Column gap="xs">
              <Button
                title={yes}
                tone={tone === 'danger' ? 'danger' : 'brand'}
                onPress={() => answer(true)}
              />
              <Button
                title={no}
                variant="plain"
                onPress={() => answer(false)}
              />
            </Column>
          </Column>
        </ScrollView>
      </Mirrored>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 56,
  },
  panel: {
    width: '100%',
    maxWidth: 340,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    ...shadows.floating,
  },
});
