import {
  field,
  transferRange,
  type HandIn,
  type TeamMember,
} from '@himma/contract';
import { useState } from 'react';
import { z } from 'zod';
import { useMe } from '../../../api/account';
import { decideHandIn, declareHandIn, useHandIns } from '../../../api/ledger';
import { useTeam } from '../../../api/team';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  Detail,
  Entry,
  FormSheet,
  Heading,
  InnerFrame,
  Label,
  MoneyField,
  PagedList,
  Row,
  StatusBadge,
  ask,
  useForm,
} from '../../../components';
import { UserCheck, User, Wallet } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { colors } from '../../../theme';

const amount = z.object({ amount_iqd: field.typedWhole(transferRange) });
const undeclared = (member: TeamMember) =>
  member.held_iqd - member.handing_in_iqd;

function HandInSheet({
  member,
  onClose,
}: {
  member: TeamMember;
  onClose(): void;
}) {
  const { t, format } = useLocale();
  const form = useForm(
    amount,
    { amount_iqd: format.digits(undeclared(member)) },
    values =>
      declareHandIn({ ...values, collector_id: member.id }).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('custody.handIn')}
      hint={t('custody.handInHint')}
      action={t('custody.handIn')}
      onClose={onClose}
    >
      <MoneyField form={form} name="amount_iqd" label={t('fields.amount')} />
    </FormSheet>
  );
}

function Balance({ member, mine }: { member: TeamMember; mine: boolean }) {
  const { t, format } = useLocale();
  const [open, setOpen] = useState(false);
  const held = format.money(Math.max(0, member.held_iqd));
  return (
    <Card tone={mine ? 'brand' : undefined}>
      {mine ? (
        <Column gap="none">
          <Label color={colors.body}>{t('custody.youHold')}</Label>
          <Label
            variant="title"
            color={colors.brand}
            maxFontSizeMultiplier={1.2}
          >
            {held}
          </Label>
        </Column>
      ) : (
        <Entry name={member.name ?? t('common.deletedAccount')} value={held} />
      )}
      {member.held_iqd < 0 && (
        <Label color={colors.body}>
          {t('custody.surplus', { amount: -member.held_iqd })}
        </Label>
      )}
      {(mine || !member.active) && undeclared(member) > 0 && (
        <Button
          title={t(mine ? 'custody.handIn' : 'custody.forFormer')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <HandInSheet member={member} onClose={() => setOpen(false)} />}
    </Card>
  );
}

function HandInCard({ handIn }: { handIn: HandIn }) {
  const { t, format } = useLocale();
  const mine = [handIn.collector.id, handIn.declared_by].includes(useMe().id);
  const name = handIn.collector.name ?? t('common.deletedAccount');
  const decided = handIn.confirmed ? 'confirmed' : 'declined';

  async function decide(decision: 'confirm' | 'decline') {
    const title = t(`custody.${decision}`);
    if (
      await ask({
        tone: decision === 'confirm' ? 'brand' : 'danger',
        title,
        text: t(`custody.${decision}Effect`, {
          amount: handIn.amount_iqd,
          name,
        }),
        yes: title,
      })
    ) {
      await decideHandIn(handIn.id, decision === 'confirm');
    }
  }

  return (
    <Card>
      <Row spread>
        <Label variant="lead">{format.money(handIn.amount_iqd)}</Label>
        <StatusBadge
          status={handIn.confirmed === null ? 'unconfirmed' : decided}
        />
      </Row>
      <Column gap="xs">
        <Detail icon={User} reads="own">
          {name}
        </Detail>
        {handIn.decided_by && (
          <Detail icon={UserCheck}>
            {t('custody.decidedBy', {
              name: handIn.decided_by.name ?? t('common.deletedAccount'),
            })}
          </Detail>
        )}
        <Label variant="caption" muted>
          {format.dateTime(handIn.created_at)}
        </Label>
      </Column>
      {handIn.confirmed === null && (
        <ButtonRow>
          <Button
            title={t(mine ? 'custody.withdraw' : 'custody.decline')}
            variant="soft"
            tone="danger"
            onPress={() =>
              mine ? decideHandIn(handIn.id, false) : decide('decline')
            }
          />
          {!mine && (
            <Button
              title={t('custody.confirm')}
              onPress={() => decide('confirm')}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

export function CustodyScreen() {
  const { t } = useLocale();
  const me = useMe();
  const team = useTeam().data ?? [];
  const holders = [
    ...team.filter(({ id }) => id === me.id),
    ...team.filter(({ id, held_iqd }) => id !== me.id && held_iqd !== 0),
  ];
  return (
    <InnerFrame title={t('custody.title')}>
      <PagedList
        list={useHandIns()}
        renderRow={handIn => <HandInCard handIn={handIn} />}
        empty={{ icon: Wallet, title: t('custody.none') }}
      >
        {holders.map(member => (
          <Balance key={member.id} member={member} mine={member.id === me.id} />
        ))}
        <Heading variant="lead">{t('custody.handIns')}</Heading>
      </PagedList>
    </InnerFrame>
  );
}
