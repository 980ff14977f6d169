import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '../../api/reads';
import { useLocale } from '../../i18n';
import { TOUCH_TARGET, colors, space } from '../../theme';
import { IconButton } from '../Button';
import { ChevronLeft } from '../icons';
import { Heading } from '../Label';
import { Row } from '../Layout';
import { Loaded, useShown } from '../States';
import { Frame } from './Frame';
import { Scroller } from './Scroller';

interface InnerFrameProps {
  title: string;
  /** An icon button at the bar's end. */
  action?: ReactNode;
  /** Replaces going back. */
  onBack?(): void;
  children: ReactNode;
}

/** Any screen below a tab's first: an indigo bar with a way back. */
export function InnerFrame({
  title,
  action,
  onBack,
  children,
}: InnerFrameProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Frame color={colors.brand}>
      <Row gap="none" style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          mirrors
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
        <Heading
          variant="bar"
          color={colors.white}
          center
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Heading>
        <View style={styles.action}>{action}</View>
      </Row>
      <View style={styles.page}>{children}</View>
    </Frame>
  );
}

interface DetailFrameProps<T> {
  title: string;
  reading: Reading<T>;
  renderAction?(data: T): ReactNode;
  renderFooter?(data: T): ReactNode;
  children(data: T): ReactNode;
}

/** An inner screen about one thing, with its waiting, offline and refused states. */
export function DetailFrame<T>({
  title,
  reading,
  renderAction,
  renderFooter,
  children,
}: DetailFrameProps<T>) {
  const { data } = useShown(reading);
  return (
    <InnerFrame title={title} action={data && renderAction?.(data)}>
      <Scroller refreshes={reading}>
        <Loaded reading={reading}>{children}</Loaded>
      </Scroller>
      {data && renderFooter?.(data)}
    </InnerFrame>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs },
  title: { flex: 1 },
  action: { width: TOUCH_TARGET },
  page: { flex: 1, backgroundColor: colors.page },
});
