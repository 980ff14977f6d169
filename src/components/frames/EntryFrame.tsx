import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Heading, Label } from '../Label';
import { Column } from '../Layout';
import { Logo } from '../Logo';
import { Frame } from './Frame';
import { Scroller } from './Scroller';

interface EntryFrameProps {
  title: string;
  subtitle: string;
  /** Shown in place of the logo. */
  emblem?: ReactNode;
  children?: ReactNode;
}

/** A white, centred screen: signing in, results, and what stops the whole app. */
export function EntryFrame({
  title,
  subtitle,
  emblem = <Logo />,
  children,
}: EntryFrameProps) {
  return (
    <Frame color={colors.white}>
      <StatusBar barStyle="dark-content" />
      <Scroller centered>
        <Column align="center">{emblem}</Column>
        <Column gap="sm" aria-live="polite" style={styles.words}>
          <Heading variant="title" center maxFontSizeMultiplier={1.5}>
            {title}
          </Heading>
          <Label variant="reading" muted center>
            {subtitle}
          </Label>
        </Column>
        {children}
      </Scroller>
    </Frame>
  );
}

const styles = StyleSheet.create({ words: { marginBottom: space.sm } });
