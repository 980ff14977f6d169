import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { checkConnection, useOnline } from '../api/connection';
import { explain, hasCode, isUnanswered } from '../api/errors';
import type { Reading } from '../api/reads';
import { useLocale } from '../i18n';
import { colors, space, type Tone } from '../theme';
import { Button, ButtonRow } from './Button';
import { IconDisc, type Icon } from './Glyph';
import { CircleAlert, WifiOff } from './icons';
import { Heading, Label } from './Label';
import { Column } from './Layout';
import { Notice } from './Notice';

export interface EmptyStateProps {
  icon: Icon;
  title: string;
  /** What to do next, or why there is nothing. */
  hint?: string;
  tone?: Tone;
  action?: { title: string; onPress(): unknown };
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <Column align="center" style={styles.roomy}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <Column gap="xs" style={styles.words}>
        <Heading variant="lead" center>
          {title}
        </Heading>
        {!!hint && (
          <Label muted center>
            {hint}
          </Label>
        )}
      </Column>
      {action && (
        <ButtonRow>
          <Button {...action} />
        </ButtonRow>
      )}
    </Column>
  );
}

function Spinner() {
  const { t } = useLocale();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.brand}
      size="large"
      style={styles.roomy}
    />
  );
}

/** What can be shown of a read: its data unless the server has refused it, and whether that data is old. */
export function useShown<T>({ data, error }: Reading<T>) {
  const online = useOnline();
  const refused = error !== null && !isUnanswered(error);
  return {
    data: refused ? undefined : data,
    cutOff: !refused && (!online || error !== null),
  };
}

export function OfflineBanner({ reading }: { reading: Reading }) {
  const { t } = useLocale();
  const { data, cutOff } = useShown(reading);
  return (
    cutOff &&
    data !== undefined && (
      <Notice
        tone="warning"
        icon={WifiOff}
        text={t('offline.banner', {
          at: new Date(reading.dataUpdatedAt).toISOString(),
        })}
      />
    )
  );
}

/** Why a read has nothing to show: it is on its way, out of reach or refused. */
export function Missing({ reading }: { reading: Reading }) {
  const { t } = useLocale();
  const online = useOnline();
  const action = {
    title: t('common.retry'),
    onPress: online ? reading.refetch : checkConnection,
  };
  if (!online || hasCode(reading.error, 'offline')) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('errors.offline')}
        hint={t('offline.notSaved')}
        action={action}
      />
    );
  }
  return reading.error ? (
    <EmptyState
      icon={CircleAlert}
      tone="neutral"
      title={explain(reading.error)}
      action={action}
    />
  ) : (
    <Spinner />
  );
}

/** Shows a read's data under the offline banner, or why there is none. */
export function Loaded<T>({
  reading,
  children,
}: {
  reading: Reading<T>;
  children(data: T): ReactNode;
}) {
  const { data } = useShown(reading);
  return data === undefined ? (
    <Missing reading={reading} />
  ) : (
    <>
      <OfflineBanner reading={reading} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingVertical: space.xxl },
  words: { alignSelf: 'stretch' },
});
