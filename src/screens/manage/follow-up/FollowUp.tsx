import {
  CALL_OUTCOMES,
  newCall,
  type Assignment,
  type Call,
  type NewCall,
  type VolunteerRow,
} from '@himma/contract';
import { useMe } from '../../../api/account';
import { useTeam } from '../../../api/team';
import {
  CallRow,
  Card,
  ChipsField,
  ChoiceSheet,
  Column,
  FormSheet,
  Label,
  LinkRow,
  RowGroup,
  Section,
  TextField,
  useForm,
} from '../../../components';
import {
  Hand,
  MessageSquare,
  NotebookPen,
  UserCheck,
} from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { useSheets } from '../../../utils/useSheets';

type Followed = Pick<VolunteerRow, 'assignee' | 'last_call' | 'version'> & {
  calls?: Call[];
};

/** Who has a pick-up or volunteer and how the last call went, in a few words. */
export function useFollowUpLine({ assignee, last_call }: Followed) {
  const { t } = useLocale();
  const mine = useMe().id === assignee?.id;
  const who = assignee
    ? t(mine ? 'followUp.withYou' : 'followUp.with', {
        name: assignee.name ?? t('common.deletedAccount'),
      })
    : t('followUp.unassigned');
  return last_call
    ? t('common.pair', {
        first: who,
        second: t(`callOutcome.${last_call.outcome}`),
      })
    : who;
}

function CallSheet({
  onCall,
  onClose,
}: {
  onCall(call: NewCall): Promise<unknown>;
  onClose(): void;
}) {
  const { t } = useLocale();
  const form = useForm(newCall, { outcome: undefined, note: '' }, call =>
    onCall(call).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('followUp.logCall')}
      action={t('common.save')}
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="outcome"
        label={t('followUp.outcome')}
        options={CALL_OUTCOMES.map(value => ({
          value,
          label: t(`callOutcome.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="note"
        icon={MessageSquare}
        label={t('common.optional', { label: t('fields.note') })}
      />
    </FormSheet>
  );
}

function HandOverSheet(props: {
  chosen: string | null;
  onChoose(id: string | null): unknown;
  onClose(): void;
}) {
  const { t } = useLocale();
  const colleagues =
    useTeam().data?.flatMap(({ id, name, active }) =>
      active && name ? [{ value: id, label: name, reads: 'own' as const }] : [],
    ) ?? [];
  return (
    <ChoiceSheet
      {...props}
      title={t('followUp.handOver')}
      options={[...colleagues, { value: null, label: t('followUp.release') }]}
    />
  );
}

function Calls({ calls }: { calls: Call[] }) {
  const { t, format } = useLocale();
  return (
    <Section title={t('followUp.calls')}>
      <Card>
        {calls.map(call => (
          <Column key={call.id} gap="none" align="flex-start">
            <Label variant="label">{t(`callOutcome.${call.outcome}`)}</Label>
            {!!call.note && <Label reads="own">{call.note}</Label>}
            <Label variant="caption" muted>
              {t('common.pair', {
                first: call.by.name ?? t('common.deletedAccount'),
                second: format.dateTime(call.at),
              })}
            </Label>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

interface FollowUpProps {
  subject: Followed;
  name: string | null;
  phone: string | null;
  /** Whether it is still under way, and this reader may handle it. */
  open: boolean;
  onAssign(assignment: Assignment): Promise<unknown>;
  onCall(call: NewCall): Promise<unknown>;
}

/** Calling a donor or a volunteer, which one staff member does at a time. */
export function FollowUp({
  subject,
  name,
  phone,
  open,
  onAssign,
  onCall,
}: FollowUpProps) {
  const { t } = useLocale();
  const me = useMe();
  const sheets = useSheets<'call' | 'handOver'>();
  const { assignee, version, calls } = subject;
  const line = useFollowUpLine(subject);
  const assignTo = (assignee_id: string | null) =>
    onAssign({ assignee_id, version });
  const colleagueHasIt = open && !!assignee && assignee.id !== me.id;

  /** Takes the person before the phone rings, and has the log ready for afterwards. */
  async function beforeCall() {
    if (open) {
      await (assignee ?? assignTo(me.id));
      sheets.opener('call')();
    }
  }

  return (
    <>
      {!!phone && (
        <RowGroup>
          {open &&
            (assignee ? (
              <LinkRow
                icon={UserCheck}
                title={t('followUp.handOver')}
                hint={line}
                onPress={sheets.opener('handOver')}
              />
            ) : (
              <LinkRow
                icon={Hand}
                title={t('followUp.take')}
                hint={line}
                onPress={() => assignTo(me.id)}
              />
            ))}
          {!colleagueHasIt && (
            <CallRow
              title={t('followUp.call', { name: name ?? '' })}
              phone={phone}
              before={beforeCall}
            />
          )}
          {open && !colleagueHasIt && (
            <LinkRow
              icon={NotebookPen}
              title={t('followUp.logCall')}
              onPress={sheets.opener('call')}
            />
          )}
        </RowGroup>
      )}
      {!!calls?.length && <Calls calls={calls} />}
      {sheets.shown === 'call' && (
        <CallSheet onCall={onCall} onClose={sheets.close} />
      )}
      {sheets.shown === 'handOver' && (
        <HandOverSheet
          chosen={assignee?.id ?? null}
          onChoose={assignTo}
          onClose={sheets.close}
        />
      )}
    </>
  );
}
