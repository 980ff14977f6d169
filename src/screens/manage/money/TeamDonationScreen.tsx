import { OPEN_PICK_UP, canMove } from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMe } from '../../../api/account';
import {
  acceptGatewayAmount,
  assignPickUp,
  changeDonation,
  logDonorCall,
  useDonation,
  type KnownDonation,
} from '../../../api/donations';
import {
  Button,
  ButtonRow,
  Card,
  DangerRow,
  Detail,
  DetailFrame,
  Entry,
  Footer,
  LinkRow,
  Notice,
  RowGroup,
  ask,
} from '../../../components';
import {
  CircleX,
  HandHeart,
  Pencil,
  ReceiptText,
  User,
} from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { useSheets } from '../../../utils/useSheets';
import { DoorCode } from '../../donations/DoorCode';
import { GiftCard } from '../../donations/GiftCard';
import { PickUpFacts } from '../../donations/PickUpFacts';
import { GiftTimeline } from '../../donations/Timelines';
import { FollowUp } from '../follow-up/FollowUp';
import { ScheduleButton } from '../follow-up/ScheduleButton';
import { CorrectionSheet, ReceiveSheet } from './AmountSheets';

function GatewayFacts({ gift }: { gift: KnownDonation }) {
  const { t } = useLocale();
  const taken = gift.gateway?.amount_iqd ?? 0;

  async function accept() {
    if (
      await ask({
        tone: 'warning',
        title: t('flagged.accept'),
        text: t('flagged.acceptEffect', { amount: taken }),
        yes: t('flagged.accept'),
      })
    ) {
      await acceptGatewayAmount(gift.id);
    }
  }

  return (
    gift.gateway && (
      <Card>
        {gift.flagged && (
          <Notice
            tone="warning"
            text={t('flagged.notice', { chosen: gift.amount_iqd, taken })}
          />
        )}
        <Entry
          name={t('flagged.reference')}
          value={gift.gateway.payment_ref}
          reads="ltr"
        />
        {gift.flagged && (
          <Button title={t('flagged.accept')} onPress={accept} />
        )}
      </Card>
    )
  );
}

export function TeamDonationScreen({
  route,
}: StaticScreenProps<{ id: string }>) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const me = useMe();
  const { id } = route.params;
  const sheets = useSheets<'receive' | 'correct'>();

  const isOwn = (gift: KnownDonation) =>
    gift.user_id === me.id || gift.case.poster_id === me.poster?.id;
  const isOpen = (gift: KnownDonation) =>
    OPEN_PICK_UP.includes(gift.status) && !isOwn(gift);

  async function cancel({ version }: KnownDonation) {
    if (
      await ask({
        tone: 'danger',
        title: t('cash.cancelTitle'),
        text: t('followUp.willBeTold'),
        yes: t('cash.cancel'),
      })
    ) {
      await changeDonation(id, { status: 'cancelled', version });
    }
  }

  const renderFooter = (gift: KnownDonation) =>
    canMove('donation', gift.status, 'received', 'staff') &&
    !isOwn(gift) && (
      <Footer>
        <ButtonRow>
          {isOpen(gift) && (
            <ScheduleButton
              booked={gift.collection_at}
              onSchedule={collection_at =>
                changeDonation(id, {
                  status: 'collection_scheduled',
                  collection_at,
                  version: gift.version,
                })
              }
            />
          )}
          <Button
            title={t('receive.action')}
            variant={gift.status === 'collection_scheduled' ? 'solid' : 'soft'}
            onPress={sheets.opener('receive')}
          />
        </ButtonRow>
      </Footer>
    );

  return (
    <DetailFrame
      title={t('gift.one')}
      reading={useDonation(id)}
      renderFooter={renderFooter}
    >
      {gift => (
        <>
          {isOwn(gift) && <Notice text={t('errors.own_item')} />}
          {isOpen(gift) && gift.case.status !== 'open' && (
            <Notice tone="warning" text={t('receive.caseOver')} />
          )}
          {isOpen(gift) && !gift.case.poster_verified && (
            <Notice tone="warning" text={t('receive.posterSuspended')} />
          )}
          <GiftCard gift={gift}>
            <Detail icon={User} reads="own">
              {gift.donor_name ?? t('common.deletedAccount')}
            </Detail>
          </GiftCard>
          <GatewayFacts gift={gift} />
          <DoorCode
            gift={gift}
            reader={gift.user_id === me.id ? 'donor' : 'collector'}
          />
          <FollowUp
            subject={gift}
            name={gift.donor_name}
            phone={gift.donor_phone}
            open={isOpen(gift)}
            onAssign={body => assignPickUp(id, body)}
            onCall={body => logDonorCall(id, body)}
          />
          <PickUpFacts gift={gift} />
          <GiftTimeline gift={gift} />
          <RowGroup>
            <LinkRow
              icon={HandHeart}
              title={t('cases.see')}
              onPress={() => navigate('Case', { id: gift.case_id })}
            />
            {gift.receipt_number !== null && (
              <LinkRow
                icon={ReceiptText}
                title={t('receipt.title')}
                onPress={() => navigate('Receipt', { id })}
              />
            )}
            {gift.status === 'received' && !isOwn(gift) && (
              <LinkRow
                icon={Pencil}
                title={t('correction.action')}
                hint={
                  gift.assignee?.id === me.id
                    ? t('errors.second_person_needed')
                    : undefined
                }
                disabled={gift.assignee?.id === me.id}
                onPress={sheets.opener('correct')}
              />
            )}
            {isOpen(gift) && (
              <DangerRow
                icon={CircleX}
                title={t('cash.cancel')}
                onPress={() => cancel(gift)}
              />
            )}
          </RowGroup>
          {sheets.shown === 'receive' && (
            <ReceiveSheet gift={gift} onClose={sheets.close} />
          )}
          {sheets.shown === 'correct' && (
            <CorrectionSheet gift={gift} onClose={sheets.close} />
          )}
        </>
      )}
    </DetailFrame>
  );
}
