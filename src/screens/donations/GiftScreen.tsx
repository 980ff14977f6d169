import type { Donation } from '@himma/contract';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { continuePayment, useGiftOutcome } from '../../api/donations';
import {
  Button,
  Card,
  Entry,
  EntryFrame,
  InnerFrame,
  Missing,
  OfflineBanner,
  Scroller,
} from '../../components';
import { useLocale } from '../../i18n';
import { amountOf, shownStatus } from './GiftCard';
import { PaymentPage } from './PaymentPage';
import { ResultEmblem } from './ResultEmblem';

const tones = {
  paid: 'success',
  requested: 'success',
  pending: 'warning',
  failed: 'danger',
} as const;

function outcomeOf(gift: Donation): keyof typeof tones {
  const status = shownStatus(gift);
  if (status === 'paid' || status === 'failed') {
    return status;
  }
  return gift.method === 'cash' ? 'requested' : 'pending';
}

function Result({
  id,
  onPay,
}: {
  id: string;
  onPay(url: string | null): void;
}) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const reading = useGiftOutcome(id);
  const gift = reading.data;
  if (!gift) {
    return (
      <InnerFrame title={t('gift.one')}>
        <Scroller>
          <Missing reading={reading} />
        </Scroller>
      </InnerFrame>
    );
  }
  const outcome = outcomeOf(gift);
  const tone = tones[outcome];
  const follow = () =>
    navigation.dispatch(StackActions.popTo('Donation', { id }));

  return (
    <EntryFrame
      emblem={<ResultEmblem tone={tone} />}
      title={t(`result.${outcome}Title`)}
      subtitle={t(`result.${outcome}Text`)}
    >
      <OfflineBanner reading={reading} />
      <Card tone={tone}>
        <Entry name={t('money.amount')} value={format.money(amountOf(gift))} />
        <Entry name={t('cases.one')} value={gift.case.title} reads="own" />
        <Entry
          name={t('common.status')}
          value={t(`status.${shownStatus(gift)}`)}
        />
      </Card>
      {outcome !== 'failed' && (
        <Button title={t('result.follow')} size="entry" onPress={follow} />
      )}
      {gift.payable && (
        <Button
          title={t('result.notPaidYet')}
          variant="soft"
          onPress={async () => onPay((await continuePayment(id)).checkout_url)}
        />
      )}
      <Button
        title={t(outcome === 'failed' ? 'common.goBack' : 'common.done')}
        size="entry"
        variant={outcome === 'failed' ? 'solid' : 'plain'}
        onPress={navigation.goBack}
      />
    </EntryFrame>
  );
}

/** A gift being made: its payment page, where it has one, and then its result. */
export function GiftScreen({
  route,
}: StaticScreenProps<{ id: string; checkoutUrl?: string | null }>) {
  const [url, setUrl] = useState(route.params.checkoutUrl);
  return url ? (
    <PaymentPage url={url} onEnd={() => setUrl(null)} />
  ) : (
    <Result id={route.params.id} onPay={setUrl} />
  );
}
