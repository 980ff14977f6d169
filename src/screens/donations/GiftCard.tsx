import type { Donation } from '@himma/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  Detail,
  IconDisc,
  Label,
  Row,
  StatusBadge,
} from '../../components';
import { CalendarClock } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';
import { methodIcons } from './DonateSheet';

export const amountOf = (gift: Donation) =>
  gift.received_iqd ?? gift.amount_iqd;

/** Money was taken for a flagged gift, so it must look neither unpaid nor failed. */
export const shownStatus = (gift: Donation) =>
  gift.flagged ? 'flagged' : gift.status;

export function GiftCard({
  gift,
  onPress,
  children,
}: {
  gift: Donation;
  onPress?(): void;
  children?: ReactNode;
}) {
  const { t, format } = useLocale();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconDisc icon={methodIcons[gift.method]} />
        <Column gap="none" grow align="flex-start">
          <Label variant="lead" maxFontSizeMultiplier={1.5}>
            {format.money(amountOf(gift))}
          </Label>
          <Label color={colors.body} reads="own">
            {gift.case.title ?? t('cases.removed')}
          </Label>
        </Column>
      </Row>
      {gift.status === 'collection_scheduled' && (
        <Detail icon={CalendarClock}>
          {format.dateTime(gift.collection_at!)}
        </Detail>
      )}
      {children}
      <Row spread>
        <Label variant="caption" muted>
          {t('common.pair', {
            first: t(`method.${gift.method}`),
            second: format.date(gift.created_at),
          })}
        </Label>
        <StatusBadge status={shownStatus(gift)} />
      </Row>
    </Card>
  );
}
