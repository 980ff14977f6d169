import { canMove } from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { changeDonation, useDonation } from '../../api/donations';
import {
  DangerRow,
  DetailFrame,
  Footer,
  LinkRow,
  Notice,
  RowGroup,
  ask,
} from '../../components';
import { CircleX, HandHeart, ReceiptText } from '../../components/icons';
import { useLocale } from '../../i18n';
import { CallTeamRow } from '../account/CallTeamRow';
import { ContinuePayment } from './ContinuePayment';
import { DoorCode } from './DoorCode';
import { GiftCard } from './GiftCard';
import { PickUpFacts } from './PickUpFacts';
import { GiftTimeline } from './Timelines';

export function DonationScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id } = route.params;

  async function cancel() {
    if (
      await ask({
        tone: 'danger',
        title: t('cash.cancelTitle'),
        text: t('cash.cancelText'),
        yes: t('cash.cancel'),
      })
    ) {
      await changeDonation(id, { status: 'cancelled' });
    }
  }

  return (
    <DetailFrame
      title={t('gift.one')}
      reading={useDonation(id)}
      renderFooter={gift =>
        gift.payable && (
          <Footer>
            <ContinuePayment id={id} />
          </Footer>
        )
      }
    >
      {gift => (
        <>
          <GiftCard gift={gift} />
          {gift.flagged && (
            <Notice tone="warning" text={t('gift.flaggedNotice')} />
          )}
          {gift.status === 'collection_requested' && (
            <Notice text={t('result.requestedText')} />
          )}
          <DoorCode gift={gift} reader="donor" />
          <GiftTimeline gift={gift} />
          <RowGroup>
            {gift.receipt_number !== null && (
              <LinkRow
                icon={ReceiptText}
                title={t('receipt.title')}
                onPress={() => navigation.navigate('Receipt', { id })}
              />
            )}
            {gift.case.poster_verified && (
              <LinkRow
                icon={HandHeart}
                title={t('cases.see')}
                onPress={() =>
                  navigation.navigate('Case', { id: gift.case_id })
                }
              />
            )}
            <CallTeamRow />
            {canMove('donation', gift.status, 'cancelled', 'owner') && (
              <DangerRow
                icon={CircleX}
                title={t('cash.cancel')}
                onPress={cancel}
              />
            )}
          </RowGroup>
          <PickUpFacts gift={gift} withPhone />
        </>
      )}
    </DetailFrame>
  );
}
