import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../api/inbox';
import { useLocale } from '../../i18n';
import { colors, radius, space, useGutter } from '../../theme';
import { CountBadge } from '../Badge';
import { IconButton } from '../Button';
import { Bell } from '../icons';
import { Heading, Label } from '../Label';
import { Column, Row } from '../Layout';
import { Frame } from './Frame';

function InboxBell() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unread ? t('inbox.bellUnread', { unread }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
        style={styles.bell}
      />
      <View aria-hidden style={styles.count}>
        <CountBadge count={unread} tone="danger" />
      </View>
    </View>
  );
}

/** A tab's first screen: an indigo header over a pale sheet. */
export function HomeFrame({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}) {
  return (
    <Frame color={colors.brand}>
      <Row style={[styles.header, useGutter()]}>
        <Column gap="none" grow>
          <Heading color={colors.white} maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
          <Label color={colors.brandTrack} maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Label>
        </Column>
        <InboxBell />
      </Row>
      <View style={styles.sheet}>{children}</View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.lg },
  bell: { borderRadius: radius.pill, backgroundColor: colors.brandLight },
  count: {
    position: 'absolute',
    top: -space.xs,
    end: -space.xs,
    pointerEvents: 'none',
  },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
});
