import {
  baghdadDay,
  canMove,
  daysAfter,
  priorityRange,
  requestContent,
} from '@himma/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  changeRequest,
  postAgain,
  type KnownRequest,
} from '../../../api/blood';
import {
  ChoiceSheet,
  DateField,
  FormSheet,
  LinkRow,
  RowGroup,
  Section,
  useForm,
} from '../../../components';
import { ListOrdered, Pencil, Repeat, Users } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { useSheets } from '../../../utils/useSheets';
import { CloseRow } from '../CloseRow';
import { ReviewFooter } from '../ReviewFooter';
import { AlertReach } from './AlertReach';

const again = requestContent.pick({ needed_by: true });

function PostAgainSheet({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const form = useForm(
    again,
    { needed_by: daysAfter(baghdadDay(Date.now()), 3) },
    async ({ needed_by }) => {
      const posted = await postAgain(id, needed_by);
      onClose();
      navigation.dispatch(StackActions.replace('Request', { id: posted.id }));
    },
  );
  return (
    <FormSheet
      form={form}
      title={t('blood.postAgain')}
      hint={t('blood.postAgainHint')}
      action={t('blood.postAgain')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="needed_by"
        label={t('fields.neededBy')}
        mode="date"
        only="future"
      />
    </FormSheet>
  );
}

export function RequestReview({
  request: { id, version, urgency },
}: {
  request: KnownRequest;
}) {
  const { t } = useLocale();
  return (
    <ReviewFooter
      effect={t(
        urgency === 'normal' ? 'review.requestEffect' : 'review.urgentEffect',
      )}
      onApprove={() => changeRequest(id, { status: 'open', version })}
      onReject={reject_reason =>
        changeRequest(id, { status: 'closed', reject_reason, version })
      }
    />
  );
}

/** What its owner and staff can do with a blood request. */
export function RequestTools({
  request,
  standing,
}: {
  request: KnownRequest;
  standing: 'owner' | 'staff';
}) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const sheets = useSheets<'priority' | 'again'>();
  const { id, status, version } = request;
  const isStaff = standing === 'staff';
  const live = canMove('request', status, 'closed', standing);
  const priorities = Array.from({ length: priorityRange.max }, (_, at) => ({
    value: at + 1,
    label: t('blood.priorityOf', { priority: at + 1 }),
  }));

  return (
    <>
      {request.alerts &&
        !!request.approved_at &&
        request.urgency !== 'normal' && (
          <AlertReach request={request} alerts={request.alerts} />
        )}
      <Section title={t('tabs.manage')}>
        <RowGroup>
          {isStaff && !!request.approved_at && (
            <LinkRow
              icon={Users}
              title={t('manage.volunteers')}
              count={request.active_volunteers}
              onPress={() => navigate('RequestVolunteers', { id })}
            />
          )}
          {isStaff && live && (
            <LinkRow
              icon={ListOrdered}
              title={t('blood.setPriority')}
              hint={t('blood.priorityOf', { priority: request.priority })}
              onPress={sheets.opener('priority')}
            />
          )}
          {(isStaff ? live : status === 'pending_review') && (
            <LinkRow
              icon={Pencil}
              title={t('requestForm.edit')}
              onPress={() => navigate('RequestForm', { request })}
            />
          )}
          {live ? (
            <CloseRow
              title={t('blood.close')}
              effect={t('blood.closeEffect')}
              standing={standing}
              onClose={reject_reason =>
                changeRequest(id, { status: 'closed', reject_reason })
              }
            />
          ) : (
            <LinkRow
              icon={Repeat}
              title={t('blood.postAgain')}
              onPress={sheets.opener('again')}
            />
          )}
        </RowGroup>
      </Section>
      {sheets.shown === 'priority' && (
        <ChoiceSheet
          title={t('blood.setPriority')}
          hint={t('blood.priorityHint')}
          options={priorities}
          chosen={request.priority}
          onChoose={priority => changeRequest(id, { priority, version })}
          onClose={sheets.close}
        />
      )}
      {sheets.shown === 'again' && (
        <PostAgainSheet id={id} onClose={sheets.close} />
      )}
    </>
  );
}
