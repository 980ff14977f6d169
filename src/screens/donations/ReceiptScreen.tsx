import { ownDirection } from '@himma/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useDonation, type KnownDonation } from '../../api/donations';
import {
  Button,
  Card,
  Column,
  DetailFrame,
  Entry,
  Footer,
  Heading,
  IconDisc,
  Label,
} from '../../components';
import { ReceiptText, Share2 } from '../../components/icons';
import { useLocale } from '../../i18n';
import { useDevice } from '../../utils/device';
import { amountOf } from './GiftCard';

export function ReceiptScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t, format } = useLocale();
  const { share } = useDevice();

  const linesOf = (gift: KnownDonation) =>
    [
      {
        name: t('receipt.number'),
        value: gift.receipt_number && format.digits(gift.receipt_number),
      },
      { name: t('cases.one'), value: gift.case.title ?? t('cases.removed') },
      { name: t('gift.donor'), value: gift.donor_name },
      {
        name: t('receipt.date'),
        value: gift.settled_at && format.dateTime(gift.settled_at),
      },
      { name: t('receipt.method'), value: t(`method.${gift.method}`) },
      { name: t('receipt.collector'), value: gift.assignee?.name },
      {
        name: t('receipt.firstRecorded'),
        value:
          gift.corrections?.[0] && format.money(gift.corrections[0].from_iqd),
      },
      {
        name: t('receipt.reference'),
        value: gift.id.slice(0, 8).toUpperCase(),
      },
    ].filter((line): line is { name: string; value: string } => !!line.value);

  const asText = (gift: KnownDonation) =>
    [
      t('receipt.heading'),
      format.money(amountOf(gift)),
      ...linesOf(gift).map(
        ({ name, value }) => `${name}: ${ownDirection(value)}`,
      ),
    ].join('\n');

  return (
    <DetailFrame
      title={t('receipt.title')}
      reading={useDonation(route.params.id)}
      renderFooter={gift => (
        <Footer>
          <Button
            title={t('receipt.share')}
            icon={Share2}
            size="large"
            onPress={() => share(asText(gift))}
          />
        </Footer>
      )}
    >
      {gift => (
        <>
          <Column gap="xs" align="center">
            <IconDisc icon={ReceiptText} tone="success" size={80} />
            <Label muted center>
              {t('receipt.heading')}
            </Label>
            <Heading variant="title" center maxFontSizeMultiplier={1.2}>
              {format.money(amountOf(gift))}
            </Heading>
          </Column>
          <Card>
            {linesOf(gift).map(line => (
              <Entry key={line.name} {...line} reads="own" />
            ))}
          </Card>
        </>
      )}
    </DetailFrame>
  );
}
